import type { PhoneSnapshot } from '@workout-meal-log/domain/watch';
import { isEqual } from 'es-toolkit';

import type { Account } from '../../account/Account';
import type { AppServices } from '../../services/AppServices';
import type { WatchConnection } from '../../services/WatchServices';
import { describeTemplate } from '../plan';
import { createLogReaders, createSnapshotContent, type SnapshotContent } from '../player';
import { getWatchStatusStore, isWatchAppInstalled } from './watchStatusStore';

const REVISION_STORAGE_KEY = 'watchSnapshotRevision';

interface SnapshotPublisher {
  /** Sends a snapshot unless it equals the last one. */
  publishChanges: () => void;
  publishSnapshot: () => void;
  /** Removes the account's plans from the watch. A workout in progress there continues. */
  stop: () => void;
}

/** Follows the clock, so that it also increases across accounts and after a reinstallation. */
function createRevision({ keyValueStore, clock }: AppServices): number {
  const lastRevision = Number(keyValueStore.getItem(REVISION_STORAGE_KEY));
  const revision = Math.max(lastRevision + 1, Date.parse(clock.getNow()));
  keyValueStore.setItem(REVISION_STORAGE_KEY, String(revision));
  return revision;
}

export function createSnapshotPublisher(
  { log, session }: Account,
  services: AppServices,
  connection: WatchConnection,
): SnapshotPublisher {
  const source = {
    ...createLogReaders(log.database, services.localization),
    log,
    userId: session.userId,
    describePlan: describeTemplate,
  };
  const status = getWatchStatusStore(log.database);
  let lastContent: SnapshotContent | null = null;
  let isRepeatRequested = false;
  let isStopped = false;

  function sendContent(content: SnapshotContent): void {
    const { workout } = content;
    // A sequence of 0 means that the watch has not joined the workout.
    const needsLaunch = workout?.sequence === 0 && workout.id !== lastContent?.workout?.id;
    const revision = createRevision(services);
    const snapshot: PhoneSnapshot = { type: 'snapshot', revision, ...content };
    lastContent = content;
    connection.sendSnapshot(JSON.stringify(snapshot));
    if (needsLaunch) connection.launchApp(workout).catch(services.reportError);
  }

  function sendCurrentContent(): void {
    if (isStopped || !isWatchAppInstalled(status.getState())) return;
    const content = createSnapshotContent(source);
    if (!isRepeatRequested && isEqual(content, lastContent)) return;
    isRepeatRequested = false;
    sendContent(content);
  }

  // Deferred, because the player's store changes before the receipt of an event is saved.
  function publishChanges(): void {
    Promise.resolve().then(sendCurrentContent).catch(services.reportError);
  }

  return {
    publishChanges,
    publishSnapshot() {
      isRepeatRequested = true;
      publishChanges();
    },
    stop() {
      isStopped = true;
      // The receipts stay, because this snapshot may replace an undelivered one with a Discard.
      if (lastContent) sendContent({ ...lastContent, userId: null, plans: [], workout: null });
    },
  };
}
