import { z } from 'zod';

import { sleepNightSchema } from '../sleep';
import { workoutSchema } from '../workouts';

/** A measurement is `null` when the workout has no data for it. */
const comparedSessionSchema = workoutSchema
  .pick({ id: true, type: true, title: true, date: true, durationSec: true, distanceM: true })
  .extend({
    paceSecPerKm: z.number().nullable(),
    volumeKg: z.number().nullable(),
    workingSetCount: z.int().nonnegative(),
    averageBpm: z.number().nullable(),
    /** The night before the workout: the one whose wake date is `date`. */
    night: sleepNightSchema.nullable(),
  });

export const workoutComparisonSchema = z.object({
  earlier: comparedSessionSchema,
  later: comparedSessionSchema,
  /** `later` relative to `earlier`, such as "75 seconds faster". */
  headline: z.string(),
  /** Such as "You slept 1 h 56 min longer the night before." */
  sleepSummary: z.string(),
});

export type ComparedSession = z.infer<typeof comparedSessionSchema>;
export type WorkoutComparison = z.infer<typeof workoutComparisonSchema>;
