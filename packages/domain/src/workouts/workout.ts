import { z } from 'zod';

import { instantSchema, localDateSchema } from '../dates';
import { idSchema, nameSchema, textSchema } from '../fields';
import { ENERGY_RANGE_KCAL } from '../nutrition';
import { createRangeSchema } from '../units';
import { DISTANCE_RANGE_M, DURATION_RANGE_SEC, setLogSchema } from './setLog';

export const WORKOUT_TYPES = ['strength', 'run', 'ride', 'yoga', 'hold', 'other'] as const;
export const WORKOUT_SOURCES = ['app', 'health', 'watch', 'garmin', 'import', 'assistant'] as const;

export const workoutSchema = z.object({
  id: idSchema,
  plannedId: idSchema.nullable(),
  type: z.enum(WORKOUT_TYPES),
  title: nameSchema,
  notes: textSchema,
  date: localDateSchema,
  startedAt: instantSchema,
  durationSec: createRangeSchema(DURATION_RANGE_SEC).int(),
  distanceM: createRangeSchema(DISTANCE_RANGE_M).nullable(),
  kcal: createRangeSchema(ENERGY_RANGE_KCAL).nullable(),
  sets: z.array(setLogSchema),
  source: z.enum(WORKOUT_SOURCES),
  /** The outside device or app that recorded it, such as `Garmin Forerunner 265`. */
  sourceName: nameSchema.nullable(),
});

export type WorkoutType = (typeof WORKOUT_TYPES)[number];
export type Workout = z.infer<typeof workoutSchema>;
