import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays, countMinutesBetween, type LocalDate } from '@workout-meal-log/domain/dates';
import { deriveSleepNightId } from '@workout-meal-log/domain/sleep';

import type { DemoBatch, DemoContext } from './DemoContext';

function buildNight({ getInstantNear, getRandomInteger }: DemoContext, date: LocalDate): DemoBatch {
  const start = getInstantNear(addDays(date, -1), '22:55', 55);
  const end = getInstantNear(date, '06:35', 20);
  const awakeMin = getRandomInteger(10, 35);
  const asleepMin = countMinutesBetween(start, end) - awakeMin;
  const deepMin = Math.round((asleepMin * getRandomInteger(14, 22)) / 100);
  const remMin = Math.round((asleepMin * getRandomInteger(19, 26)) / 100);
  const draft = draftCreate('sleepNight', {
    id: deriveSleepNightId(date, 'health'),
    date,
    start,
    end,
    deepMin,
    lightMin: asleepMin - deepMin - remMin,
    remMin,
    unstagedMin: 0,
    awakeMin,
    source: 'health',
    sourceName: 'Apple Watch',
  });
  return { createdAt: end, actor: 'health', drafts: [draft] };
}

export function buildSleepHistory(context: DemoContext): DemoBatch[] {
  return context.dates.map((date) => buildNight(context, date));
}
