import { z } from 'zod';

import { textSchema } from '../fields';
import { exerciseIdSchema, setValuesSchema } from '../workouts';

export const STEP_KINDS = ['reps', 'time', 'distance', 'rest'] as const;
export const EFFORTS = ['easy', 'moderate', 'hard', 'max'] as const;

export const MAX_SET_COUNT = 100;
export const MAX_REST_SEC = 3600;

export const stepSchema = z.object({
  kind: z.enum(STEP_KINDS),
  /** `null` for a rest step. */
  exerciseId: exerciseIdSchema.nullable(),
  /** One target for each set. */
  sets: z.array(setValuesSchema).min(1).max(MAX_SET_COUNT),
  /** The rest after each set; 0 for none. */
  restSec: z.int().min(0).max(MAX_REST_SEC),
  countIn: z.boolean(),
  /**
   * Steps that are linked form a group and alternate set by set. A group is a superset, or a
   * repeated interval such as 6 × (400 m, 90 s jog).
   */
  isLinkedToNext: z.boolean(),
  paceSecPerKm: z.number().positive().nullable(),
  effort: z.enum(EFFORTS).nullable(),
  notes: textSchema,
});

export type Step = z.infer<typeof stepSchema>;
