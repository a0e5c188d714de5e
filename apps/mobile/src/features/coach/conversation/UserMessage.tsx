import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { Photo } from '../../photos';

interface UserMessageProps {
  text: string;
  photoId: string | null;
}

export function UserMessage({ text, photoId }: UserMessageProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="xs" align="flex-end" style={styles.message}>
      {photoId !== null && <Photo photoId={photoId} style={styles.photo} />}
      {text !== '' && (
        <View style={[styles.bubble, { backgroundColor: colors.control }]}>
          <Text selectable aria-label={`You: ${text}`}>
            {text}
          </Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.sm },
  photo: { width: 200, height: 150 },
  bubble: {
    maxWidth: '80%',
    borderRadius: radius.messageBubble,
    borderBottomRightRadius: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
