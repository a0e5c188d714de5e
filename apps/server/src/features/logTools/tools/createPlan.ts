import { randomUUID } from 'node:crypto';

import { addDays, DAYS_PER_WEEK } from '@workout-meal-log/domain/dates';
import {
  countRecoveryConflicts,
  createPlan,
  planOptionsSchema,
  type PlanRequest,
  sessionRequestSchema,
} from '@workout-meal-log/domain/planner';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { compact, intersectionBy } from 'es-toolkit';
import { z } from 'zod';

import { describeAttribution } from '../attribution';
import { createReply, defineTool } from '../logTool';
import { createQuantitySchema, resolveQuantity } from '../quantityInput';
import { readOpenPlans, readTrainingHistory, type UserLog } from '../userLog';

const sessionSchema = sessionRequestSchema.extend({ distance: createQuantitySchema('5 km') });

function describeSchedule(plans: PlannedWorkout[], existingPlans: PlannedWorkout[]): string {
  if (plans.length === 1) return 'Here’s your session.';
  const trainingDates = [...plans, ...existingPlans].map(({ date }) => date);
  const hasRestDays = plans.every(({ date }) => !trainingDates.includes(addDays(date, 1)));
  return hasRestDays
    ? 'Here’s a week with a rest day after each session.'
    : `Here’s a week of ${plans.length} sessions.`;
}

function describePlan(
  plans: PlannedWorkout[],
  workouts: Workout[],
  existingPlans: PlannedWorkout[],
): string {
  const similarWorkouts = workouts.filter(({ type }) => plans.some((plan) => plan.type === type));
  const sharesDate = intersectionBy(plans, existingPlans, ({ date }) => date).length > 0;
  const lacksRecovery = countRecoveryConflicts(plans, [...workouts, ...existingPlans]) > 0;
  return compact([
    describeSchedule(plans, existingPlans),
    similarWorkouts.length > 0
      ? 'The targets build on your recent workouts, and anything new starts light.'
      : 'The targets start light, because I have no recent workouts like this to go on.',
    sharesDate && 'It shares a day with a workout that you already have planned.',
    lacksRecovery &&
      'The same muscles work hard twice without a rest day, so go lighter the second time.',
    describeAttribution(similarWorkouts),
  ]).join(' ');
}

/** Runs the planner on the user's history. `text` explains the result to the user. */
export async function proposePlan(
  log: UserLog,
  request: PlanRequest,
  createdBy: PlannedWorkout['createdBy'],
): Promise<{ text: string; plannedWorkouts: PlannedWorkout[] }> {
  const history = await readTrainingHistory(log);
  const existingPlans = await readOpenPlans(log);
  const plannedWorkouts = createPlan(request, {
    ...history,
    existingPlans,
    today: log.today,
    createdBy,
    createId: randomUUID,
  });
  return { text: describePlan(plannedWorkouts, history.workouts, existingPlans), plannedWorkouts };
}

export const createPlanTool = defineTool({
  name: 'createPlan',
  description: 'Propose new workouts, one a day. The app fills in exercises, loads and paces.',
  inputSchema: planOptionsSchema.extend({
    sessions: z.array(sessionSchema).min(1).max(DAYS_PER_WEEK),
  }),
  async run(input, context) {
    const sessions = input.sessions.map(({ distance, ...session }) => ({
      ...session,
      distanceM: resolveQuantity(distance, 'distance', context.units) || null,
    }));
    const request = { ...input, sessions };
    const { text, plannedWorkouts } = await proposePlan(context, request, 'coach');
    return createReply(text, { id: randomUUID(), kind: 'plan', plannedWorkouts });
  },
});
