import { buildProfile } from '@workout-meal-log/test/builders/profile';
import { expect, test } from 'vitest';

import { profileSchema } from './profile';

test('accepts a time zone that this device does not know', () => {
  const profile = buildProfile({ timeZone: 'Europe/Unknown' });

  expect(profileSchema.safeParse(profile).success).toBe(true);
});

test('rejects text that is not a time zone name', () => {
  const profile = buildProfile({ timeZone: 'Berlin time' });

  expect(profileSchema.safeParse(profile).success).toBe(false);
});
