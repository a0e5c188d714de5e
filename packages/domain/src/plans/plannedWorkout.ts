import { z } from 'zod';

import { localDateSchema } from '../dates';
import { idSchema, nameSchema, textSchema } from '../fields';
import { WORKOUT_TYPES } from '../workouts';
import { stepSchema } from './step';

export const MAX_STEP_COUNT = 200;

// A workout in progress is local state of one phone, so it is not a synced status.
export const PLAN_STATUSES = ['planned', 'done', 'skipped', 'discarded'] as const;
export const PLAN_AUTHORS = ['user', 'coach', 'assistant'] as const;

/** An undated list of steps. */
export const routineSchema = z.object({
  id: idSchema,
  title: nameSchema,
  type: z.enum(WORKOUT_TYPES),
  notes: textSchema,
  steps: z.array(stepSchema).max(MAX_STEP_COUNT),
});

export const plannedWorkoutSchema = routineSchema.extend({
  date: localDateSchema,
  status: z.enum(PLAN_STATUSES),
  createdBy: z.enum(PLAN_AUTHORS),
  /** The routine from which the steps were copied. A starter or deleted routine has no row. */
  routineId: idSchema.nullable(),
});

export type Routine = z.infer<typeof routineSchema>;
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;
