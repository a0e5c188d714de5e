import { addDays, countMinutesBetween, type LocalDate, type LocalTime, toInstant } from '../dates';
import { deriveSleepNightId, type SleepNight } from './sleepNight';

export interface SleepTimes {
  wakeDate: LocalDate;
  bedtime: LocalTime;
  wakeTime: LocalTime;
}

/** The duration is the time between two instants, so it is right on the night of a clock change. */
export function createManualNight(
  { wakeDate, bedtime, wakeTime }: SleepTimes,
  timeZone: string,
): SleepNight {
  const bedDate = bedtime > wakeTime ? addDays(wakeDate, -1) : wakeDate;
  const start = toInstant({ date: bedDate, time: bedtime }, timeZone);
  const end = toInstant({ date: wakeDate, time: wakeTime }, timeZone);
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
