import type { ChatMessage } from '@workout-meal-log/domain/coach';
import { type Instant, MS_PER_MINUTE, toLocalDateTime } from '@workout-meal-log/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { MessageCard } from '../cards/MessageCard';
import { UserMessage } from './UserMessage';

const TIMESTAMP_GAP_MS = 30 * MS_PER_MINUTE;

function Timestamp({ instant }: { instant: Instant }): ReactNode {
  const { formatRelativeDate, formatTime, timeZone } = useFormatter();
  const { date } = toLocalDateTime(instant, timeZone);
  return (
    <Text variant="caption" color="textTertiary" align="center" style={styles.timestamp}>
      {formatRelativeDate(date)}, {formatTime(instant)}
    </Text>
  );
}

interface MessageItemProps {
  message: ChatMessage;
  previousMessage: ChatMessage | undefined;
  onEditText: (text: string) => void;
}

export function MessageItem({ message, previousMessage, onEditText }: MessageItemProps): ReactNode {
  const { role, text, photoId, cards, createdAt } = message;
  const hasTimestamp =
    !previousMessage ||
    Date.parse(createdAt) - Date.parse(previousMessage.createdAt) > TIMESTAMP_GAP_MS;
  const editRequest =
    previousMessage?.role === 'user' ? () => onEditText(previousMessage.text) : undefined;

  return (
    <Column gap="md" style={styles.item}>
      {hasTimestamp && <Timestamp instant={createdAt} />}
      {role === 'user' && <UserMessage text={text} photoId={photoId} />}
      {role === 'coach' && text !== '' && (
        <Text selectable aria-label={`Coach: ${text}`} style={styles.reply}>
          {text}
        </Text>
      )}
      {cards.map((card) => (
        <MessageCard key={card.id} card={card} onEditRequest={editRequest} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
  timestamp: { marginBottom: -spacing.xs },
  reply: { paddingHorizontal: spacing.xs },
});
