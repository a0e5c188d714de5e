import {
  countDaysBetween,
  type Instant,
  type LocalDate,
  type LocalTime,
  moveByDays,
  toInstant,
} from '@workout-meal-log/domain/dates';

import { resolveLoggedDay, type UserLog } from '../../../logTools';

interface EntryTime {
  date: LocalDate;
  instant: Instant;
}

/** A new day keeps the time of day, and a new time keeps the day. */
export function moveEntry(
  entry: EntryTime,
  { date: day, time }: { date?: string; time?: LocalTime },
  { today, timeZone }: UserLog,
): EntryTime {
  const date = day ? resolveLoggedDay(day, today) : entry.date;
  const instant = time
    ? toInstant({ date, time }, timeZone)
    : moveByDays(entry.instant, countDaysBetween(entry.date, date), timeZone);
  return { date, instant };
}
