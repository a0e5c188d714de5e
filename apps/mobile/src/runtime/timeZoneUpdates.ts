import { draftSave } from '@workout-meal-log/domain/changes';
import { PROFILE_ID } from '@workout-meal-log/domain/profile';

import { commitChanges } from '../database/commitChanges';
import type { Log } from '../database/Log';
import { readRow } from '../database/rows';
import type { CoreServices } from '../services/CoreServices';
import type { SyncScheduler } from '../sync/createSyncScheduler';

/**
 * Copies the device's time zone to the profile, from which the server takes "today". Each zone is
 * written once per launch, so two phones in different zones do not keep overwriting each other.
 */
export function startTimeZoneUpdates(
  log: Log,
  sync: SyncScheduler,
  { reportError }: CoreServices,
): () => void {
  let lastWrittenTimeZone: string | null = null;

  function updateTimeZone(): void {
    const timeZone = log.clock.getTimeZone();
    const profile =
      timeZone === lastWrittenTimeZone ? null : readRow(log.database, 'profile', PROFILE_ID);
    if (!profile) return;
    lastWrittenTimeZone = timeZone;
    commitChanges(log, [draftSave('profile', profile, { ...profile, timeZone })]);
  }

  return sync.status.subscribe(({ lastSyncedAt }) => {
    try {
      if (lastSyncedAt !== null) updateTimeZone();
    } catch (error) {
      reportError(error);
    }
  });
}
