import { z } from 'zod';

import { bodyMetricSchema } from '../body';
import { idSchema, textSchema } from '../fields';
import { foodEntrySchema } from '../nutrition';
import { plannedWorkoutSchema } from '../plans';
import { exerciseIdSchema, workoutSchema } from '../workouts';
import { workoutComparisonSchema } from './comparison';

/** The bound on one food entry from the coach or an assistant. */
export const MAX_ESTIMATED_KCAL = 5000;

export const estimatedFoodEntrySchema = foodEntrySchema.extend({
  kcal: z.number().min(0).max(MAX_ESTIMATED_KCAL),
});

const planCardSchema = z.object({
  id: idSchema,
  kind: z.literal('plan'),
  /** In date order. */
  plannedWorkouts: z.array(plannedWorkoutSchema).min(1),
});

const planUpdateSchema = z.object({
  before: plannedWorkoutSchema,
  /** `null` removes the planned workout. */
  after: plannedWorkoutSchema.nullable(),
  /** One line per difference, such as "Bench press: 80 kg → 82.5 kg". */
  descriptions: z.array(textSchema),
});

const planUpdateCardSchema = z.object({
  id: idSchema,
  kind: z.literal('planUpdate'),
  /** Empty for a change that the user asked for. */
  reason: textSchema,
  updates: z.array(planUpdateSchema).min(1),
});

const foodCardSchema = z.object({
  id: idSchema,
  kind: z.literal('food'),
  foodEntry: estimatedFoodEntrySchema,
});

const workoutCardSchema = z.object({
  id: idSchema,
  kind: z.literal('workout'),
  workout: workoutSchema,
});

const bodyMetricCardSchema = z.object({
  id: idSchema,
  kind: z.literal('bodyMetric'),
  bodyMetric: bodyMetricSchema,
});

const exerciseCardSchema = z.object({
  id: idSchema,
  kind: z.literal('exercise'),
  exerciseId: exerciseIdSchema,
});

const comparisonCardSchema = z.object({
  id: idSchema,
  kind: z.literal('comparison'),
  comparison: workoutComparisonSchema,
  /** Names the Garmin devices whose data was compared. */
  attribution: textSchema.optional(),
});

/** A proposal or a link in a coach message. Its rows are saved only when the phone commits them. */
export const coachCardSchema = z.discriminatedUnion('kind', [
  planCardSchema,
  planUpdateCardSchema,
  foodCardSchema,
  workoutCardSchema,
  bodyMetricCardSchema,
  exerciseCardSchema,
  comparisonCardSchema,
]);

export type CoachCard = z.infer<typeof coachCardSchema>;
export type CoachCardOf<Kind extends CoachCard['kind']> = Extract<CoachCard, { kind: Kind }>;
export type PlanUpdate = z.infer<typeof planUpdateSchema>;
