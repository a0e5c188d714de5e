import { textSchema } from '@workout-meal-log/domain/fields';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { Input } from '../../../components/form/TextField';
import { useEstimatedLineCount } from '../../../components/form/useEstimatedLineCount';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../services/useIsOnline';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { PhotoButton } from '../../photos';

// The screen margins, the two buttons and the field's padding.
const HORIZONTAL_INSET = 146;

interface ComposerProps {
  inputRef: Ref<TextInput>;
  text: string;
  isSending: boolean;
  onChangeText: (text: string) => void;
  onSend: (photoId: string | null) => void;
}

export function Composer({
  inputRef,
  text,
  isSending,
  onChangeText,
  onSend,
}: ComposerProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const lineCount = useEstimatedLineCount(text, HORIZONTAL_INSET);
  const errorMessage = textSchema.safeParse(text).error?.issues[0]?.message;
  const isValid = errorMessage === undefined;
  const canSend = isValid && !isSending && text.trim() !== '';

  return (
    <>
      <ErrorMessage message={errorMessage} />
      <Row gap="sm" align="flex-end">
        <PhotoButton isDisabled={!isOnline || !isValid || isSending} onPick={onSend} />
        <Row gap="sm" style={[styles.field, { backgroundColor: colors.surface }]}>
          {!isOnline && <Icon glyph={CloudOff} color="textTertiary" />}
          <Input
            ref={inputRef}
            aria-label="Message"
            placeholder={isOnline ? 'Ask, plan or log anything' : 'Needs connection'}
            value={text}
            onChangeText={onChangeText}
            multiline
            numberOfLines={lineCount}
            style={styles.input}
          />
          {isOnline && (
            <Touchable
              aria-label="Send"
              disabled={!canSend}
              onPress={() => onSend(null)}
              style={styles.sendButton}
            >
              <View
                style={[
                  styles.sendCircle,
                  { backgroundColor: canSend ? colors.actionPrimary : colors.outline },
                ]}
              >
                <Icon glyph={ArrowUp} color={canSend ? 'onActionPrimary' : 'textPrimary'} />
              </View>
            </Touchable>
          )}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, borderRadius: size.buttonMedium / 2, paddingLeft: spacing.lg },
  input: { flex: 1, minHeight: size.buttonMedium, maxHeight: 140, paddingVertical: 11 },
  sendButton: {
    alignSelf: 'flex-end',
    width: size.buttonMedium,
    height: size.buttonMedium,
    padding: 5,
  },
  sendCircle: {
    flex: 1,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
