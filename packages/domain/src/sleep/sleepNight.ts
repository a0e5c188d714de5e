import { z } from 'zod';

import { instantSchema, type LocalDate, localDateSchema } from '../dates';
import { deriveId, idSchema, nameSchema } from '../fields';

const MAX_STAGE_MIN = 1440;

export const SLEEP_SOURCES = ['manual', 'health', 'import'] as const;

const stageMinutesSchema = z.int().min(0).max(MAX_STAGE_MIN);

export const sleepNightSchema = z.object({
  id: idSchema,
  /** The wake date. */
  date: localDateSchema,
  start: instantSchema,
  end: instantSchema,
  deepMin: stageMinutesSchema,
  lightMin: stageMinutesSchema,
  remMin: stageMinutesSchema,
  /** Time asleep for which the source names no stage. */
  unstagedMin: stageMinutesSchema,
  awakeMin: stageMinutesSchema,
  source: z.enum(SLEEP_SOURCES),
  /** The recording device or app; `null` for a manual entry. */
  sourceName: nameSchema.nullable(),
});

export type SleepNight = z.infer<typeof sleepNightSchema>;

export function deriveSleepNightId(date: LocalDate, source: SleepNight['source']): string {
  return deriveId('sleepNight', date, source);
}

export function computeAsleepMin(night: SleepNight): number {
  return night.deepMin + night.lightMin + night.remMin + night.unstagedMin;
}

export function hasSleepStages(night: SleepNight): boolean {
  return night.deepMin + night.lightMin + night.remMin > 0;
}
