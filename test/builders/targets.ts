import { type DailyTarget, deriveDailyTargetId } from '@workout-meal-log/domain/targets';

export function buildDailyTarget(overrides: Partial<DailyTarget> = {}): DailyTarget {
  const { date = '2026-01-01', reason = 'formula' } = overrides;
  return {
    id: deriveDailyTargetId(date, reason),
    date,
    setAt: `${date}T08:00:00.000Z`,
    reason,
    adjustment: null,
    kcal: 2200,
    proteinG: 144,
    carbsG: 242,
    fatG: 73,
    ...overrides,
  };
}
