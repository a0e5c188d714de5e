import {
  addDays,
  type Instant,
  type LocalDate,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { and, between, eq } from 'drizzle-orm';

import { lockUser } from '../../../database/commitChanges';
import type { QueryExecutor } from '../../../database/connection';
import { customExercises } from '../../../database/tables/exercises';
import { plannedWorkouts } from '../../../database/tables/plans';
import { profiles } from '../../../database/tables/profiles';
import type { GarminWorkout } from '../../../services/GarminWorkout';
import { convertWorkout } from './convertWorkout';

// A workout costs two requests, and Garmin's lowest quota is 200 a day for each user.
const WINDOW_DAY_COUNT = 28;
const MAX_WORKOUT_COUNT = 60;

export interface UpcomingWorkout {
  plannedId: string;
  date: LocalDate;
  content: GarminWorkout;
}

function readOpenPlans(
  executor: QueryExecutor,
  userId: string,
  today: LocalDate,
): Promise<PlannedWorkout[]> {
  return executor
    .select()
    .from(plannedWorkouts)
    .where(
      and(
        eq(plannedWorkouts.userId, userId),
        eq(plannedWorkouts.status, 'planned'),
        between(plannedWorkouts.date, today, addDays(today, WINDOW_DAY_COUNT - 1)),
      ),
    )
    .orderBy(plannedWorkouts.date, plannedWorkouts.id)
    .limit(MAX_WORKOUT_COUNT);
}

/** Returns what the Garmin calendar should hold, soonest first. */
export function readUpcomingWorkouts(
  executor: QueryExecutor,
  userId: string,
  now: Instant,
): Promise<UpcomingWorkout[]> {
  return executor.transaction(async (transaction) => {
    // Waits for a commit in progress, which queues no job of its own if it found this one queued.
    await lockUser(transaction, userId);

    const [profile] = await transaction.select().from(profiles).where(eq(profiles.userId, userId));
    const exercises = await transaction
      .select()
      .from(customExercises)
      .where(eq(customExercises.userId, userId));
    const context = { ...createExerciseCatalog(exercises), units: profile?.units ?? 'metric' };
    const { date: today } = toLocalDateTime(now, profile?.timeZone ?? 'UTC');
    const plans = await readOpenPlans(transaction, userId, today);
    return plans.map((plan) => ({
      plannedId: plan.id,
      date: plan.date,
      content: convertWorkout(plan, context),
    }));
  });
}
