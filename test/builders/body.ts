import { randomUUID } from 'node:crypto';

import type { BodyMetric } from '@workout-meal-log/domain/body';

export function buildBodyMetric(overrides: Partial<BodyMetric> = {}): BodyMetric {
  const { date = '2026-06-10' } = overrides;
  return {
    id: randomUUID(),
    date,
    measuredAt: `${date}T05:30:00.000Z`,
    weightKg: 80,
    waistCm: null,
    bodyFatPct: null,
    source: 'app',
    ...overrides,
  };
}
