import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FailureCard } from '../../../components/FailureCard';
import { Column, Row } from '../../../components/Stack';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../theme/tokens';
import { describeSendError } from '../sending/describeSendError';
import type { Outbox, OutboxMessage } from '../sending/useOutbox';
import { TypingDots } from './TypingDots';
import { UserMessage } from './UserMessage';

interface OutboxItemProps {
  message: OutboxMessage;
  outbox: Outbox;
  onEditText: (text: string) => void;
}

export function OutboxItem({ message, outbox, onEditText }: OutboxItemProps): ReactNode {
  const { text, photoId, errorCode, isSending } = message;

  function editMessage(): void {
    onEditText(text);
    outbox.discardMessage(message);
  }

  return (
    <Column gap="md" style={styles.item}>
      <UserMessage text={text} photoId={photoId} />
      {isSending ? (
        <TypingDots />
      ) : (
        <>
          <Row gap="xxl" justify="flex-end" style={styles.actions}>
            {photoId === null && (
              <TextButton label="Edit" accessibilityLabel="Edit message" onPress={editMessage} />
            )}
            <TextButton
              label="Delete"
              accessibilityLabel="Delete message"
              onPress={() => outbox.discardMessage(message)}
            />
          </Row>
          <FailureCard
            {...describeSendError(errorCode)}
            onRetry={() => outbox.sendMessage(message)}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
  actions: { paddingHorizontal: spacing.sm, marginTop: -spacing.xs },
});
