import type {
  HealthSleep,
  HealthWeighIn,
  HealthWorkout,
  WriteBackEntry,
} from '@workout-meal-log/domain/health';
import type {
  HealthAccess,
  HealthAvailability,
  HealthGrant,
} from '@workout-meal-log/mobile/src/services/HealthServices';

function createAccess(read: HealthGrant, write: HealthGrant): HealthAccess {
  return {
    read: { workouts: read, heartRate: read, sleep: read, weighIns: read },
    write: { workout: write, foodEntry: write, bodyMetric: write },
  };
}

const FULL_ACCESS = createAccess('granted', 'granted');

/** How the user answers the permission sheet. */
export const ACCESS_BY_ANSWER = {
  granted: FULL_ACCESS,
  partlyGranted: {
    read: { ...FULL_ACCESS.read, sleep: 'denied' },
    write: { ...FULL_ACCESS.write, foodEntry: 'denied' },
  },
  denied: createAccess('denied', 'denied'),
  // As in HealthKit, a denied read is reported as unknown and returns nothing.
  writeOnly: createAccess('unknown', 'granted'),
} satisfies Record<string, HealthAccess>;

/** A record replaces an earlier one with its `externalId`. */
export type FakeHealthChange<Item> = { record: Item } | { deletedId: string };

export interface FakeRecordByFeed {
  workouts: HealthWorkout;
  sleep: HealthSleep;
  weighIns: HealthWeighIn;
}

export interface FakeHealthState {
  availability: HealthAvailability;
  answer: keyof typeof ACCESS_BY_ANSWER;
  /** Makes every read and write reject. */
  isFailing: boolean;
  /** A locked phone can write but not read. */
  isLocked: boolean;
  /** Append-only, so a cursor is an index. */
  changes: { [Feed in keyof FakeRecordByFeed]: FakeHealthChange<FakeRecordByFeed[Feed]>[] };
  /** By row id. */
  writtenEntries: Record<string, WriteBackEntry & { version: number }>;
}

export const DEFAULT_HEALTH_STATE: FakeHealthState = {
  availability: 'available',
  answer: 'granted',
  isFailing: false,
  isLocked: false,
  changes: { workouts: [], sleep: [], weighIns: [] },
  writtenEntries: {},
};
