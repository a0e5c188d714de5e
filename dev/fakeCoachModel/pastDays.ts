import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import { WEEKDAYS } from '@workout-meal-log/domain/planner';
import { resolveDay } from '@workout-meal-log/server/src/features/logTools';

import { findMatch } from './keywords';

export const PAST_DAY_PATTERN = new RegExp(
  `\\b(today|yesterday|last night|this (?:morning|afternoon|evening)|\\d days ago|(?:last )?(?:${WEEKDAYS.join('|')}))(?: (?:morning|afternoon|evening|night))?\\b`,
);

export const PERIOD_PATTERN = /\b((?:this|last|next) week|(?:this|last) month)\b/;

/** Returns a day that the tools accept. */
export function findPastDay(text: string, today: LocalDate): string {
  const phrase = findMatch(text, PAST_DAY_PATTERN) ?? 'today';
  const [firstWord, secondWord = ''] = phrase.split(' ');
  if (firstWord === 'this') return 'today';
  if (phrase === 'last night') return 'yesterday';
  if (firstWord === 'last') return resolveDay(secondWord, addDays(today, -1), 'past');
  return phrase.endsWith('ago') ? addDays(today, -Number(firstWord)) : phrase;
}

function getMonthRangeUpTo(lastDate: LocalDate): DateRange {
  return { firstDate: lastDate.replace(/\d\d$/, '01'), lastDate };
}

export function findPeriod(text: string, today: LocalDate): DateRange | undefined {
  const thisMonth = getMonthRangeUpTo(today);
  const rangesByPhrase: Record<string, DateRange> = {
    'this week': getWeekRange(today),
    'last week': getWeekRange(addDays(today, -DAYS_PER_WEEK)),
    'next week': getWeekRange(addDays(today, DAYS_PER_WEEK)),
    'this month': thisMonth,
    'last month': getMonthRangeUpTo(addDays(thisMonth.firstDate, -1)),
  };
  return rangesByPhrase[findMatch(text, PERIOD_PATTERN) ?? ''];
}
