import type { LocalDate } from '@workout-meal-log/domain/dates';

import type { GarminWorkout } from './GarminWorkout';

export type GarminErrorReason =
  | 'unauthorized'
  | 'permissionMissing'
  | 'notFound'
  | 'invalidRequest'
  | 'rateLimited'
  | 'unavailable';

export class GarminError extends Error {
  constructor(
    readonly reason: GarminErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export function isGarminError(error: unknown, ...reasons: GarminErrorReason[]): boolean {
  return error instanceof GarminError && reasons.includes(error.reason);
}

export interface GarminTokens {
  accessToken: string;
  /** Valid for one refresh. */
  refreshToken: string;
  accessTokenLifetimeSec: number;
}

interface GarminWorkoutKey {
  workoutId: string;
  ownerId: string;
}

export interface GarminSchedule {
  workoutId: string;
  date: LocalDate;
}

/** One user's account. Deleting something that does not exist succeeds. */
export interface GarminUserApi {
  fetchUserId: () => Promise<string>;
  fetchPermissions: () => Promise<string[]>;
  deleteRegistration: () => Promise<void>;
  createWorkout: (workout: GarminWorkout) => Promise<GarminWorkoutKey>;
  updateWorkout: (key: GarminWorkoutKey, workout: GarminWorkout) => Promise<void>;
  deleteWorkout: (workoutId: string) => Promise<void>;
  findScheduleId: (schedule: GarminSchedule) => Promise<string | null>;
  /** Resolves to the schedule's id. */
  createSchedule: (schedule: GarminSchedule) => Promise<string>;
  updateSchedule: (scheduleId: string, schedule: GarminSchedule) => Promise<void>;
  deleteSchedule: (scheduleId: string) => Promise<void>;
}

/** Every request, also of a `GarminUserApi`, rejects with a `GarminError` unless it succeeds. */
export interface GarminClient {
  /** The last path segment of the webhook URL. Garmin does not sign its webhooks. */
  webhookSecret: string;
  getAuthorizationUrl: (request: { state: string; codeChallenge: string }) => string;
  exchangeCode: (grant: { code: string; codeVerifier: string }) => Promise<GarminTokens>;
  refreshTokens: (refreshToken: string) => Promise<GarminTokens>;
  createUserApi: (accessToken: string) => GarminUserApi;
}

export interface GarminServices {
  /** `null` when Garmin is not configured. */
  garmin: GarminClient | null;
}
