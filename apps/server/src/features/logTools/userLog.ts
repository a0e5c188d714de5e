import {
  addDays,
  type Instant,
  type LocalDate,
  type LocalTime,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import { createExerciseCatalog, type ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { type Nutrients, scaleNutrients, sumNutrients } from '@workout-meal-log/domain/nutrition';
import { TRAINING_HISTORY_DAYS, type TrainingHistory } from '@workout-meal-log/domain/planner';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { type Profile, PROFILE_ID } from '@workout-meal-log/domain/profile';
import type { UnitSystem } from '@workout-meal-log/domain/units';
import type { CatalogDatabase } from '@workout-meal-log/food-catalog';

import type { ServerServices } from '../../services/ServerServices';
import {
  type LogOwner,
  readCustomExercises,
  readRowById,
  readRowsInRange,
  readRowsOfDate,
  readTarget,
} from './logQueries';

const PLAN_HORIZON_DAYS = 60;

/** One user's log at one instant. The dates and times are in the user's time zone. */
export interface UserLog extends LogOwner, ExerciseCatalog {
  foodCatalog: CatalogDatabase;
  /** `null` until onboarding is synced. Until then the units are metric and the zone is UTC. */
  profile: Profile | null;
  units: UnitSystem;
  timeZone: string;
  now: Instant;
  today: LocalDate;
  localTime: LocalTime;
}

export async function openUserLog(
  { database, foodCatalog, getNow }: ServerServices,
  userId: string,
): Promise<UserLog> {
  const owner = { database, userId };
  const [profile, customExercises] = await Promise.all([
    readRowById(owner, 'profile', PROFILE_ID),
    readCustomExercises(owner),
  ]);
  const now = getNow();
  const timeZone = profile?.timeZone ?? 'UTC';
  const { date: today, time: localTime } = toLocalDateTime(now, timeZone);
  return {
    ...owner,
    ...createExerciseCatalog(customExercises),
    foodCatalog,
    profile,
    units: profile?.units ?? 'metric',
    timeZone,
    now,
    today,
    localTime,
  };
}

export async function readTrainingHistory(log: UserLog): Promise<TrainingHistory> {
  const range = { firstDate: addDays(log.today, -TRAINING_HISTORY_DAYS), lastDate: log.today };
  return { units: log.units, workouts: await readRowsInRange(log, 'workout', range) };
}

/** Returns the planned workouts from `firstDate` on that are still to do, soonest first. */
export async function readOpenPlans(
  log: UserLog,
  firstDate = log.today,
): Promise<PlannedWorkout[]> {
  const lastDate = addDays(log.today, PLAN_HORIZON_DAYS);
  const plans = await readRowsInRange(log, 'plannedWorkout', { firstDate, lastDate });
  return plans.filter(({ status }) => status === 'planned').reverse();
}

interface NutritionBalance {
  target: Nutrients | null;
  eaten: Nutrients;
  /** Negative above the target; `null` without one. */
  remaining: Nutrients | null;
}

export async function readNutritionBalance(
  log: UserLog,
  date: LocalDate,
): Promise<NutritionBalance> {
  const eaten = sumNutrients(await readRowsOfDate(log, 'foodEntry', date));
  const target = await readTarget(log, date);
  return { target, eaten, remaining: target && sumNutrients([target, scaleNutrients(eaten, -1)]) };
}
