import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { useAccount } from './AccountContext';
import type { LogDependency } from './logQueryCache';

const PAGE_SIZE = 30;

export interface Page {
  offset: number;
  limit: number;
}

interface PagedLogQuery<Item> {
  key: QueryKey;
  dependsOn: LogDependency[];
  readPage: (database: SqliteDatabase, page: Page) => Item[];
}

export interface PagedList<Item> {
  items: Item[];
  loadNextPage: () => void;
}

/** `useLogQuery` for a history of any length: reads one page, and more as the user scrolls. */
export function usePagedLogQuery<Item>({
  key,
  dependsOn,
  readPage,
}: PagedLogQuery<Item>): PagedList<Item> {
  const { database } = useAccount().log;
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    initialData: () => ({
      pages: [readPage(database, { offset: 0, limit: PAGE_SIZE })],
      pageParams: [0],
    }),
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    meta: { dependsOn },
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
    throwOnError: true,
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { items: data.pages.flat(), loadNextPage };
}
