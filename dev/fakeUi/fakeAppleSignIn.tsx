import { createApiClient } from '@workout-meal-log/mobile/src/api/createApiClient';
import { Button } from '@workout-meal-log/mobile/src/components/Button';
import type { CoreServices } from '@workout-meal-log/mobile/src/services/CoreServices';
import type { AppleSignIn } from '@workout-meal-log/mobile/src/services/UiServices';
import { z } from 'zod';

/** Gets its identity tokens from the dev server, which signs them in Apple's place. */
export function createFakeAppleSignIn(services: CoreServices): AppleSignIn {
  const api = createApiClient(services);
  return {
    Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    async requestCredential(nonce) {
      const identityToken = await api.request(`GET /dev/apple-identity-token/${nonce}`, z.string());
      return { identityToken, authorizationCode: identityToken };
    },
  };
}
