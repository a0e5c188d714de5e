import { randomUUID } from 'node:crypto';

import type { BodyMetric } from '@workout-meal-log/domain/body';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';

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

/** Drafts one weigh-in for each entry of `weightsKgByDate`. */
export function draftWeighIns(weightsKgByDate: Record<LocalDate, number>): ChangeDraft[] {
  return Object.entries(weightsKgByDate).map(([date, weightKg]) =>
    draftCreate('bodyMetric', buildBodyMetric({ date, weightKg })),
  );
}
