// Each function reads one value from a request that has passed through `normalizeRequest`.
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { type Weekday, WEEKDAYS } from '@workout-meal-log/domain/planner';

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

/** The first key whose pattern matches wins. */
export type KeywordTable = Record<string, RegExp>;

export const SESSION_TYPE_KEYWORDS: KeywordTable = {
  ride: /\b(rides?|rode|bikes?|biked|biking|cycl\w+|spin)\b/,
  run: /\b(runs?|running|ran|jog\w*|\d+k|marathon|cardio)\b/,
  yoga: /\b(yoga|stretch\w*|mobility)\b/,
  strength:
    /\b(strength|lift\w*|gym|weights|(upper|lower|full)[- ]body|legs?|push|pull|core|abs|arms?|chest|muscle)\b/,
};

export function normalizeRequest(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word)))
    .replace(/\btwice\b/g, '2 times')
    .replace(/\ba couple of\b/g, '2')
    .trim();
}

export function findKeyword(text: string, table: KeywordTable): string | null {
  return Object.entries(table).find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns the first capture group. */
export function findMatch(text: string, pattern: RegExp): string | null {
  return pattern.exec(text)?.[1]?.trim() ?? null;
}

export function listDays(text: string): string[] {
  return text.match(DAY_PATTERN) ?? [];
}

export function listWeekdays(text: string): Weekday[] {
  const expandedText = text.replace('weekend', 'saturday sunday');
  return WEEKDAYS.filter((weekday) =>
    new RegExp(`\\b(${weekday}|${weekday.slice(0, 3)}\\b)`).test(expandedText),
  );
}

export function findDurationMin(text: string): number | null {
  const [, clockMinutes, clockSeconds] = /\bin (\d+):(\d\d)\b/.exec(text) ?? [];
  if (clockMinutes) return Number(clockMinutes) + Number(clockSeconds) / SECONDS_PER_MINUTE;

  const numericText = text
    .replace(/\ban hour and a half\b/, '90 min')
    .replace(/\bhalf an hour\b/, '30 min')
    .replace(/\ban hour\b/, '1 hour');
  const hours = Number(findMatch(numericText, /(\d+(?:\.\d+)?)[ -]?(?:h|hrs?|hours?)\b/));
  const minutes = Number(findMatch(numericText, /(\d+)[ -]?min/));
  return Math.round(hours * MINUTES_PER_HOUR + minutes) || null;
}

export function findDistance(text: string): string | null {
  return findMatch(text, /(\d[\d.,]* ?(?:km|k|mi|miles?|m|kilomet\w+|met(?:er|re)s))\b/);
}

export function findWeight(text: string): string | null {
  return findMatch(text, /(\d[\d.,]* ?(?:kg|kilo|lb|pound)s?)\b/);
}

export function findSetsAndReps(text: string): { sets: number; reps: number } | null {
  const [, sets, reps] = /(\d+) ?(?:x|×|sets of) ?(\d+)/.exec(text) ?? [];
  return sets ? { sets: Number(sets), reps: Number(reps) } : null;
}
