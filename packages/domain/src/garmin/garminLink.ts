import { z } from 'zod';

import { instantSchema } from '../dates';

/** Where the server sends the browser after Garmin's consent page. */
export const GARMIN_RETURN_URL = 'workoutmeallog://garmin';

/** The permissions that the user grants in Garmin Connect and this product uses. */
export const GARMIN_PERMISSIONS = ['ACTIVITY_EXPORT', 'WORKOUT_IMPORT'] as const;

export const GARMIN_LINK_ERRORS = [
  'authorizationExpired',
  'rateLimited',
  'unavailable',
  'workoutRejected',
] as const;

const MAX_OAUTH_VALUE_LENGTH = 2048;
const oauthValueSchema = z.string().min(1).max(MAX_OAUTH_VALUE_LENGTH);

export const garminConsentsSchema = z.object({
  allowsSendingWorkouts: z.boolean(),
  /** Whether the coach and assistants may read the workouts and samples that came from Garmin. */
  allowsAiAccess: z.boolean(),
});

const garminLinkSchema = z.object({
  consents: garminConsentsSchema,
  missingPermissions: z.array(z.enum(GARMIN_PERMISSIONS)),
  /** The device of the latest activity, such as `Garmin Forerunner 265`. */
  deviceName: z.string().nullable(),
  lastSyncedAt: instantSchema.nullable(),
  /** The planned workouts that are in the Garmin calendar. */
  scheduledWorkoutCount: z.int().nonnegative(),
  error: z.enum(GARMIN_LINK_ERRORS).nullable(),
});

export const garminStatusSchema = z.object({
  /** `false` when the server has no Garmin credentials. */
  isConfigured: z.boolean(),
  link: garminLinkSchema.nullable(),
});

export const garminAuthorizationSchema = z.object({ authorizationUrl: z.url() });

export const garminLinkRequestSchema = z.object({
  code: oauthValueSchema,
  state: oauthValueSchema,
  consents: garminConsentsSchema,
});

export type GarminPermission = (typeof GARMIN_PERMISSIONS)[number];
export type GarminLinkError = (typeof GARMIN_LINK_ERRORS)[number];
export type GarminConsents = z.infer<typeof garminConsentsSchema>;
export type GarminLink = z.infer<typeof garminLinkSchema>;
export type GarminStatus = z.infer<typeof garminStatusSchema>;
export type GarminLinkRequest = z.infer<typeof garminLinkRequestSchema>;
