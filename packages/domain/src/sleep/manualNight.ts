import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  type LocalDate,
  type LocalTime,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDateTime,
} from '../dates';
import { computeAsleepMin, deriveSleepNightId, type SleepNight } from './sleepNight';

export const MAX_NIGHT_HOURS = 20;

export interface SleepTimes {
  wakeDate: LocalDate;
  bedtime: LocalTime;
  wakeTime: LocalTime;
}

/** After travel, `initialNight` may end on another date in `timeZone` than its stored wake date. */
function resolveEndDate(
  wakeDate: LocalDate,
  timeZone: string,
  initialNight: SleepNight | null,
): LocalDate {
  if (!initialNight) return wakeDate;
  const initialEndDate = toLocalDateTime(initialNight.end, timeZone).date;
  return addDays(initialEndDate, countDaysBetween(initialNight.date, wakeDate));
}

/**
 * The duration is the time between two instants, so it is right on the night of a clock change.
 * `initialNight` is the night being edited, or `null` for a new one.
 */
export function createManualNight(
  { wakeDate, bedtime, wakeTime }: SleepTimes,
  timeZone: string,
  initialNight: SleepNight | null,
): SleepNight {
  const endDate = resolveEndDate(wakeDate, timeZone, initialNight);
  const bedDate = bedtime > wakeTime ? addDays(endDate, -1) : endDate;
  const start = toInstant({ date: bedDate, time: bedtime }, timeZone);
  const end = toInstant({ date: endDate, time: wakeTime }, timeZone);
  return {
    id: deriveSleepNightId(wakeDate, 'manual'),
    date: wakeDate,
    start,
    end,
    deepMin: 0,
    lightMin: 0,
    remMin: 0,
    unstagedMin: countMinutesBetween(start, end),
    awakeMin: 0,
    source: 'manual',
    sourceName: null,
  };
}

export function isPlausibleNight(night: SleepNight): boolean {
  const asleepMin = computeAsleepMin(night);
  return asleepMin > 0 && asleepMin <= MAX_NIGHT_HOURS * MINUTES_PER_HOUR;
}
