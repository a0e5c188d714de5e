import { draftCreate } from '@workout-meal-log/domain/changes';
import { DAYS_PER_WEEK } from '@workout-meal-log/domain/dates';
import { planOptionsSchema, sessionRequestSchema } from '@workout-meal-log/domain/planner';
import { z } from 'zod';

import { proposePlan } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { distanceSchema } from '../inputs/quantityInput';
import { createPlanView } from '../views/trainingViews';
import { readSameDayPlanViews } from './sameDayPlans';

const sessionSchema = z.strictObject({
  ...sessionRequestSchema.shape,
  focus: sessionRequestSchema.shape.focus.describe(
    'easy, tempo, intervals and long are for a run or ride; the others for strength',
  ),
  distance: distanceSchema.optional(),
});

export const generatePlanTool = defineWriteTool({
  name: 'generate_plan',
  title: 'Let the app plan a week',
  description:
    'Adds up to a week of workouts, one a day, from intent such as "three runs and two strength days". The app chooses the days, exercises, weights and paces from the user’s history, saves them beside any that are already planned, and returns them. Weeks start on Monday. To choose the exercises or plan further ahead, use create_plan.',
  isDestructive: false,
  inputSchema: z.strictObject({
    sessions: z.array(sessionSchema).min(1).max(DAYS_PER_WEEK),
    ...planOptionsSchema.shape,
  }),
  async draft(input, log) {
    const sessions = input.sessions.map(({ distance = 0, ...session }) => ({
      ...session,
      distanceM: distance > 0 ? distance : null,
    }));
    const { text, plannedWorkouts } = await proposePlan(log, { ...input, sessions }, 'assistant');
    return {
      drafts: plannedWorkouts.map((plan) => draftCreate('plannedWorkout', plan)),
      result: {
        summary: text,
        plannedWorkouts: plannedWorkouts.map((plan) => createPlanView(plan, log)),
        alreadyPlannedOnThoseDays: await readSameDayPlanViews(log, plannedWorkouts),
      },
    };
  },
});
