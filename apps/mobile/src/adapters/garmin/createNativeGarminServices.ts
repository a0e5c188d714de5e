import { openAuthSessionAsync } from 'expo-web-browser';

import type { GarminServices } from '../../services/GarminServices';

export function createNativeGarminServices(): GarminServices {
  return {
    async openAuthSession(url, returnUrl) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
