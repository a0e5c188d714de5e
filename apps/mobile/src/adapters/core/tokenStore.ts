import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStore, TokenStore } from '../../services/CoreServices';

const SESSION_KEY = 'session';
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

// Background work reads the token while the phone is locked. A backup must not copy it to another.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteSession(): Promise<void> {
  return deleteItemAsync(SESSION_KEY, OPTIONS);
}

export function createTokenStore(keyValueStore: KeyValueStore): TokenStore {
  return {
    async read() {
      // The iOS keychain survives an uninstall, and `keyValueStore` does not.
      if (keyValueStore.getItem(HAS_SIGNED_IN_KEY) === null) await deleteSession();
      return getItemAsync(SESSION_KEY, OPTIONS);
    },

    async write(value) {
      await setItemAsync(SESSION_KEY, value, OPTIONS);
      keyValueStore.setItem(HAS_SIGNED_IN_KEY, 'true');
    },

    clear: deleteSession,
  };
}
