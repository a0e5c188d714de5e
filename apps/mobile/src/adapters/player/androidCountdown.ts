import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from 'react-native-notify-kit';

import { REST_BUTTON_IDS } from '../../services/PlayerServices';
import type { CountdownDisplay } from './CountdownDisplay';
import { SMALL_ICON } from './restAlert';

const COUNTDOWN_ID = 'rest-countdown';

export const androidCountdown: CountdownDisplay = {
  async show({ endsAtMs, nextSetTitle, nextSetTarget, buttonLabels }) {
    // The lock screen hides notifications below the default importance.
    const channelId = await notifee.createChannel({
      id: COUNTDOWN_ID,
      name: 'Rest countdown',
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    });
    await notifee.displayNotification({
      id: COUNTDOWN_ID,
      title: 'Rest',
      subtitle: nextSetTarget,
      body: nextSetTitle,
      android: {
        channelId,
        smallIcon: SMALL_ICON,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: endsAtMs,
        timeoutAfter: Math.max(endsAtMs - Date.now(), 1),
        actions: REST_BUTTON_IDS.map((id) => ({ title: buttonLabels[id], pressAction: { id } })),
      },
    });
  },

  hide: () => notifee.cancelNotification(COUNTDOWN_ID),

  listenToButtons(onPress) {
    function handleEvent({ type, detail }: Event): void {
      if (type === EventType.ACTION_PRESS) onPress(detail.pressAction?.id);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent((event) => Promise.resolve(event).then(handleEvent));
  },
};
