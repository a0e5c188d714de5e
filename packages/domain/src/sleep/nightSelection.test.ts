import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { expect, test } from 'vitest';

import { selectOneNightPerDate } from './nightSelection';

test('prefers a manual night to a longer one with stages', () => {
  const manualNight = buildSleepNight({ unstagedMin: 360 });
  const stagedNight = buildSleepNight({ source: 'health', lightMin: 480, unstagedMin: 0 });

  expect(selectOneNightPerDate([stagedNight, manualNight])).toEqual([manualNight]);
});

test('prefers a night with stages to a longer one without', () => {
  const stagedNight = buildSleepNight({ source: 'health', lightMin: 360, unstagedMin: 0 });
  const unstagedNight = buildSleepNight({ source: 'import', unstagedMin: 480 });

  expect(selectOneNightPerDate([unstagedNight, stagedNight])).toEqual([stagedNight]);
});

test('prefers the longer of two nights without stages', () => {
  const shortNight = buildSleepNight({ source: 'health', unstagedMin: 360 });
  const longNight = buildSleepNight({ source: 'import', unstagedMin: 480 });

  expect(selectOneNightPerDate([shortNight, longNight])).toEqual([longNight]);
});

test('returns the nights of different dates in date order', () => {
  const nights = ['2026-06-10', '2026-06-08'].map((date) => buildSleepNight({ date }));

  expect(selectOneNightPerDate(nights)).toMatchObject([
    { date: '2026-06-08' },
    { date: '2026-06-10' },
  ]);
});
