import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import { readOpenPlans, type UserLog } from '../../logTools';
import { createPlanHeaderView } from '../views/trainingViews';

/** The open workouts on the dates of `newPlans`, which the user may have meant to replace. */
export async function readSameDayPlanViews(
  log: UserLog,
  newPlans: PlannedWorkout[],
): Promise<object[] | null> {
  const newDates = new Set(newPlans.map(({ date }) => date));
  const plans = (await readOpenPlans(log)).filter(({ date }) => newDates.has(date));
  return plans.length > 0 ? plans.map((plan) => createPlanHeaderView(plan, log)) : null;
}
