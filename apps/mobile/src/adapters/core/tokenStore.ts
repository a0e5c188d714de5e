import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../../services/CoreServices';

const SESSION_KEY = 'session';

// Background work reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const tokenStore: TokenStore = {
  read: () => getItemAsync(SESSION_KEY, OPTIONS),
  write: (value) => setItemAsync(SESSION_KEY, value, OPTIONS),
  clear: () => deleteItemAsync(SESSION_KEY, OPTIONS),
};
