import { MS_PER_DAY } from '../../dates';
import type { Answer } from '../questions';
import { findMonth } from './months';
import { normalizeLabel } from './text';

export type DateOrder = Answer<'dateOrder'>;

const YEAR_RANGE = { min: 1901, max: 2099 };
const MONTHS_PER_YEAR = 12;
/** A two-digit year from this one on is in the 20th century. */
const CENTURY_PIVOT_YEAR = 70;

const YEAR_LAST_DATE = /^\D*(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2}/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})t?$/;
const EAST_ASIAN_MONTH = /(\d{1,2}) ?[月월]/;

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
}

function createEpochDay(yearDigits: string, month: number, day: number): number | null {
  const year = expandYear(yearDigits);
  if (year < YEAR_RANGE.min || year > YEAR_RANGE.max) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const hasOverflowed = date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day;
  return hasOverflowed ? null : date.getTime() / MS_PER_DAY;
}

function parseDayAndYear(text: string, month: number): number | null {
  const [first, second, ...others] = text.match(/\d+/g) ?? [];
  if (first === undefined || second === undefined || others.length > 0) return null;
  return first.length === 4
    ? createEpochDay(first, month, Number(second))
    : createEpochDay(second, month, Number(first));
}

function parseNumericDate(text: string, getOrder: () => DateOrder): number | null {
  const numbers = COMPACT_DATE.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  if (numbers.length !== 3) return null;
  const [first = '', second = '', third = ''] = numbers;
  if (first.length === 4) return createEpochDay(first, Number(second), Number(third));

  const readings = {
    dayFirst: createEpochDay(third, Number(second), Number(first)),
    monthFirst: createEpochDay(third, Number(first), Number(second)),
  };
  return readings.dayFirst === readings.monthFirst ? readings.dayFirst : readings[getOrder()];
}

/**
 * Returns the days since 1970-01-01 of a lowercase date without a time. `getOrder` is called only
 * when the day and the month are numbers that precede the year.
 */
export function parseDate(text: string, getOrder: () => DateOrder): number | null {
  const eastAsianMonth = EAST_ASIAN_MONTH.exec(text);
  if (eastAsianMonth) {
    return parseDayAndYear(text.replace(EAST_ASIAN_MONTH, ' '), Number(eastAsianMonth[1]));
  }
  // The last match is the month: a weekday comes first, and "mar." is Tuesday in French.
  const month = (text.match(/[^\d\s,./-]{3,}/g) ?? [])
    .map((word) => findMonth(normalizeLabel(word)))
    .findLast((candidate) => candidate !== undefined);
  return month === undefined ? parseNumericDate(text, getOrder) : parseDayAndYear(text, month);
}

/** Returns the only order in which `text` can be a date, or `null`. */
export function inferDateOrder(text: string): DateOrder | null {
  const match = YEAR_LAST_DATE.exec(text);
  if (!match) return null;
  const isFirstDay = Number(match[1]) > MONTHS_PER_YEAR;
  const isSecondDay = Number(match[2]) > MONTHS_PER_YEAR;
  if (isFirstDay === isSecondDay) return null;
  return isFirstDay ? 'dayFirst' : 'monthFirst';
}
