import { z } from 'zod';

// The year 2200.
const MAX_EPOCH_SEC = 7_258_118_400;
const MAX_UTC_OFFSET_SEC = 18 * 3600;

const epochSecSchema = z.number().min(0).max(MAX_EPOCH_SEC);

const summarySchema = z.object({
  activityId: z.union([z.string().min(1), z.number()]),
  activityType: z.string(),
  activityName: z.string().nullish(),
  startTimeInSeconds: epochSecSchema,
  startTimeOffsetInSeconds: z.number().min(-MAX_UTC_OFFSET_SEC).max(MAX_UTC_OFFSET_SEC),
  durationInSeconds: z.number(),
  distanceInMeters: z.number().nullish(),
  activeKilocalories: z.number().nullish(),
  deviceName: z.string().nullish(),
  /** Marks the total of a multisport activity, whose legs also arrive on their own. */
  isParent: z.boolean().nullish(),
});

const sampleSchema = z.object({
  startTimeInSeconds: epochSecSchema,
  /** The time since the start, excluding pauses. */
  timerDurationInSeconds: z.number().nullish(),
  heartRate: z.number().nullish(),
  latitudeInDegree: z.number().nullish(),
  longitudeInDegree: z.number().nullish(),
});

/** A record of the `activityDetails` webhook. A record of `activities` is its `summary`. */
export const garminActivitySchema = z.object({
  summary: summarySchema,
  samples: z.array(sampleSchema).nullish(),
});

export type GarminSample = z.infer<typeof sampleSchema>;
export type GarminActivity = z.infer<typeof garminActivitySchema>;
