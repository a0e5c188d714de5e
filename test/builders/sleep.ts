import { addDays } from '@workout-meal-log/domain/dates';
import { deriveSleepNightId, type SleepNight } from '@workout-meal-log/domain/sleep';

export function buildSleepNight(overrides: Partial<SleepNight> = {}): SleepNight {
  const { date = '2026-06-10', source = 'manual' } = overrides;
  return {
    id: deriveSleepNightId(date, source),
    date,
    start: `${addDays(date, -1)}T21:00:00.000Z`,
    end: `${date}T05:00:00.000Z`,
    deepMin: 0,
    lightMin: 0,
    remMin: 0,
    unstagedMin: 480,
    awakeMin: 0,
    source,
    sourceName: null,
    ...overrides,
  };
}
