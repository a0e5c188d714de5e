import { INITIAL_WATCH_STATE, type WatchState } from '@workout-meal-log/domain/watch';

export const FAKE_WATCH_LINKS = [
  'notPaired',
  'notInstalled',
  'inRange',
  'outOfRange',
  'failing',
] as const;

export interface FakeWatchState {
  link: (typeof FAKE_WATCH_LINKS)[number];
  /** What the watch app stores. */
  app: WatchState;
}

export const DEFAULT_FAKE_WATCH_STATE: FakeWatchState = {
  link: 'notPaired',
  app: INITIAL_WATCH_STATE,
};
