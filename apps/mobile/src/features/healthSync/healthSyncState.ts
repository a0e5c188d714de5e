import type { Instant } from '@workout-meal-log/domain/dates';

import type { HealthAccess, HealthAvailability, HealthFeed } from '../../services/HealthServices';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { readConnection, readFeedsWithCursor } from './connectionQueries';
import { readWorkoutsWithHiddenRoute } from './read/workoutQueue';

interface StoredState {
  /** The user's choice on this phone. It says nothing about what the store allows. */
  isConnected: boolean;
  /** Set until the history import is complete. */
  historyBatchId: string | null;
  lastSyncedAt: Instant | null;
  /** The feeds that are known to be readable, because they are granted or have had records. */
  readableFeeds: HealthFeed[];
  /** The number of routes that the store withholds until the user agrees. */
  hiddenRouteCount: number;
}

export interface HealthSyncState extends StoredState {
  /** `null` until the store has answered. */
  availability: HealthAvailability | null;
  /** `null` until the store is connected and has answered. */
  access: HealthAccess | null;
  /** From 0 to 1 while a read updates the log. */
  progress: number | null;
  hasReadFailed: boolean;
  hasWriteFailed: boolean;
}

export type HealthStatus =
  | 'unavailable'
  | 'updateRequired'
  | 'disconnected'
  | 'denied'
  | 'failed'
  | 'importing'
  | 'partlyGranted'
  | 'connected';

export function readStoredState(database: SqliteDatabase): StoredState {
  const { isConnected, lastSyncedAt, historyBatch } = readConnection(database);
  return {
    isConnected,
    historyBatchId: historyBatch?.batchId ?? null,
    lastSyncedAt,
    readableFeeds: readFeedsWithCursor(database),
    hiddenRouteCount: readWorkoutsWithHiddenRoute(database).length,
  };
}

export function readInitialState(database: SqliteDatabase): HealthSyncState {
  return {
    ...readStoredState(database),
    availability: null,
    access: null,
    progress: null,
    hasReadFailed: false,
    hasWriteFailed: false,
  };
}

/** Returns the one thing that the user most needs to know about the connection. */
export function getHealthStatus(state: HealthSyncState): HealthStatus {
  const { availability, access } = state;
  if (availability === 'unavailable' || availability === 'updateRequired') return availability;
  if (!state.isConnected) return 'disconnected';

  const grants = access && [...Object.values(access.read), ...Object.values(access.write)];
  if (grants?.every((grant) => grant === 'denied')) return 'denied';
  if (state.hasReadFailed || state.hasWriteFailed) return 'failed';
  if (state.historyBatchId !== null) return 'importing';
  return grants?.includes('denied') ? 'partlyGranted' : 'connected';
}

export function isStoreAvailable(status: HealthStatus): boolean {
  return status !== 'unavailable' && status !== 'updateRequired';
}
