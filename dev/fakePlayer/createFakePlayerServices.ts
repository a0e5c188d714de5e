import type { PlayerServices } from '@workout-meal-log/mobile/src/services/PlayerServices';
import { omit } from 'es-toolkit';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { createFakeCuePlayer } from './fakeCuePlayer';
import { createFakeLocationTracker } from './fakeLocationTracker';
import { INITIAL_PLAYER_OUTPUT, updatePlayerOutput } from './fakePlayerOutput';
import { createFakeRestTimerNotifier } from './fakeRestTimerNotifier';

export function createFakePlayerServices(core: FakeCoreServices): PlayerServices {
  const { keyValueStore } = core;
  // Only the lock screen outlives the app's process.
  updatePlayerOutput(keyValueStore, omit(INITIAL_PLAYER_OUTPUT, ['restCountdown']));

  return {
    restTimerNotifier: createFakeRestTimerNotifier(core),
    cuePlayer: createFakeCuePlayer(keyValueStore),
    locationTracker: createFakeLocationTracker(core),
    keepScreenAwake() {
      updatePlayerOutput(keyValueStore, { isScreenAwake: true });
      return () => updatePlayerOutput(keyValueStore, { isScreenAwake: false });
    },
  };
}
