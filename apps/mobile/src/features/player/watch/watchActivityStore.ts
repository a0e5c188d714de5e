import { createStore } from 'zustand/vanilla';

import { cachePerDatabase } from '../../../database/cachePerDatabase';

/** What the player's screens show of the Apple Watch. It is not saved. */
interface WatchActivity {
  heartRate: { workoutId: string; bpm: number; receivedAtMs: number } | null;
  /** The latest workout that the watch has ended while it was in progress on the phone. */
  endedWorkout: { workoutId: string; isFinished: boolean } | null;
}

export const getWatchActivityStore = cachePerDatabase(() =>
  createStore<WatchActivity>(() => ({ heartRate: null, endedWorkout: null })),
);
