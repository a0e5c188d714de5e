import { expect, test } from 'vitest';

import { projectTrend, summarizeTrend } from './trendProjection';

const TREND = [
  { date: '2026-05-20', weightKg: 81, trendKg: 81.5 },
  { date: '2026-05-27', weightKg: 80, trendKg: 81 },
  { date: '2026-06-03', weightKg: 80, trendKg: 80.5 },
  { date: '2026-06-10', weightKg: 79, trendKg: 80 },
];

test('continues the trend at its fitted rate', () => {
  const projection = projectTrend(summarizeTrend(TREND, '2026-06-10'), '2026-06-24');

  expect(projection.at(-1)?.weightKg).toBeCloseTo(79);
});

test('projects nothing from three weigh-ins', () => {
  expect(projectTrend(summarizeTrend(TREND.slice(1), '2026-06-10'), '2026-06-24')).toEqual([]);
});

test('projects nothing from weigh-ins that are older than 28 days', () => {
  expect(projectTrend(summarizeTrend(TREND, '2026-08-01'), '2026-08-15')).toEqual([]);
});
