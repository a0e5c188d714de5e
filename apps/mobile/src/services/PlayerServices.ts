import type { CueSound, LocationFix } from '@workout-meal-log/domain/player';

import type { PermissionStatus } from './PermissionStatus';

type Release = () => void;

export const REST_BUTTON_IDS = ['shorten', 'extend', 'skip'] as const;
export type RestButtonId = (typeof REST_BUTTON_IDS)[number];

/** What the lock screen shows during a rest. Times are epoch milliseconds. */
export interface RestCountdown {
  startedAtMs: number;
  endsAtMs: number;
  /** `Bench press · Set 4 of 4` */
  nextSetTitle: string;
  /** `75 kg × 6` */
  nextSetTarget: string;
  buttonLabels: Record<RestButtonId, string>;
}

/** The system runs the countdown and its alert, so neither needs the app to be running. */
export interface RestTimerNotifier {
  /** Asks the user the first time only. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Shows the countdown and schedules one alert for its end, replacing earlier ones. */
  show: (countdown: RestCountdown) => Promise<void>;
  /** Removes the countdown and its alert. */
  cancel: () => Promise<void>;
  subscribe: (onButtonPress: (buttonId: RestButtonId) => void) => Release;
}

/** Everything that it plays mixes with the audio of other apps. */
export interface CuePlayer {
  playSound: (sound: CueSound) => void;
  speak: (text: string) => void;
  /**
   * Keeps the app running with the screen locked. `onTick` is called several times a second,
   * because Android stops JavaScript timers in the background.
   */
  startBackgroundSession: (title: string, onTick: () => void) => Release;
}

export interface LocationTracker {
  /** Also `denied` while the device's location services are off. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Delivers fixes until `stop`, also with the screen locked. A second call replaces `onFix`. */
  start: (onFix: (fix: LocationFix) => void) => Promise<void>;
  stop: () => Promise<void>;
}

export interface PlayerServices {
  restTimerNotifier: RestTimerNotifier;
  cuePlayer: CuePlayer;
  locationTracker: LocationTracker;
  keepScreenAwake: () => Release;
}
