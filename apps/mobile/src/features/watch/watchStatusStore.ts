import type { Instant } from '@workout-meal-log/domain/dates';
import { createStore } from 'zustand/vanilla';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import type { WatchAvailability } from '../../services/WatchServices';

export interface WatchStatus {
  /** `null` until it is first read. */
  availability: WatchAvailability | null;
  /** When the latest message from the watch arrived. */
  lastContactAt: Instant | null;
  problem: 'connection' | 'invalidMessage' | 'save' | null;
}

export const getWatchStatusStore = cachePerDatabase(() =>
  createStore<WatchStatus>(() => ({ availability: null, lastContactAt: null, problem: null })),
);

export function isWatchAppInstalled({ availability }: WatchStatus): boolean {
  return availability === 'reachable' || availability === 'unreachable';
}
