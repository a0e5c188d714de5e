import {
  type WatchEvent,
  type WatchMessage,
  watchMessageSchema,
} from '@workout-meal-log/domain/watch';

import type { Account } from '../../account/Account';
import type { AppServices } from '../../services/AppServices';
import { applyWatchEvent, getWatchActivityStore } from '../player';
import { getWatchStatusStore } from './watchStatusStore';

export function getLastContactKey({ session }: Account): string {
  return `watchLastContactAt:${session.userId}`;
}

/** Returns a function that handles a message from the watch, and says whether it needs a reply. */
export function createMessageHandler(
  account: Account,
  { clock, keyValueStore, reportError }: AppServices,
): (json: string) => boolean {
  const { log } = account;
  const status = getWatchStatusStore(log.database);

  function parseMessage(json: string): WatchMessage | null {
    try {
      return watchMessageSchema.parse(JSON.parse(json));
    } catch (error) {
      reportError(error);
      status.setState({ problem: 'invalidMessage' });
      return null;
    }
  }

  // An event that is not saved is not acknowledged, so the watch keeps it.
  function saveEvent(event: WatchEvent): boolean {
    try {
      const isAcknowledged = applyWatchEvent(log, event);
      status.setState({ problem: null });
      return isAcknowledged;
    } catch (error) {
      reportError(error);
      status.setState({ problem: 'save' });
      return false;
    }
  }

  return function handleMessage(json) {
    const now = clock.getNow();
    status.setState(({ problem }) => ({
      lastContactAt: now,
      problem: problem === 'connection' ? null : problem,
    }));
    keyValueStore.setItem(getLastContactKey(account), now);

    const message = parseMessage(json);
    if (!message || message.type === 'snapshot') return false;
    if (message.type === 'snapshotRequest') return true;
    if (message.type !== 'heartRate') return saveEvent(message);

    const heartRate = { ...message, receivedAtMs: Date.parse(now) };
    getWatchActivityStore(log.database).setState({ heartRate });
    return false;
  };
}
