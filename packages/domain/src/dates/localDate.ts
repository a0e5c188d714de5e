import { z } from 'zod';

import { DAYS_PER_WEEK, MS_PER_DAY } from './timeUnits';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const MIN_DATE = '1900-01-01';

export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE, `date must not be before ${MIN_DATE}`);

/** Counts days since 1970-01-01. The arithmetic is in UTC, where every day has 24 hours. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the Monday to Sunday that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const firstDate = addDays(date, -getWeekdayIndex(date));
  return { firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1) };
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
