import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import type { ChatMessage } from '@workout-meal-log/domain/coach';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { Column } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import type { Outbox } from '../sending/useOutbox';
import type { ChatHistory } from '../useChatHistory';
import { MessageItem } from './MessageItem';
import { OutboxItem } from './OutboxItem';

interface ConversationProps {
  history: ChatHistory;
  outbox: Outbox;
  onEditText: (text: string) => void;
}

/** The list is inverted: it starts at the newest message, and its header is at the bottom. */
export function Conversation({ history, outbox, onEditText }: ConversationProps): ReactNode {
  const { messages, loadOlderMessages } = history;
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const lastUnsentId = outbox.messages.at(-1)?.id;

  useEffect(() => {
    if (lastUnsentId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastUnsentId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Conversation"
      data={messages}
      renderItem={({ item, index }) => (
        <MessageItem message={item} previousMessage={messages[index + 1]} onEditText={onEditText} />
      )}
      ListHeaderComponent={
        <Column>
          {outbox.messages.map((message) => (
            <OutboxItem
              key={message.id}
              message={message}
              outbox={outbox}
              onEditText={onEditText}
            />
          ))}
        </Column>
      }
      onEndReached={loadOlderMessages}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={(props) => (
        <KeyboardChatScrollView {...props} inverted offset={tabBarHeight} />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.xs },
});
