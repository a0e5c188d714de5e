import type { CueSound } from '@workout-meal-log/domain/player';
import type { KeyValueStore } from '@workout-meal-log/mobile/src/services/CoreServices';
import type { RestCountdown } from '@workout-meal-log/mobile/src/services/PlayerServices';

export const PLAYER_OUTPUT_STORAGE_KEY = 'fakePlayerOutput';

/** What a phone would show and play. It is stored, so that the preview panel and tests can read it. */
export interface FakePlayerOutput {
  /** The countdown on the lock screen. Its alert is due at `endsAtMs`. */
  restCountdown: RestCountdown | null;
  sounds: CueSound[];
  spokenTexts: string[];
  isBackgroundSessionActive: boolean;
  isTrackingLocation: boolean;
  isScreenAwake: boolean;
}

export const INITIAL_PLAYER_OUTPUT: FakePlayerOutput = {
  restCountdown: null,
  sounds: [],
  spokenTexts: [],
  isBackgroundSessionActive: false,
  isTrackingLocation: false,
  isScreenAwake: false,
};

export function parsePlayerOutput(json: string | null): FakePlayerOutput {
  // Only updatePlayerOutput writes this value.
  return json === null ? INITIAL_PLAYER_OUTPUT : (JSON.parse(json) as FakePlayerOutput);
}

export function readPlayerOutput(store: Pick<KeyValueStore, 'getItem'>): FakePlayerOutput {
  return parsePlayerOutput(store.getItem(PLAYER_OUTPUT_STORAGE_KEY));
}

export function updatePlayerOutput(store: KeyValueStore, changes: Partial<FakePlayerOutput>): void {
  const output = { ...readPlayerOutput(store), ...changes };
  store.setItem(PLAYER_OUTPUT_STORAGE_KEY, JSON.stringify(output));
}
