import { grantTier } from '@workout-meal-log/test/support/entitlementsClient';
import { test } from '@workout-meal-log/test/support/serverTest';
import { expect } from 'vitest';

import { requireTier } from './requireTier';

test.for([
  ['connect', 'connect'],
  ['coach', 'connect'],
  ['coach', 'coach'],
] as const)(
  'accepts the %s tier where %s is required',
  async ([tier, requiredTier], { server, user }) => {
    await grantTier(user, tier);

    await expect(
      requireTier(server.services, user.session.userId, requiredTier),
    ).resolves.toBeUndefined();
  },
);

test.for([
  ['free', 'connect'],
  ['connect', 'coach'],
] as const)(
  'refuses the %s tier where %s is required',
  async ([tier, requiredTier], { server, user }) => {
    await grantTier(user, tier);

    const check = requireTier(server.services, user.session.userId, requiredTier);

    await expect(check).rejects.toMatchObject({ code: 'subscriptionRequired' });
  },
);
