import { type ChangeDraft, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { localDateSchema, localTimeSchema, toLocalDateTime } from '@workout-meal-log/domain/dates';
import {
  createManualNight,
  isPlausibleNight,
  MAX_NIGHT_HOURS,
  type SleepNight,
  type SleepTimes,
} from '@workout-meal-log/domain/sleep';
import { z } from 'zod';

import { readRow } from '../../database/rows';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

type ClockTimes = Omit<SleepTimes, 'wakeDate'>;

const DEFAULT_CLOCK_TIMES: ClockTimes = { bedtime: '23:00', wakeTime: '07:00' };

export function getClockTimes(night: SleepNight | null, timeZone: string): ClockTimes {
  if (!night) return DEFAULT_CLOCK_TIMES;
  return {
    bedtime: toLocalDateTime(night.start, timeZone).time,
    wakeTime: toLocalDateTime(night.end, timeZone).time,
  };
}

export function createSleepSchema(
  initialNight: SleepNight | null,
  timeZone: string,
): z.ZodType<SleepTimes, SleepTimes> {
  function hasPlausibleDuration(times: SleepTimes): boolean {
    return isPlausibleNight(createManualNight(times, timeZone, initialNight));
  }
  return z
    .object({ wakeDate: localDateSchema, bedtime: localTimeSchema, wakeTime: localTimeSchema })
    .refine(hasPlausibleDuration, {
      path: ['wakeTime'],
      error: `Choose a wake time within ${MAX_NIGHT_HOURS} hours after your bedtime`,
    });
}

/**
 * Saves `night` over the manual night of its date, if there is one. The id is derived from the
 * date, so moving `initialNight` to another date also deletes its old row.
 */
export function draftManualNight(
  database: SqliteDatabase,
  initialNight: SleepNight | null,
  night: SleepNight,
): ChangeDraft[] {
  const saveDraft = draftSave('sleepNight', readRow(database, 'sleepNight', night.id), night);
  const isMoved = initialNight !== null && initialNight.date !== night.date;
  return isMoved ? [saveDraft, draftDelete('sleepNight', initialNight)] : [saveDraft];
}
