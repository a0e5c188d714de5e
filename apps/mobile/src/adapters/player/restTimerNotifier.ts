import { once } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import {
  REST_BUTTON_IDS,
  type RestButtonId,
  type RestTimerNotifier,
} from '../../services/PlayerServices';
import { androidCountdown } from './androidCountdown';
import { createIosCountdown } from './iosCountdown';
import { cancelRestAlert, scheduleRestAlert } from './restAlert';

export function createRestTimerNotifier(): RestTimerNotifier {
  const display = Platform.OS === 'ios' ? createIosCountdown() : androidCountdown;
  const buttonListeners = new Set<(buttonId: RestButtonId) => void>();
  // After a refusal, Android would show its dialog again at the next rest.
  const promptOnce = once(() => notifee.requestPermission({ badge: false }));

  display.listenToButtons((pressedId) => {
    const buttonId = REST_BUTTON_IDS.find((id) => id === pressedId);
    if (buttonId) for (const listener of buttonListeners) listener(buttonId);
  });

  return {
    async requestPermission() {
      await promptOnce();
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
    },

    async show(countdown) {
      await Promise.all([scheduleRestAlert(countdown), display.show(countdown)]);
    },

    async cancel() {
      await Promise.all([cancelRestAlert(), display.hide()]);
    },

    subscribe(onButtonPress) {
      buttonListeners.add(onButtonPress);
      return () => void buttonListeners.delete(onButtonPress);
    },
  };
}
