// Each function reads one value from a request that has passed through `normalizeRequest`.
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import {
  SESSION_DURATION_RANGE_MIN,
  type Weekday,
  WEEKDAYS,
} from '@workout-meal-log/domain/planner';
import { clamp } from 'es-toolkit';

const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];
const NUMBER_WORD_PATTERN = new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g');
const DAY_PATTERN = new RegExp(`\\b(today|tomorrow|yesterday|${WEEKDAYS.join('|')})`, 'g');
const POLITE_PREFIX_PATTERN = /^((can|could|would) you )?(please )?/;

/** The first key whose pattern matches wins. */
export type KeywordTable = Record<string, RegExp>;

export const SESSION_TYPE_KEYWORDS: KeywordTable = {
  ride: /\b(rides?|rode|bikes?|biked|biking|cycl\w+|spin)\b/,
  run: /\b(runs?|running|ran|jog\w*|\d+k|marathon|cardio|intervals)\b/,
  yoga: /\b(yoga|stretch\w*|mobility|something (easy|gentle))\b/,
  strength:
    /\b(strength|lift\w*|gym|weights|(upper|lower|full)[- ]body|(?<!chicken |turkey )legs?|push|pull|core|abs|arms?|chest)\b/,
};

export function normalizeRequest(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word)))
    .replace(/\btwice\b/g, '2 times')
    .replace(/\ba couple of\b/g, '2')
    .trim()
    .replace(POLITE_PREFIX_PATTERN, '')
    .replace(/^(what|how) about\b/, 'i want')
    .replace(/\btonight\b/g, 'today');
}

export function findKeyword(text: string, table: KeywordTable): string | null {
  return Object.entries(table).find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns the first capture group. */
export function findMatch(text: string, pattern: RegExp): string | null {
  return pattern.exec(text)?.[1]?.trim() ?? null;
}

export function listDays(text: string): string[] {
  return text.replace('last night', 'yesterday').match(DAY_PATTERN) ?? [];
}

export function listWeekdays(text: string): Weekday[] {
  const expandedText = text.replace('weekend', 'saturday sunday');
  return WEEKDAYS.filter((weekday) =>
    new RegExp(`\\b(${weekday}|${weekday.slice(0, 3)}r?s?\\b)`).test(expandedText),
  );
}

export function findDurationMin(text: string): number | null {
  const [, clockHours = 0, clockMinutes, clockSeconds] =
    /\bin (?:(\d+):)?(\d+):(\d\d)\b/.exec(text) ?? [];
  if (clockMinutes) {
    const wholeMinutes = Number(clockHours) * MINUTES_PER_HOUR + Number(clockMinutes);
    return wholeMinutes + Number(clockSeconds) / SECONDS_PER_MINUTE;
  }

  const numericText = text
    .replace(/\ban hour and a half\b/, '90 min')
    .replace(/\bhalf an hour\b/, '30 min')
    .replace(/\ban hour\b/, '1 hour');
  const hours = Number(findMatch(numericText, /(\d+(?:\.\d+)?)[ -]?(?:h|hrs?|hours?)\b/));
  const minutes = Number(findMatch(numericText, /(\d+)[ -]?min/));
  return Math.round(hours * MINUTES_PER_HOUR + minutes) || null;
}

export function findSessionMinutes(text: string): number | null {
  const durationMin = findDurationMin(text);
  const { min, max } = SESSION_DURATION_RANGE_MIN;
  return durationMin && clamp(Math.round(durationMin), min, max);
}

export function findDistance(text: string): string | null {
  const numericText = text.replace(/half[- ]marathon/, '21.1 km').replace('marathon', '42.2 km');
  return findMatch(numericText, /(\d[\d.,]* ?(?:km|k|mi|miles?|m|kilomet\w+|met(?:er|re)s))\b/);
}

export function findWeight(text: string): string | null {
  return (
    findMatch(text, /(\d[\d.,]* ?(?:kg|kilo|lb|pound)s?)\b/) ??
    findMatch(text, /(?:\bat|@) ?(\d+(?:[.,]\d+)?)/)
  );
}

export function findSetsAndReps(text: string): { sets: number; reps: number } | null {
  const [, sets, reps] = /(\d+) ?(?:x|×|sets of) ?(\d+)/.exec(text) ?? [];
  return sets ? { sets: Number(sets), reps: Number(reps) } : null;
}
