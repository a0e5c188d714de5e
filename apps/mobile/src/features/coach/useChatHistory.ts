import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ChatMessage, messageHistoryResponseSchema } from '@workout-meal-log/domain/coach';
import { addDays } from '@workout-meal-log/domain/dates';

import type { Account } from '../../account/Account';
import { useAccount } from '../../account/AccountContext';
import { useLogQuery } from '../../account/useLogQuery';
import { usePagedLogQuery } from '../../account/usePagedLogQuery';
import { useFormatter } from '../../formatting/FormatterContext';
import { useIsOnline } from '../../services/useIsOnline';
import { useAdjustment } from '../proposals';
import { readWorkoutsInRange } from '../workouts';
import { CHAT_QUERY_KEY, readMessagePage, storeMessages } from './chatQueries';

export interface ChatHistory {
  /** Newest first. */
  messages: ChatMessage[];
  downloadStatus: 'idle' | 'loading' | 'failed';
  loadOlderMessages: () => void;
  retryDownload: () => void;
}

/** Caches one page. Returns the query string of the page before it, or `null` at the start. */
async function downloadPage(
  { api, log, queryClient }: Account,
  queryString: string,
): Promise<string | null> {
  const { messages, hasMore } = await api.request(
    `GET /api/coach/messages${queryString}`,
    messageHistoryResponseSchema,
  );
  storeMessages(log.database, messages);
  await queryClient.invalidateQueries({ queryKey: CHAT_QUERY_KEY });
  const [oldestMessage] = messages;
  return hasMore && oldestMessage ? `?before=${oldestMessage.sequence}` : null;
}

/** Covers a planned workout that was finished offline or on a watch, where no Summary asked. */
function useLatestAdjustmentId(): string | undefined {
  const { today } = useFormatter();
  const workout = useLogQuery({
    key: ['latestWorkoutWithPlan', today],
    dependsOn: ['workout'],
    read: (database) =>
      readWorkoutsInRange(database, { firstDate: addDays(today, -1), lastDate: today })
        .filter(({ plannedId }) => plannedId !== null)
        .at(-1),
  });
  return useAdjustment(workout).query.data?.id;
}

/** Reads the cache. The same pages are downloaded alongside, which fills any gap in it. */
export function useChatHistory(): ChatHistory {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const cache = usePagedLogQuery({
    key: [...CHAT_QUERY_KEY, 'messages'],
    dependsOn: [],
    readPage: readMessagePage,
  });
  const download = useInfiniteQuery({
    // An adjustment is a new message on the server, so it restarts the download.
    queryKey: ['chatDownload', useLatestAdjustmentId()],
    queryFn: ({ pageParam }) => downloadPage(account, pageParam),
    initialPageParam: '',
    getNextPageParam: (queryString) => queryString,
    enabled: isFocused && isOnline,
    retry: false,
  });

  function loadOlderMessages(): void {
    cache.loadNextPage();
    if (isOnline && download.hasNextPage) void download.fetchNextPage({ cancelRefetch: false });
  }

  const settledStatus = download.isError && isOnline ? 'failed' : 'idle';
  return {
    messages: cache.items,
    downloadStatus: download.isLoading ? 'loading' : settledStatus,
    loadOlderMessages,
    retryDownload: () => void download.refetch(),
  };
}
