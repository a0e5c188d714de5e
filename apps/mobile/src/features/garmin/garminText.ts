import type {
  GarminLink,
  GarminLinkError,
  GarminPermission,
} from '@workout-meal-log/domain/garmin';

import { type ApiErrorCode, getErrorCode } from '../../api/createApiClient';

export const GARMIN_NAME = 'Garmin Connect';

export interface LinkProblem {
  title: string;
  message: string;
  /** `false` for a problem that the server's retries resolve. */
  needsAction: boolean;
}

const PERMISSION_HINT = 'In Garmin Connect, open Settings, then Connected Apps, and turn on';

const PROBLEMS: Record<GarminLinkError | GarminPermission, LinkProblem> = {
  authorizationExpired: {
    title: 'The link has expired',
    message: 'Nothing syncs until you link again.',
    needsAction: true,
  },
  rateLimited: {
    title: 'Garmin is busy',
    message: 'We’ll send your other sessions later.',
    needsAction: false,
  },
  unavailable: {
    title: 'Garmin isn’t responding',
    message: 'Your sessions will be sent as soon as it’s back.',
    needsAction: false,
  },
  workoutRejected: {
    title: 'A session wasn’t sent',
    message:
      'Garmin didn’t accept it. It takes up to 100 steps, rests included, so try shortening your longest session.',
    needsAction: true,
  },
  ACTIVITY_EXPORT: {
    title: 'Activities aren’t shared',
    message: `${PERMISSION_HINT} Activities for this app.`,
    needsAction: true,
  },
  WORKOUT_IMPORT: {
    title: 'Sessions can’t be sent',
    message: `${PERMISSION_HINT} Workouts for this app.`,
    needsAction: true,
  },
};

const FAILURE_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'Check your connection and try again.',
  unauthorized: 'Sign in again first.',
  rateLimited: 'Too many tries. Try again in an hour.',
  garminUnavailable: 'Garmin isn’t responding. Try again later.',
  garminLinkFailed: 'The Garmin sign-in expired. Try again.',
};

/** Returns the most serious problem first. */
export function listProblems({ error, missingPermissions, consents }: GarminLink): LinkProblem[] {
  if (error === 'authorizationExpired') return [PROBLEMS[error]];

  const permissionProblems = missingPermissions
    .filter((permission) => permission !== 'WORKOUT_IMPORT' || consents.allowsSendingWorkouts)
    .map((permission) => PROBLEMS[permission]);
  return error ? [...permissionProblems, PROBLEMS[error]] : permissionProblems;
}

export function describeFailure(error: unknown): string {
  return FAILURE_MESSAGES[getErrorCode(error)] ?? 'Something went wrong. Try again.';
}

export function describeLastSync(timeAgo: string | null): string {
  return timeAgo === null ? 'Linked, not synced yet' : `Synced ${timeAgo}`;
}
