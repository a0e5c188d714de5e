import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { AccountServices } from '../../services/AccountServices';
import { requireVariablesTogether } from '../variableGroup';
import { createAppleTokenClient } from './appleTokenClient';

// A sign-in waits for the exchange of its code.
const APPLE_TIMEOUT_MS = 5000;

const appleKeySchema = z.object({
  APPLE_SIGN_IN_TEAM_ID: z.string().min(1),
  APPLE_SIGN_IN_KEY_ID: z.string().min(1),
  APPLE_SIGN_IN_PRIVATE_KEY_FILE: z.string().min(1),
});

export const accountEnvironmentSchema = appleKeySchema
  .partial()
  .superRefine(requireVariablesTogether(appleKeySchema));

interface AccountEnvironment extends z.infer<typeof accountEnvironmentSchema> {
  APP_BUNDLE_ID: string;
}

export function createAccountServices(environment: AccountEnvironment): AccountServices {
  const { data: variables } = appleKeySchema.safeParse(environment);
  if (!variables) return { appleTokenClient: null };
  return {
    appleTokenClient: createAppleTokenClient({
      apiUrl: 'https://appleid.apple.com',
      bundleId: environment.APP_BUNDLE_ID,
      teamId: variables.APPLE_SIGN_IN_TEAM_ID,
      keyId: variables.APPLE_SIGN_IN_KEY_ID,
      privateKey: createPrivateKey(readFileSync(variables.APPLE_SIGN_IN_PRIVATE_KEY_FILE)),
      timeoutMs: APPLE_TIMEOUT_MS,
    }),
  };
}
