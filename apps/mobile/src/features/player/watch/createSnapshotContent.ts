import { addDays } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import {
  createPlayerState,
  isAwaitingStart,
  type PlayerState,
} from '@workout-meal-log/domain/player';
import {
  getWatchUnits,
  type PhoneSnapshot,
  toWatchWorkout,
  type WatchPlan,
  type WatchWorkout,
} from '@workout-meal-log/domain/watch';
import { memoize } from 'es-toolkit';

import type { Log } from '../../../database/Log';
import { readPlansOfDate } from '../../../database/workoutDrafts';
import type { QuantityFormatter } from '../../../formatting/quantityFormatter';
import { getLocalNow } from '../../../services/Clock';
import type { LogReaders } from '../logReaders';
import { getPlayerStore } from '../store/playerStore';
import { prefillFromHistory } from '../store/startWorkout';
import { describeWatchEntry } from './describeWatchEntry';
import { readReceipt, readRecentReceipts, refreshReceipts } from './receiptQueries';

// Keeps a snapshot below the limit of about 262 kB for an application context.
const MAX_PLAN_COUNT = 3;

export type SnapshotContent = Omit<PhoneSnapshot, 'type' | 'revision'>;

interface SnapshotSource extends LogReaders {
  log: Log;
  userId: string;
  describePlan: (plan: PlannedWorkout, formatter: QuantityFormatter) => string;
}

function convertWorkout(source: SnapshotSource, state: PlayerState): WatchWorkout | null {
  const formatter = source.readFormatter();
  const readExercise = memoize(source.readExercise);
  return toWatchWorkout(state, {
    userId: source.userId,
    sequence: readReceipt(source.log.database, state.workoutId)?.sequence ?? 0,
    describeEntry: (entry) =>
      describeWatchEntry(entry, state.type, readExercise(entry.step), formatter),
  });
}

function convertPlan(source: SnapshotSource, plan: PlannedWorkout): WatchPlan | null {
  const { id, date } = plan;
  const steps = plan.steps.map((step) => prefillFromHistory(source.log.database, step));
  const state = createPlayerState(
    { ...plan, steps, plannedId: id },
    { workoutId: id, date, nowMs: 0 },
  );
  const workout = convertWorkout(source, { ...state, pausedAtMs: null });
  return workout && { date, summary: source.describePlan(plan, source.readFormatter()), workout };
}

/** Includes tomorrow's, for a watch that is out of range overnight. */
function readOpenPlans({ database, clock }: Log): PlannedWorkout[] {
  const today = getLocalNow(clock).date;
  const startedPlanId = getPlayerStore(database).getState()?.plannedId;
  return [today, addDays(today, 1)]
    .flatMap((date) => readPlansOfDate(database, date))
    .filter(({ id, status }) => status === 'planned' && id !== startedPlanId)
    .slice(0, MAX_PLAN_COUNT);
}

/** Refreshes the receipts first. A run or a ride is left out until its clock starts. */
export function createSnapshotContent(source: SnapshotSource): SnapshotContent {
  const { log, userId } = source;
  const state = getPlayerStore(log.database).getState();
  refreshReceipts(log);
  return {
    userId,
    units: getWatchUnits(source.readFormatter().unitSystem),
    plans: readOpenPlans(log).flatMap((plan) => convertPlan(source, plan) ?? []),
    workout: state && !isAwaitingStart(state) ? convertWorkout(source, state) : null,
    receipts: readRecentReceipts(log.database),
  };
}
