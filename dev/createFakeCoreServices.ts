import type {
  CoreServices,
  KeyValueStore,
  TokenStore,
} from '@workout-meal-log/mobile/src/services/CoreServices';

import { createDevAppConfig } from './devAppConfig';
import type { FakeDevice, FakeDeviceState } from './fakeDevice';

export const SESSION_STORAGE_KEY = 'session';

/** What differs between the browser preview and a test process. */
export interface FakeHost extends Pick<
  CoreServices,
  | 'clock'
  | 'createId'
  | 'fetch'
  | 'keyValueStore'
  | 'openLogDatabase'
  | 'deleteLogDatabase'
  | 'reportError'
> {
  apiUrl: string;
  device: FakeDevice;
  /** Stands in for the share sheet. */
  shareFile: (fileName: string, content: ArrayBuffer) => void;
}

export type FakeCoreServices = CoreServices & Pick<FakeHost, 'device' | 'shareFile'>;

function createFakeTokenStore(store: KeyValueStore): TokenStore {
  return {
    read: async () => store.getItem(SESSION_STORAGE_KEY),
    write: async (value) => store.setItem(SESSION_STORAGE_KEY, value),
    clear: async () => store.removeItem(SESSION_STORAGE_KEY),
  };
}

export function createFakeCoreServices({
  apiUrl,
  device,
  clock,
  fetch,
  ...host
}: FakeHost): FakeCoreServices {
  function subscribeToField(field: keyof FakeDeviceState, onChange: () => void): () => void {
    return device.subscribe((state, previousState) => {
      if (state[field] !== previousState[field]) onChange();
    });
  }

  return {
    ...host,
    device,
    config: createDevAppConfig(apiUrl),
    clock: {
      getNow: () =>
        new Date(Date.parse(clock.getNow()) + device.getState().clockOffsetMs).toISOString(),
      getTimeZone: clock.getTimeZone,
    },
    async fetch(url, init) {
      if (!device.getState().isOnline) throw new TypeError('Network request failed');
      return fetch(url, init);
    },
    tokenStore: createFakeTokenStore(host.keyValueStore),
    networkStatus: {
      isOnline: () => device.getState().isOnline,
      subscribe: (onChange) => subscribeToField('isOnline', onChange),
    },
    appLifecycle: {
      isInForeground: () => device.getState().isInForeground,
      subscribe: (onChange) => subscribeToField('isInForeground', onChange),
    },
  };
}
