import { z } from 'zod';

import { idSchema } from '../fields';
import { workoutSchema } from './workout';

export const MAX_SAMPLE_COUNT = 20_000;
export const MAX_BPM = 300;

/** Seconds since the start of the workout, excluding pauses. */
const offsetSecSchema = z.number().nonnegative();

const routePointSchema = z.object({
  offsetSec: offsetSecSchema,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  /** Cumulative; movement during a pause is excluded. */
  distanceM: z.number().nonnegative(),
});

const heartRateSampleSchema = z.object({
  offsetSec: offsetSecSchema,
  bpm: z.int().min(1).max(MAX_BPM),
});

/** Stored apart from the workout, so that lists and edits never copy the series. */
export const workoutSamplesSchema = z.object({
  /** Equals the id of the workout. */
  id: idSchema,
  route: z.array(routePointSchema).max(MAX_SAMPLE_COUNT),
  heartRates: z.array(heartRateSampleSchema).max(MAX_SAMPLE_COUNT),
  /** Differs from the workout's when another device recorded a workout that was already logged. */
  source: workoutSchema.shape.source,
  sourceName: workoutSchema.shape.sourceName,
});

export type RoutePoint = z.infer<typeof routePointSchema>;
export type HeartRateSample = z.infer<typeof heartRateSampleSchema>;
export type WorkoutSamples = z.infer<typeof workoutSamplesSchema>;
