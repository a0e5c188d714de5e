import { sessionSchema } from '@workout-meal-log/domain/api';
import { createApiClient } from '@workout-meal-log/mobile/src/api/createApiClient';
import type { GarminServices } from '@workout-meal-log/mobile/src/services/GarminServices';
import { z } from 'zod';

import type { FakeCoreServices } from '../createFakeCoreServices';

/** Approves the stand-in's consent page at once, for a Garmin account with the user's own id. */
export function createFakeGarminServices(core: FakeCoreServices): GarminServices {
  return {
    async openAuthSession(url, returnUrl) {
      const { userId } = sessionSchema.parse(JSON.parse(String(await core.tokenStore.read())));
      const callbackUrl = await createApiClient(core).request(
        `POST /dev/garmin-accounts/${userId}/approvals`,
        z.url(),
        url,
      );
      return `${returnUrl}${new URL(callbackUrl).search}`;
    },
  };
}
