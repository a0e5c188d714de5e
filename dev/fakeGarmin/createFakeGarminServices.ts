import { createApiClient } from '@workout-meal-log/mobile/src/api/createApiClient';
import { readStoredSession } from '@workout-meal-log/mobile/src/runtime/storedSession';
import type { GarminServices } from '@workout-meal-log/mobile/src/services/GarminServices';
import { invariant } from 'es-toolkit';
import { z } from 'zod';

import type { FakeCoreServices } from '../createFakeCoreServices';

/** Approves the stand-in's consent page at once, for a Garmin account with the user's own id. */
export function createFakeGarminServices(core: FakeCoreServices): GarminServices {
  return {
    async openAuthSession(url, returnUrl) {
      const session = await readStoredSession(core.tokenStore);
      invariant(session, 'openAuthSession requires a stored session');
      const callbackUrl = await createApiClient(core).request(
        `POST /dev/garmin-accounts/${session.userId}/approvals`,
        z.url(),
        url,
      );
      return `${returnUrl}${new URL(callbackUrl).search}`;
    },
  };
}
