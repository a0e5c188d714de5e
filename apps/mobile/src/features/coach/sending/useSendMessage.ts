import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState } from '@tanstack/react-query';
import {
  type ChatMessage,
  sendMessageRequestSchema,
  sendMessageResponseSchema,
} from '@workout-meal-log/domain/coach';
import { AccessibilityInfo } from 'react-native';

import type { Account } from '../../../account/Account';
import { useAccount } from '../../../account/AccountContext';
import { describeWriteError } from '../../../account/useCommit';
import { ApiError, getErrorCode } from '../../../api/createApiClient';
import { useShowToast } from '../../../components/toast/ToastContext';
import { useServices } from '../../../services/ServicesContext';
import { uploadPhoto } from '../../photos';
import { useEntitlements } from '../../subscriptions';
import {
  CHAT_QUERY_KEY,
  markMessageFailed,
  type OutgoingMessage,
  storeMessages,
  storeUnsentMessage,
} from '../chatQueries';

const MUTATION_KEY = ['sendMessage'];

async function requestReply(account: Account, message: OutgoingMessage): Promise<ChatMessage> {
  const { api, log, sync } = account;
  // The coach answers from the server's copy of the log.
  await sync.requestSync();
  if (message.photoId !== null) await uploadPhoto(account, message.photoId);
  const { userMessage, reply } = await api.request(
    'POST /api/coach/messages',
    sendMessageResponseSchema,
    message,
  );
  storeMessages(log.database, [userMessage, reply]);
  return reply;
}

interface MessageSender {
  /**
   * Returns `false` when the phone could not store `message`. Sending a message again is safe: the
   * server answers and counts an `id` once.
   */
  sendMessage: (message: OutgoingMessage) => boolean;
  /** The outcome of the last call. */
  reply: ChatMessage | undefined;
  error: Error | null;
}

/** Stores a message before it is sent, so that neither a failure nor a restart loses it. */
export function useSendMessage(): MessageSender {
  const navigation = useNavigation();
  const account = useAccount();
  const { playHaptic, reportError } = useServices();
  const { refreshEntitlements } = useEntitlements();
  const showToast = useShowToast();
  const { log, queryClient } = account;

  function refreshChat(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: CHAT_QUERY_KEY });
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (message: OutgoingMessage) => requestReply(account, message),
    networkMode: 'always',
    onMutate: refreshChat,
    onSuccess: (reply) => AccessibilityInfo.announceForAccessibility(reply.text),
    onError(error, message) {
      if (!(error instanceof ApiError)) reportError(error);
      const errorCode = getErrorCode(error);
      playHaptic('error');
      markMessageFailed(log.database, message.id, errorCode);
      if (errorCode === 'subscriptionRequired' && navigation.isFocused())
        navigation.navigate('Paywall');
    },
    async onSettled() {
      refreshEntitlements();
      await refreshChat();
    },
  });

  function sendMessage({ id, text, photoId }: OutgoingMessage): boolean {
    try {
      storeUnsentMessage(log.database, { id, text, photoId });
    } catch (error) {
      reportError(error);
      showToast({ message: describeWriteError(error), isError: true });
      return false;
    }
    mutation.mutate({ id, text, photoId });
    return true;
  }

  return { sendMessage, reply: mutation.data, error: mutation.error };
}

/** Returns the ids of the messages that any screen is sending. */
export function useSendingMessageIds(): string[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => sendMessageRequestSchema.parse(state.variables).id,
  });
}
