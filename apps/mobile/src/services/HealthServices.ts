import type {
  HealthRecord,
  HealthSleep,
  HealthWeighIn,
  HealthWorkout,
  HealthWorkoutReference,
  WriteBackEntity,
  WriteBackEntry,
} from '@workout-meal-log/domain/health';

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** The kinds of record whose changes can be followed. */
export const HEALTH_FEEDS = ['workouts', 'sleep', 'weighIns'] as const;

export type HealthFeed = (typeof HEALTH_FEEDS)[number];

export type HealthReadType = HealthFeed | 'heartRate';

/** HealthKit never reveals whether a read is allowed, so its reads are `unknown`. */
export type HealthGrant = 'granted' | 'denied' | 'unknown';

export interface HealthAccess {
  read: Record<HealthReadType, HealthGrant>;
  write: Record<WriteBackEntity, HealthGrant>;
}

export interface HealthChangePage<Item> {
  /** The added and the replaced records. */
  records: Item[];
  deletedIds: string[];
  /** Continues after this page, also in a later process. */
  cursor: string;
  hasMore: boolean;
}

/** Returns the changes after `cursor`. A `null` cursor starts with the whole history. */
export type ReadHealthChanges<Item> = (cursor: string | null) => Promise<HealthChangePage<Item>>;

/** Apple's HealthKit or Android's Health Connect. */
export interface HealthStore {
  /** The name that users know. */
  name: string;
  /** Tells users where they change this app's access. */
  settingsHint: string;
  getAvailability: () => Promise<HealthAvailability>;
  /** Opens the store's settings, or its update when one is required. */
  openSettings: () => Promise<void>;

  /** Shows the system's permission sheet, unless the user has already answered it. */
  requestAccess: () => Promise<void>;
  getAccess: () => Promise<HealthAccess>;
  /** Asks for a route that `needsRouteConsent`. Absent where routes need no consent of their own. */
  requestRouteConsent?: (externalId: string) => Promise<void>;
  /** `false` while an iPhone is locked, or in Android's background without that permission. */
  canReadNow: () => Promise<boolean>;

  readWorkoutChanges: ReadHealthChanges<HealthRecord & HealthWorkoutReference>;
  readSleepChanges: ReadHealthChanges<HealthSleep>;
  readWeighInChanges: ReadHealthChanges<HealthWeighIn>;
  /** Resolves to `null` when the workout no longer exists. */
  readWorkout: (reference: HealthWorkoutReference) => Promise<HealthWorkout | null>;

  /**
   * Saves `entry`, replacing its records of a lower `version`. Resolves to the store's names of the
   * record types that it saved; it skips the types that the user has not allowed.
   */
  writeEntry: (entry: WriteBackEntry, version: number) => Promise<string[]>;
  /** Deletes the records of `recordTypes` that `writeEntry` saved for the row. */
  deleteEntry: (rowId: string, recordTypes: string[]) => Promise<void>;

  /** Calls `onChange` when records may have changed. The system starts the app for it if needed. */
  startObserving: (onChange: () => Promise<void>) => Promise<void>;
  stopObserving: () => Promise<void>;
}

export interface HealthServices {
  healthStore: HealthStore;
}
