import { randomUUID } from 'node:crypto';

import { draftCreate } from '@workout-meal-log/domain/changes';
import { nameSchema, textSchema } from '@workout-meal-log/domain/fields';
import { createPlannedWorkout, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import { z } from 'zod';

import { resolveDay, type UserLog } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { plannedDateSchema, requireComingDate } from '../inputs/dateInput';
import { workoutTypeSchema } from '../inputs/exerciseInput';
import { resolveEach } from '../inputs/resolveEach';
import { resolveSteps, stepsSchema } from '../inputs/stepInput';
import { createPlanHeaderView } from '../views/trainingViews';
import { readSameDayPlanViews } from './sameDayPlans';

const MAX_WORKOUT_COUNT = 60;

const workoutSchema = z.strictObject({
  date: plannedDateSchema,
  title: nameSchema.describe('Short, such as "Upper body"'),
  type: workoutTypeSchema,
  notes: textSchema.optional(),
  steps: stepsSchema,
});

function resolvePlannedWorkout(
  { date: day, title, type, notes = '', steps }: z.infer<typeof workoutSchema>,
  log: UserLog,
): PlannedWorkout {
  const date = requireComingDate(resolveDay(day, log.today, 'future'), log.today);
  const plan = createPlannedWorkout(
    { title, type, notes, steps: resolveSteps(steps, log) },
    { id: randomUUID(), date, routineId: null },
  );
  return { ...plan, createdBy: 'assistant' };
}

export const createPlanTool = defineWriteTool({
  name: 'create_plan',
  title: 'Plan workouts with your own steps',
  description:
    'Adds workouts that you write to the user’s plan, beside any that are already planned. The app guides the user through each step, so every step must be filled in: each set needs reps, durationSec or distance, and a weight if the exercise uses one. Otherwise nothing is saved. Base weights and paces on list_workouts. Another sport, such as a swim or a jiu-jitsu class, is one timed step of an exercise from create_exercise. To let the app write the steps, use generate_plan.',
  isDestructive: false,
  inputSchema: z.strictObject({ workouts: z.array(workoutSchema).min(1).max(MAX_WORKOUT_COUNT) }),
  async draft({ workouts }, log) {
    const plans = resolveEach('workouts', workouts, (input) => resolvePlannedWorkout(input, log));
    return {
      drafts: plans.map((plan) => draftCreate('plannedWorkout', plan)),
      result: {
        plannedWorkouts: plans.map((plan) => createPlanHeaderView(plan, log)),
        alreadyPlannedOnThoseDays: await readSameDayPlanViews(log, plans),
      },
    };
  },
});
