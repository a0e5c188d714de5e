import { useStore } from 'zustand';

import { countChanges } from '../database/changeLog';
import type { SyncStatus } from '../sync/createSyncScheduler';
import { useAccount } from './AccountContext';
import { useLogQuery } from './useLogQuery';

interface SyncSummary extends SyncStatus {
  pendingCount: number;
  rejectedCount: number;
}

export function useSyncStatus(): SyncSummary {
  const status = useStore(useAccount().sync.status);
  const counts = useLogQuery({
    key: ['changeCounts'],
    dependsOn: ['changes'],
    read: (database) => ({
      pendingCount: countChanges(database, 'pending'),
      rejectedCount: countChanges(database, 'rejected'),
    }),
  });
  return { ...status, ...counts };
}
