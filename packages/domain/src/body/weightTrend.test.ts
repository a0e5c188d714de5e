import { expect, test } from 'vitest';

import { computeTrendRateKgPerWeek, computeWeightTrend } from './weightTrend';

function buildTrendPoint(date: string, trendKg: number) {
  return { date, trendKg, weightKg: trendKg };
}

test('moves the trend a tenth of the way to each weigh-in', () => {
  const trend = computeWeightTrend([
    { date: '2026-06-01', weightKg: 80 },
    { date: '2026-06-02', weightKg: 82 },
    { date: '2026-06-03', weightKg: 80 },
  ]);

  expect(trend.map((point) => point.trendKg)).toEqual([80, 80.2, 80.18]);
});

test('seeds the trend again after more than 28 days without a weigh-in', () => {
  const trend = computeWeightTrend([
    { date: '2026-06-01', weightKg: 90 },
    { date: '2026-06-30', weightKg: 80 },
  ]);

  expect(trend.at(-1)?.trendKg).toBe(80);
});

test('computes the weekly rate from the last 28 days only', () => {
  const trend = [
    buildTrendPoint('2026-05-01', 90),
    buildTrendPoint('2026-06-01', 81),
    buildTrendPoint('2026-06-15', 80),
  ];

  expect(computeTrendRateKgPerWeek(trend)).toBeCloseTo(-0.5);
});

test('gives no weekly rate for less than a week of weigh-ins', () => {
  const trend = [buildTrendPoint('2026-06-01', 81), buildTrendPoint('2026-06-07', 80)];

  expect(computeTrendRateKgPerWeek(trend)).toBeNull();
});
