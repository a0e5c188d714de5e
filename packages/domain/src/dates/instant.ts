import { DateTime, FixedOffsetZone, Info, type Zone } from 'luxon';
import { z } from 'zod';

import { addDays, type LocalDate, MIN_DATE } from './localDate';
import { MS_PER_MINUTE } from './timeUnits';

/** A point in time in the format of `Date.toISOString`. String order is time order. */
export type Instant = string;

/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .refine((instant) => instant >= MIN_DATE, `instant must not be before ${MIN_DATE}`);

export const localTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** Devices know different zone names, so the name in a synced profile may be unknown on this one. */
function getZoneOrUtc(timeZone: string): Zone {
  const zone = Info.normalizeZone(timeZone);
  return zone.isValid ? zone : FixedOffsetZone.utcInstance;
}

/** Drops the seconds that some offsets had before standard time. */
export function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  return Math.floor(getZoneOrUtc(timeZone).offset(epochMs)) * MS_PER_MINUTE;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const zone = getZoneOrUtc(timeZone);
  // The fixed locale keeps the digits Latin on every device.
  const dateTime = DateTime.fromMillis(Date.parse(instant), { zone, locale: 'en-US' });
  return { date: dateTime.toFormat('yyyy-MM-dd'), time: dateTime.toFormat('HH:mm') };
}

export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  const zone = getZoneOrUtc(timeZone);
  return DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate().toISOString();
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE);
}

/** Returns the instant with the same local time on `date`, or `instant` itself if it is on `date`. */
export function moveToDate(instant: Instant, date: LocalDate, timeZone: string): Instant {
  const dateTime = toLocalDateTime(instant, timeZone);
  return dateTime.date === date ? instant : toInstant({ date, time: dateTime.time }, timeZone);
}

/**
 * Returns the instant with the same local time `dayCount` days later. Use it to move a stored
 * entry: after travel, the date of its instant in `timeZone` may differ from its stored date.
 */
export function moveByDays(instant: Instant, dayCount: number, timeZone: string): Instant {
  const { date } = toLocalDateTime(instant, timeZone);
  return moveToDate(instant, addDays(date, dayCount), timeZone);
}
