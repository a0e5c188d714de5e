import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays, getWeekRange, type LocalDate } from '@workout-meal-log/domain/dates';
import { PROFILE_ID } from '@workout-meal-log/domain/profile';
import {
  computeWeeklyAdjustment,
  type DailyTarget,
  deriveDailyTargetId,
} from '@workout-meal-log/domain/targets';

import { hasRowHistory } from '../database/changeLog';
import { commitChanges } from '../database/commitChanges';
import type { Log } from '../database/Log';
import { readRow } from '../database/rows';
// The features' index files import React Native, which the runtime must not depend on.
import { readLatestTrend } from '../features/body/bodyQueries';
import { readBaseTarget, readDailyTarget } from '../features/calories/targetQueries';
import { getLocalNow } from '../services/Clock';
import type { CoreServices } from '../services/CoreServices';
import type { SqliteDatabase } from '../services/SqliteDatabase';
import type { SyncScheduler } from '../sync/createSyncScheduler';
import { readSyncCursor } from '../sync/syncCursor';

const DATE_CHECK_INTERVAL_MS = 15_000;

/** Considers only the latest Monday, so the weeks of an absence are not made up for. */
function findDueAdjustment(database: SqliteDatabase, today: LocalDate): DailyTarget | null {
  if (!readSyncCursor(database).hasCompletedFirstPull) return null;
  const profile = readRow(database, 'profile', PROFILE_ID);
  if (profile?.targetMode !== 'followWeight') return null;

  const monday = getWeekRange(today).firstDate;
  const target = readDailyTarget(database, today);
  // A target from this week is either this adjustment or a more recent decision of the user.
  if (!target || target.date >= monday) return null;

  const entityId = deriveDailyTargetId(monday, 'weeklyAdjust');
  const wasUndone = hasRowHistory(database, { entity: 'dailyTarget', entityId });
  if (wasUndone) return null;

  return computeWeeklyAdjustment({
    monday,
    profile,
    trend: readLatestTrend(database, addDays(monday, -1)),
    previousKcal: target.kcal,
    baseTarget: readBaseTarget(database, today),
  });
}

/**
 * Applies a due adjustment at start, on foreground, when the date changes and after every
 * successful sync. It first waits for a sync attempt, so that it sees other devices' changes when
 * there is a connection. Returns a function that stops it.
 */
export function startWeeklyAdjustments(
  log: Log,
  sync: SyncScheduler,
  { appLifecycle, reportError }: CoreServices,
): () => void {
  let lastCheckDate: LocalDate | null = null;
  let dateTimer: ReturnType<typeof setInterval> | undefined;
  let isStopped = false;

  function applyDueAdjustment(): void {
    if (isStopped) return;
    try {
      const target = findDueAdjustment(log.database, getLocalNow(log.clock).date);
      if (target) commitChanges(log, [draftCreate('dailyTarget', target)], 'coach');
    } catch (error) {
      reportError(error);
    }
  }

  function adjustAfterSyncAttempt(): void {
    lastCheckDate = getLocalNow(log.clock).date;
    void sync.requestSync().then(applyDueAdjustment);
  }

  function adjustOnNewDate(): void {
    if (getLocalNow(log.clock).date !== lastCheckDate) adjustAfterSyncAttempt();
  }

  function followLifecycle(): void {
    clearInterval(dateTimer);
    if (!appLifecycle.isInForeground()) return;
    dateTimer = setInterval(adjustOnNewDate, DATE_CHECK_INTERVAL_MS);
    adjustAfterSyncAttempt();
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe(followLifecycle);
  const unsubscribeFromSync = sync.status.subscribe((status, previousStatus) => {
    if (status.lastSyncedAt !== previousStatus.lastSyncedAt) applyDueAdjustment();
  });
  followLifecycle();

  return () => {
    isStopped = true;
    clearInterval(dateTimer);
    unsubscribeFromLifecycle();
    unsubscribeFromSync();
  };
}
