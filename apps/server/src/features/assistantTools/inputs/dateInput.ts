import {
  addDays,
  type DateRange,
  type LocalDate,
  localTimeSchema,
} from '@workout-meal-log/domain/dates';
import { z } from 'zod';

import {
  DAY_FORMATS,
  isDay,
  isWeekday,
  resolveDay,
  resolveLastDay,
  ToolInputError,
} from '../../logTools';

export const dateSchema = z.string().refine(isDay, `Expected ${DAY_FORMATS}`);

export const loggedDateSchema = dateSchema.describe(
  'YYYY-MM-DD, "today", "yesterday" or a weekday name (the latest such day), in the user’s time zone',
);

export const plannedDateSchema = dateSchema.describe(
  'YYYY-MM-DD, "today", "tomorrow" or a weekday name (the next such day), in the user’s time zone',
);

export const timeSchema = z
  .string()
  .overwrite((time) => time.replace(/^\d:/, '0$&'))
  .refine((time) => localTimeSchema.safeParse(time).success, 'Expected HH:mm, such as "07:30"')
  .describe('Local 24-hour time, HH:mm');

export const pastRangeShape = {
  firstDate: loggedDateSchema.optional(),
  lastDate: dateSchema.optional().describe('Inclusive, in the format of firstDate. Default: today'),
};

export function requireOrderedRange(range: DateRange): DateRange {
  if (range.firstDate <= range.lastDate) return range;
  throw new ToolInputError(
    `firstDate (${range.firstDate}) must not be after lastDate (${range.lastDate})`,
  );
}

/** Without a `firstDate`, the range has `defaultDayCount` days. */
export function resolvePastRange(
  input: Partial<DateRange>,
  today: LocalDate,
  defaultDayCount = 1,
): DateRange {
  if (input.firstDate && isWeekday(input.firstDate)) {
    const firstDate = resolveDay(input.firstDate, today, 'past');
    const lastDate = resolveLastDay(input.lastDate ?? today, firstDate, today);
    return requireOrderedRange({ firstDate, lastDate });
  }
  const lastDate = resolveDay(input.lastDate ?? today, today, 'past');
  const defaultFirstDate = addDays(lastDate, 1 - defaultDayCount);
  const firstDate = input.firstDate ? resolveDay(input.firstDate, today, 'past') : defaultFirstDate;
  return requireOrderedRange({ firstDate, lastDate });
}

export function requireComingDate(date: LocalDate, today: LocalDate): LocalDate {
  if (date >= today) return date;
  throw new ToolInputError(
    `date must not be before today (${today}), received ${date}. Use log_workout for a workout that is done.`,
  );
}
