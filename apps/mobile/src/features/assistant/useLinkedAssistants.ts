import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  type LinkedAssistant,
  linkedAssistantsResponseSchema,
} from '@workout-meal-log/domain/assistant';

import { useAccount } from '../../account/AccountContext';
import { useIsInForeground } from '../../services/useIsInForeground';
import { useIsOnline } from '../../services/useIsOnline';

export const ASSISTANTS_QUERY_KEY = ['linkedAssistants'];

// Linking ends in a browser, often on another device, so the app has to ask.
const POLL_INTERVAL_MS = 3000;

export type ListStatus = 'offline' | 'loading' | 'failed' | 'loaded';

interface LinkedAssistants {
  /** `undefined` until the server has answered once. */
  assistants: LinkedAssistant[] | undefined;
  status: ListStatus;
  reload: () => void;
}

export function useLinkedAssistants({ canLink }: { canLink: boolean }): LinkedAssistants {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const isFocused = useIsFocused();

  const {
    data: assistants,
    isError,
    refetch,
  } = useQuery({
    queryKey: ASSISTANTS_QUERY_KEY,
    async queryFn() {
      const response = await api.request('GET /api/assistants', linkedAssistantsResponseSchema);
      return response.assistants;
    },
    enabled: isOnline && isInForeground && isFocused,
    // Without data, each poll would replace the failure with the loading state.
    refetchInterval: ({ state }) => (canLink && state.data ? POLL_INTERVAL_MS : false),
    networkMode: 'always',
    retry: false,
  });

  function getStatus(): ListStatus {
    if (!isOnline) return 'offline';
    if (assistants) return 'loaded';
    return isError ? 'failed' : 'loading';
  }

  return { assistants, status: getStatus(), reload: () => void refetch() };
}
