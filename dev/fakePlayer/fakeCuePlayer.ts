import type { KeyValueStore } from '@workout-meal-log/mobile/src/services/CoreServices';
import type { CuePlayer } from '@workout-meal-log/mobile/src/services/PlayerServices';

import { readPlayerOutput, updatePlayerOutput } from './fakePlayerOutput';

export function createFakeCuePlayer(store: KeyValueStore): CuePlayer {
  return {
    playSound(sound) {
      updatePlayerOutput(store, { sounds: [...readPlayerOutput(store).sounds, sound] });
    },
    speak(text) {
      updatePlayerOutput(store, { spokenTexts: [...readPlayerOutput(store).spokenTexts, text] });
    },
    startBackgroundSession() {
      updatePlayerOutput(store, { isBackgroundSessionActive: true });
      return () => updatePlayerOutput(store, { isBackgroundSessionActive: false });
    },
  };
}
