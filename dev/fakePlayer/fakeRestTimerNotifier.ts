import type {
  RestButtonId,
  RestTimerNotifier,
} from '@workout-meal-log/mobile/src/services/PlayerServices';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { requestPermission } from '../fakeDevice';
import { updatePlayerOutput } from './fakePlayerOutput';

interface FakeRestTimerNotifier extends RestTimerNotifier {
  /** Presses a button on the lock screen. */
  pressButton: (buttonId: RestButtonId) => void;
}

export function createFakeRestTimerNotifier({
  device,
  keyValueStore,
}: FakeCoreServices): FakeRestTimerNotifier {
  const buttonListeners = new Set<(buttonId: RestButtonId) => void>();
  return {
    requestPermission: () => requestPermission(device, 'notifications'),
    async show(restCountdown) {
      if (device.getState().permissions.notifications !== 'granted') return;
      updatePlayerOutput(keyValueStore, { restCountdown });
    },
    cancel: async () => updatePlayerOutput(keyValueStore, { restCountdown: null }),
    subscribe(onButtonPress) {
      buttonListeners.add(onButtonPress);
      return () => void buttonListeners.delete(onButtonPress);
    },
    pressButton(buttonId) {
      for (const listener of buttonListeners) listener(buttonId);
    },
  };
}
