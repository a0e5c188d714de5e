import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';

import type { RestCountdown } from '../../services/PlayerServices';

const ALERT_ID = 'rest-alert';

/** The drawable that the notification plugin in app.config.ts generates. */
export const SMALL_ICON = 'notification_icon';

export function cancelRestAlert(): Promise<void> {
  return notifee.cancelNotification(ALERT_ID);
}

/** The id is constant, so a new alert replaces the pending one. */
export async function scheduleRestAlert({ endsAtMs, nextSetTitle }: RestCountdown): Promise<void> {
  // The library rejects a time in the past.
  if (endsAtMs <= Date.now()) return;

  await notifee.createChannel({
    id: ALERT_ID,
    name: 'End of a rest',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: ALERT_ID,
      title: 'Rest is over',
      body: nextSetTitle,
      android: { channelId: ALERT_ID, smallIcon: SMALL_ICON, category: AndroidCategory.ALARM },
      ios: {
        sound: 'default',
        // In the foreground the app plays its own cue.
        foregroundPresentationOptions: { banner: false, list: false, sound: false, badge: false },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: endsAtMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}
