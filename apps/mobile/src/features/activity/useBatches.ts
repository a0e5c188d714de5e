import type { Actor } from '@workout-meal-log/domain/changes';

import { useLogQuery } from '../../account/useLogQuery';
import { type BatchSummary, readBatchPage, readBatchSummary } from './batchQueries';

export function useBatchSummary(batchId: string): BatchSummary | null {
  return useLogQuery({
    key: ['batch', batchId],
    dependsOn: ['changes'],
    read: (database) => readBatchSummary(database, batchId),
  });
}

export function useRecentBatches(actor: Actor, limit: number): BatchSummary[] {
  return useLogQuery({
    key: ['recentBatches', actor, limit],
    dependsOn: ['changes'],
    read: (database) => readBatchPage(database, actor, { offset: 0, limit }),
  });
}
