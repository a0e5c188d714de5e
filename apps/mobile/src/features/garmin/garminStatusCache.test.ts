import { buildLinkedStatus, UNLINKED_STATUS } from '@workout-meal-log/test/builders/garminStatus';
import { createTestServices } from '@workout-meal-log/test/support/testServices';
import { expect, test } from 'vitest';

import { isGarminLinked, writeCachedStatus } from './garminStatusCache';

test.for([
  { name: 'no link', status: UNLINKED_STATUS, expected: false },
  { name: 'a working link', status: buildLinkedStatus(), expected: true },
  {
    name: 'a rate-limited link',
    status: buildLinkedStatus({ error: 'rateLimited' }),
    expected: true,
  },
  {
    name: 'an expired link',
    status: buildLinkedStatus({ error: 'authorizationExpired' }),
    expected: false,
  },
  {
    name: 'unshared activities',
    status: buildLinkedStatus({ missingPermissions: ['ACTIVITY_EXPORT'] }),
    expected: false,
  },
])('isGarminLinked is $expected with $name', ({ status, expected }) => {
  const { keyValueStore } = createTestServices();

  writeCachedStatus(keyValueStore, 'user', status);

  expect(isGarminLinked(keyValueStore, 'user')).toBe(expected);
});
