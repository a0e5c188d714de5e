import { buildProfile } from '@workout-meal-log/test/builders/profile';
import { expect, test } from 'vitest';

import { computeWeightTrend } from '../body';
import { addDays } from '../dates';
import { type AdjustmentInputs, computeWeeklyAdjustment } from './weeklyAdjustment';

const MONDAY = '2026-06-08';

/** Builds weigh-ins on a straight line that reaches `weightKg` on `MONDAY`. */
function buildTrend({ rateKgPerWeek = -0.4, weightKg = 80, dayOffsets = [-14, -10, -5, -1] } = {}) {
  return computeWeightTrend(
    dayOffsets.map((offset) => ({
      date: addDays(MONDAY, offset),
      weightKg: weightKg + (rateKgPerWeek * offset) / 7,
    })),
  );
}

/** The profile's pace is a loss of 0.5 kg a week. */
function buildInputs(overrides: Partial<AdjustmentInputs> = {}): AdjustmentInputs {
  return {
    monday: MONDAY,
    profile: buildProfile(),
    trend: buildTrend(),
    previousKcal: 2200,
    baseTarget: null,
    ...overrides,
  };
}

test.each([
  { rateKgPerWeek: -0.4, expectedKcal: 2090 },
  { rateKgPerWeek: -0.5, expectedKcal: 2200 },
  { rateKgPerWeek: -0.6, expectedKcal: 2310 },
])(
  'corrects 2200 kcal to $expectedKcal at $rateKgPerWeek kg a week',
  ({ rateKgPerWeek, expectedKcal }) => {
    const target = computeWeeklyAdjustment(buildInputs({ trend: buildTrend({ rateKgPerWeek }) }));

    expect(target?.kcal).toBe(expectedKcal);
  },
);

test.each([
  { rateKgPerWeek: -0.2, expectedKcal: 2050 },
  { rateKgPerWeek: -1, expectedKcal: 2350 },
])('moves by at most 150 kcal at $rateKgPerWeek kg a week', ({ rateKgPerWeek, expectedKcal }) => {
  const target = computeWeeklyAdjustment(buildInputs({ trend: buildTrend({ rateKgPerWeek }) }));

  expect(target).toMatchObject({ kcal: expectedKcal, adjustment: { limit: 'weeklyChange' } });
});

test('raises the target when a gain is too slow', () => {
  const inputs = buildInputs({
    profile: buildProfile({ goal: 'gain' }),
    trend: buildTrend({ rateKgPerWeek: 0.4 }),
  });

  expect(computeWeeklyAdjustment(inputs)?.kcal).toBe(2310);
});

test.each([
  { cause: 'three dates', dayOffsets: [-14, -7, -1] },
  { cause: 'four weigh-ins on three dates', dayOffsets: [-14, -7, -1, -1] },
  { cause: 'dates that span six days', dayOffsets: [-7, -5, -3, -1] },
  { cause: 'a fourth date 15 days before', dayOffsets: [-15, -10, -5, -1] },
  { cause: 'a fourth date on the Monday itself', dayOffsets: [-10, -5, -1, 0] },
])('makes no adjustment from $cause', ({ dayOffsets }) => {
  expect(computeWeeklyAdjustment(buildInputs({ trend: buildTrend({ dayOffsets }) }))).toBeNull();
});

test.each([
  { sex: 'male', floorKcal: 1500 },
  { sex: 'female', floorKcal: 1200 },
] as const)('stops at the $sex floor of $floorKcal kcal', ({ sex, floorKcal }) => {
  const inputs = buildInputs({ profile: buildProfile({ sex }), previousKcal: floorKcal + 50 });

  expect(computeWeeklyAdjustment(inputs)).toMatchObject({
    kcal: floorKcal,
    adjustment: { limit: 'floor' },
  });
});

test('stops 750 kcal below the formula value of 2208 kcal', () => {
  const inputs = buildInputs({
    profile: buildProfile({ sex: 'female', activity: 'active' }),
    trend: buildTrend({ rateKgPerWeek: 0 }),
    previousKcal: 1500,
  });

  expect(computeWeeklyAdjustment(inputs)).toMatchObject({
    kcal: 1458,
    adjustment: { limit: 'formulaRange' },
  });
});

test('moves a manual target far above the formula value by the usual step', () => {
  expect(computeWeeklyAdjustment(buildInputs({ previousKcal: 3500 }))?.kcal).toBe(3390);
});

test('raises a deficit to maintenance under the age of 18', () => {
  const inputs = buildInputs({
    profile: buildProfile({ birthYear: 2010 }),
    trend: buildTrend({ rateKgPerWeek: 0 }),
  });

  expect(computeWeeklyAdjustment(inputs)).toMatchObject({
    kcal: 2544,
    adjustment: { paceKgPerWeek: 0, limit: 'underage' },
  });
});

test('raises a deficit to maintenance below a BMI of 18.5', () => {
  const inputs = buildInputs({
    trend: buildTrend({ rateKgPerWeek: 0, weightKg: 58 }),
    previousKcal: 1600,
  });

  expect(computeWeeklyAdjustment(inputs)).toMatchObject({
    kcal: 2124,
    adjustment: { paceKgPerWeek: 0, limit: 'underweight' },
  });
});

test('raises a deficit under the age of 18 without any weigh-in', () => {
  const inputs = buildInputs({ profile: buildProfile({ birthYear: 2010 }), trend: [] });

  expect(computeWeeklyAdjustment(inputs)).toMatchObject({
    kcal: 2544,
    adjustment: { observedKgPerWeek: null, limit: 'underage' },
  });
});

test.each([-1, -20])(
  'raises a deficit below a BMI of 18.5 from one weigh-in on day %i',
  (dayOffset) => {
    const inputs = buildInputs({
      trend: buildTrend({ rateKgPerWeek: 0, weightKg: 58, dayOffsets: [dayOffset] }),
      previousKcal: 1600,
    });

    expect(computeWeeklyAdjustment(inputs)).toMatchObject({
      kcal: 2124,
      adjustment: { observedKgPerWeek: null, limit: 'underweight' },
    });
  },
);

test('makes no adjustment without weigh-ins when a restricted target is at maintenance', () => {
  const inputs = buildInputs({
    profile: buildProfile({ birthYear: 2010 }),
    trend: [],
    previousKcal: 2544,
  });

  expect(computeWeeklyAdjustment(inputs)).toBeNull();
});
