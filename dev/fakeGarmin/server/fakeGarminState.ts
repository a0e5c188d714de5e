import type { LocalDate } from '@workout-meal-log/domain/dates';
import { GARMIN_PERMISSIONS } from '@workout-meal-log/domain/garmin';
import { sortBy } from 'es-toolkit';

export const FAKE_GARMIN_CREDENTIALS = {
  clientId: 'development-client',
  clientSecret: 'development-client-secret',
  webhookSecret: 'development-webhook-secret-0123456789',
};

export interface FakeGarminAccount {
  id: string;
  /** `null` while the account is not registered with the app. */
  tokens: { accessToken: string; refreshToken: string } | null;
  permissions: string[];
  workoutsById: Map<string, { name: string; stepCount: number }>;
  schedulesById: Map<string, { workoutId: string; date: LocalDate }>;
  /** The method and path of each request for this account, oldest first. */
  requests: string[];
  /** Each answers the next request that starts with `request`, and is then removed. */
  failures: FakeFailure[];
}

interface FakeFailure {
  request: string;
  status: number;
  /** Applies the request first, as when only its response is lost. */
  isApplied?: boolean;
}

export interface FakeGarminState {
  accountsById: Map<string, FakeGarminAccount>;
  /** Integrations report all three answers to a new schedule. */
  scheduleResponse: 'number' | 'object' | 'empty';
}

interface CalendarEntry {
  date: LocalDate;
  name: string;
  stepCount: number;
}

/** Creates the account on first use. */
export function getAccount({ accountsById }: FakeGarminState, id: string): FakeGarminAccount {
  const account: FakeGarminAccount = accountsById.get(id) ?? {
    id,
    tokens: null,
    permissions: [...GARMIN_PERMISSIONS],
    workoutsById: new Map(),
    schedulesById: new Map(),
    requests: [],
    failures: [],
  };
  accountsById.set(id, account);
  return account;
}

/** Records `request`, and returns the failure that is to answer it, if any. */
export function recordRequest(
  account: FakeGarminAccount,
  request: string,
): FakeFailure | undefined {
  account.requests.push(request);
  const failure = account.failures.find((candidate) => request.startsWith(candidate.request));
  account.failures = account.failures.filter((candidate) => candidate !== failure);
  return failure;
}

export function listCalendarEntries(account: FakeGarminAccount): CalendarEntry[] {
  const entries = [...account.schedulesById.values()].flatMap(({ workoutId, date }) => {
    const workout = account.workoutsById.get(workoutId);
    return workout ? [{ date, ...workout }] : [];
  });
  return sortBy(entries, ['date', 'name']);
}
