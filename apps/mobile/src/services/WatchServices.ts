import type { WatchWorkout } from '@workout-meal-log/domain/watch';

/** The watch is `reachable` only while it is in range and its app is running. */
export type WatchAvailability = 'notPaired' | 'notInstalled' | 'unreachable' | 'reachable';

export interface WatchListener {
  onAvailabilityChange: () => void;
  /** `json` is not validated yet. It may be late, repeated or out of order. */
  onMessage: (json: string) => void;
  onError: (error: Error) => void;
}

export interface WatchConnection {
  getAvailability: () => Promise<WatchAvailability>;
  /** Delivers at once if the watch is reachable. Otherwise only the latest snapshot is kept for it. */
  sendSnapshot: (json: string) => void;
  /** Opens the watch app, so that it joins the workout. */
  launchApp: (workout: Pick<WatchWorkout, 'type' | 'isIndoor'>) => Promise<void>;
  subscribe: (listener: WatchListener) => () => void;
}

export interface WatchServices {
  /** `null` on Android. */
  watchConnection: WatchConnection | null;
}
