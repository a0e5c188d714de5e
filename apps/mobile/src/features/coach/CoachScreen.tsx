import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAccount } from '../../account/AccountContext';
import { LargeTitleHeader } from '../../components/screen/LargeTitleHeader';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SyncBanner } from '../syncStatus';
import { ChatFooter } from './composer/ChatFooter';
import { Composer } from './composer/Composer';
import { Conversation } from './conversation/Conversation';
import { EmptyConversation } from './conversation/EmptyConversation';
import { useOutbox } from './sending/useOutbox';
import { useChatHistory } from './useChatHistory';

export function CoachScreen(): ReactNode {
  const { createId } = useAccount().log;
  const history = useChatHistory();
  const outbox = useOutbox();
  const [text, setText] = useState('');
  const inputRef = useRef<TextInput>(null);
  const isEmpty = history.messages.length === 0 && outbox.messages.length === 0;

  function sendTypedText(photoId: string | null): void {
    if (outbox.sendMessage({ id: createId(), text: text.trim(), photoId })) setText('');
  }

  /** Appends, so that text which is already typed is not lost. */
  function editText(earlierText: string): void {
    if (!text.includes(earlierText)) setText(`${text}\n${earlierText}`.trim());
    inputRef.current?.focus();
  }

  return (
    <ScreenFrame
      header={
        <>
          <LargeTitleHeader title="Coach" overline="AI for general fitness, not medical advice" />
          <SyncBanner />
        </>
      }
      footer={
        <ChatFooter>
          <Composer
            inputRef={inputRef}
            text={text}
            isSending={outbox.messages.some(({ isSending }) => isSending)}
            onChangeText={setText}
            onSend={sendTypedText}
          />
        </ChatFooter>
      }
    >
      {isEmpty ? (
        <EmptyConversation
          history={history}
          onSend={(prompt) => outbox.sendMessage({ id: createId(), text: prompt, photoId: null })}
        />
      ) : (
        <Conversation history={history} outbox={outbox} onEditText={editText} />
      )}
    </ScreenFrame>
  );
}
