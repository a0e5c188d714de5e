import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../../account/AccountContext';
import { useLogAction } from '../../../account/useCommit';
import { useLogQuery } from '../../../account/useLogQuery';
import { useIsOnline } from '../../../services/useIsOnline';
import { deletePhoto } from '../../photos';
import {
  CHAT_QUERY_KEY,
  deleteUnsentMessage,
  type OutgoingMessage,
  readUnsentMessages,
  type UnsentMessage,
} from '../chatQueries';
import { useSendingMessageIds, useSendMessage } from './useSendMessage';

export interface OutboxMessage extends UnsentMessage {
  isSending: boolean;
}

export interface Outbox {
  /** Oldest first. */
  messages: OutboxMessage[];
  sendMessage: (message: OutgoingMessage) => boolean;
  discardMessage: (message: OutgoingMessage) => void;
}

export function useOutbox(): Outbox {
  const { log, queryClient } = useAccount();
  const isOnline = useIsOnline();
  const runLogAction = useLogAction();
  const { sendMessage } = useSendMessage();
  const sendingIds = useSendingMessageIds();
  const messages = useLogQuery({
    key: [...CHAT_QUERY_KEY, 'unsent'],
    dependsOn: [],
    read: readUnsentMessages,
  }).map((message) => ({ ...message, isSending: sendingIds.includes(message.id) }));

  function discardMessage({ id, photoId }: OutgoingMessage): void {
    runLogAction(() => {
      deleteUnsentMessage(log.database, id);
      if (photoId !== null) deletePhoto(log.database, photoId);
      void queryClient.invalidateQueries({ queryKey: CHAT_QUERY_KEY });
      return null;
    });
  }

  const retryPhotoUploads = useEffectEvent(() => {
    for (const message of messages) {
      const hasUploadFailed = message.photoId !== null && message.errorCode === 'unreachable';
      if (hasUploadFailed && !message.isSending) sendMessage(message);
    }
  });
  useEffect(() => {
    if (isOnline) retryPhotoUploads();
  }, [isOnline]);

  return { messages, sendMessage, discardMessage };
}
