import { describeQuantity, describeWeight } from '@workout-meal-log/domain/coach';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { getWeekday } from '@workout-meal-log/domain/planner';
import type { Profile } from '@workout-meal-log/domain/profile';
import { DISPLAY_UNITS } from '@workout-meal-log/domain/units';
import { pick } from 'es-toolkit';

import { readWorkoutHeaders } from './logQueries';
import {
  createSessionRow,
  createWorkoutSessionRow,
  readSleepRows,
  roundNutrients,
  type SessionRow,
} from './tools/logRows';
import { readNutritionBalance, readOpenPlans, type UserLog } from './userLog';
import { readCurrentWeight } from './weightTrend';

const SUMMARY_SESSION_COUNT = 4;

/** What a model is told about the user. Its size does not depend on the size of the log. */
export interface LogSummary {
  now: { date: string; weekday: string; time: string };
  profile: Pick<Profile, 'units' | 'sex' | 'birthYear' | 'goal'> | null;
  eatenToday: Nutrients;
  remainingToday: Nutrients | null;
  weight: { trend: string; changePerWeek: string | null } | null;
  sleepLastNight: string | null;
  recentWorkouts: SessionRow[];
  plannedWorkouts: SessionRow[];
}

async function readWeightSummary(log: UserLog): Promise<LogSummary['weight']> {
  const weight = await readCurrentWeight(log);
  if (!weight) return null;

  const { trendKg, rateKgPerWeek } = weight;
  return {
    trend: describeQuantity(trendKg, {
      ...DISPLAY_UNITS[log.units].weight,
      maxFractionDigits: 1,
    }),
    changePerWeek: rateKgPerWeek === null ? null : describeWeight(rateKgPerWeek, log.units),
  };
}

export async function readLogSummary(log: UserLog): Promise<LogSummary> {
  const { today, localTime, profile } = log;
  const [{ eaten, remaining }, weight, [lastNight], workouts, plans] = await Promise.all([
    readNutritionBalance(log, today),
    readWeightSummary(log),
    readSleepRows(log, { firstDate: today, lastDate: today }),
    readWorkoutHeaders(log, today, SUMMARY_SESSION_COUNT),
    readOpenPlans(log),
  ]);
  return {
    now: { date: today, weekday: getWeekday(today), time: localTime },
    profile: profile && pick(profile, ['units', 'sex', 'birthYear', 'goal']),
    eatenToday: roundNutrients(eaten),
    remainingToday: remaining && roundNutrients(remaining),
    weight,
    sleepLastNight: lastNight?.asleep ?? null,
    recentWorkouts: workouts.map((workout) => createWorkoutSessionRow(workout, log)),
    plannedWorkouts: plans.slice(0, SUMMARY_SESSION_COUNT).map(createSessionRow),
  };
}
