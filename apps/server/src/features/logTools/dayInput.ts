// A model repeats the user's word for a day, and the date is computed here.
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getWeekRange,
  type LocalDate,
  localDateSchema,
} from '@workout-meal-log/domain/dates';
import { WEEKDAYS } from '@workout-meal-log/domain/planner';
import { z } from 'zod';

import { ToolInputError } from './logTool';

export const DAY_FORMATS = 'today, yesterday, tomorrow, a weekday name or YYYY-MM-DD';

const DAY_OFFSETS = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

export const daySchema = z.string().nullable().default(null);

export function isWeekday(day: string): boolean {
  return WEEKDAYS.some((weekday) => weekday === day.trim().toLowerCase());
}

/** Whether `resolveDay` accepts `day`. */
export function isDay(day: string): boolean {
  const word = day.trim().toLowerCase();
  const isNamed = [...DAY_OFFSETS.keys(), ...WEEKDAYS].includes(word);
  return isNamed || localDateSchema.safeParse(word).success;
}

/** A weekday is its nearest occurrence in `direction`, counting `today`. */
export function resolveDay(day: string, today: LocalDate, direction: 'past' | 'future'): LocalDate {
  const word = day.trim().toLowerCase();
  const dayOffset = DAY_OFFSETS.get(word);
  if (dayOffset !== undefined) return addDays(today, dayOffset);

  const weekdayIndex = WEEKDAYS.findIndex((weekday) => weekday === word);
  if (weekdayIndex !== -1) {
    const sign = direction === 'future' ? 1 : -1;
    const dayCount =
      (sign * (weekdayIndex - getWeekdayIndex(today)) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return addDays(today, sign * dayCount);
  }

  if (localDateSchema.safeParse(word).success) return word;
  throw new ToolInputError(`A day must be ${DAY_FORMATS}`);
}

/** The date of something that has happened: `today` unless `day` names an earlier one. */
export function resolveLoggedDay(day: string | null, today: LocalDate): LocalDate {
  const date = resolveDay(day ?? 'today', today, 'past');
  if (date > today)
    throw new ToolInputError(`A logged day must not be after ${today}, received ${date}`);
  return date;
}

/** The end of a range. A weekday counts from `firstDate`, so "monday" to "sunday" is one week. */
export function resolveLastDay(day: string, firstDate: LocalDate, today: LocalDate): LocalDate {
  return resolveDay(day, isWeekday(day) ? firstDate : today, 'future');
}

/** Where a planned workout moves. A weekday is in the week of `plannedDate`, unless it has passed. */
export function resolveMovedDay(day: string, plannedDate: LocalDate, today: LocalDate): LocalDate {
  const weekStartDate = getWeekRange(plannedDate).firstDate;
  return resolveDay(day, isWeekday(day) && weekStartDate > today ? weekStartDate : today, 'future');
}
