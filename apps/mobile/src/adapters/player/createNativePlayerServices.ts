import type { PlayerServices } from '../../services/PlayerServices';
import { createCuePlayer } from './cuePlayer';
import { keepScreenAwake } from './keepScreenAwake';
import { locationTracker } from './locationTracker';
import { createRestTimerNotifier } from './restTimerNotifier';

export function createNativePlayerServices(): PlayerServices {
  return {
    restTimerNotifier: createRestTimerNotifier(),
    cuePlayer: createCuePlayer(),
    locationTracker,
    keepScreenAwake,
  };
}
