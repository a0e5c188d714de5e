import { uniq } from 'es-toolkit';

import { countDaysBetween } from '../dates';
import { MIN_RATE_SPAN_DAYS, type WeighIn } from './weightTrend';

export const MIN_RATE_DATE_COUNT = 4;

export interface WeighInCoverage {
  /** The number of distinct dates with a weigh-in. */
  dateCount: number;
  /** The number of days from the first weigh-in to the last. */
  spanDays: number;
  /** Whether a rate can be told from daily noise. */
  isSufficient: boolean;
}

/** `weighIns` must be in time order. */
export function measureCoverage(weighIns: WeighIn[]): WeighInCoverage {
  const dates = uniq(weighIns.map(({ date }) => date));
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  const spanDays = firstDate && lastDate ? countDaysBetween(firstDate, lastDate) : 0;
  const isSufficient = dates.length >= MIN_RATE_DATE_COUNT && spanDays >= MIN_RATE_SPAN_DAYS;
  return { dateCount: dates.length, spanDays, isSufficient };
}
