import type { Clock } from './Clock';
import type { SqliteConnection } from './SqliteDatabase';

type Unsubscribe = () => void;

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyPolicyUrl: string;
}

/**
 * Holds caches and preferences. Nothing in it is the only copy of a user's data. Deleting an
 * account removes every key that contains its user id.
 */
export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  listKeys: () => string[];
}

/** Holds the serialized session in the device's secure storage. */
export interface TokenStore {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface NetworkStatus {
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface AppLifecycle {
  isInForeground: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

/** What the runtime needs from a device. None of it depends on React. */
export interface CoreServices {
  config: AppConfig;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openLogDatabase: (userId: string) => Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteLogDatabase: (userId: string) => Promise<void>;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  /** Records an unexpected error for developers. It never leaves the device. */
  reportError: (error: unknown) => void;
}
