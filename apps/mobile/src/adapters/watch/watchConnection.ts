import { startWatchApp, WorkoutSessionLocationType } from '@kingstinct/react-native-healthkit';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import { noop } from 'es-toolkit';
// On Android these imports are undefined, so nothing here may use them while the module loads.
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';

import type {
  WatchAvailability,
  WatchConnection,
  WatchListener,
} from '../../services/WatchServices';
import { ACTIVITY_TYPES } from '../health/healthKit/activityTypes';

async function getAvailability(): Promise<WatchAvailability> {
  if (!(await getIsPaired())) return 'notPaired';
  if (!(await getIsWatchAppInstalled())) return 'notInstalled';
  return (await getReachability()) ? 'reachable' : 'unreachable';
}

function subscribeToEvents({
  onAvailabilityChange,
  onMessage,
  onError,
}: WatchListener): () => void {
  function handlePayload({ json }: WatchPayload): void {
    onMessage(String(json));
  }

  function createErrorHandler(message: string): (payload: WatchPayload) => void {
    return (payload) => onError(new Error(message, { cause: payload.error }));
  }

  const unsubscribeFunctions = [
    watchEvents.on('message', handlePayload),
    watchEvents.on('user-info', (payloads) => payloads.forEach(handlePayload)),
    watchEvents.on('paired', onAvailabilityChange),
    watchEvents.on('installed', onAvailabilityChange),
    watchEvents.on('reachability', onAvailabilityChange),
    watchEvents.on('activation-error', createErrorHandler('WCSession activation failed')),
    watchEvents.on('session-did-deactivate', createErrorHandler('WCSession was deactivated')),
    watchEvents.on(
      'application-context-error',
      createErrorHandler('updateApplicationContext failed'),
    ),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

/** A payload is a property list, which cannot hold `null`, so each message is one JSON string. */
export const watchConnection: WatchConnection = {
  getAvailability,
  subscribe: subscribeToEvents,
  sendSnapshot(json) {
    updateApplicationContext({ json });
    // This fails whenever the watch is unreachable. The application context then delivers it later.
    sendMessage({ json }, noop, noop);
  },
  async launchApp({ type, isIndoor }) {
    const { indoor, outdoor } = WorkoutSessionLocationType;
    const locationType = isEnduranceType(type) && !isIndoor ? outdoor : indoor;
    await startWatchApp({ activityType: ACTIVITY_TYPES[type], locationType });
  },
};
