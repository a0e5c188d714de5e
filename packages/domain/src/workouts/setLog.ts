import { z } from 'zod';

import { textSchema } from '../fields';
import { createRangeSchema } from '../units';

export const SET_KINDS = ['normal', 'warmUp', 'drop', 'failure'] as const;

export const REPS_RANGE = { min: 0, max: 10_000 };
export const LOAD_RANGE_KG = { min: 0, max: 1500 };
export const DURATION_RANGE_SEC = { min: 0, max: 2_592_000 };
export const DISTANCE_RANGE_M = { min: 0, max: 2_000_000 };
export const RPE_RANGE = { min: 1, max: 10 };

/** The slug of a built-in exercise, or the UUID of a custom one. */
export const exerciseIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

/** The values that a planned set and a performed set have in common. */
export const setValuesSchema = z.object({
  kind: z.enum(SET_KINDS),
  reps: createRangeSchema(REPS_RANGE).int().nullable(),
  weightKg: createRangeSchema(LOAD_RANGE_KG).nullable(),
  durationSec: createRangeSchema(DURATION_RANGE_SEC).int().nullable(),
  distanceM: createRangeSchema(DISTANCE_RANGE_M).nullable(),
});

export const setLogSchema = setValuesSchema.extend({
  exerciseId: exerciseIdSchema,
  rpe: createRangeSchema(RPE_RANGE).nullable(),
  notes: textSchema,
  /** `false` for a set that was planned and skipped. */
  done: z.boolean(),
});

export type SetKind = (typeof SET_KINDS)[number];
export type SetValues = z.infer<typeof setValuesSchema>;
export type SetLog = z.infer<typeof setLogSchema>;
