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
const POLITE_PREFIX_PATTERN = /^((can|could|would) you )?(please )?/;
const CLOCK_PATTERN = /\bin (?:(\d+):)?(\d+):(\d\d)\b/;
const HOURS_PATTERN = /(\d+(?:\.\d+)?)[ -]?(?:h|hrs?|hours?)\b/;
const MINUTES_PATTERN = /(\d+)[ -]?min\w*/;
// Below this, "in 1:30" is hours and minutes.
const MIN_CLOCK_MINUTES = 4;

export const DAY_PATTERN = new RegExp(`\\b(today|tomorrow|yesterday|${WEEKDAYS.join('|')})`);
export const DURATION_PATTERNS = [CLOCK_PATTERN, HOURS_PATTERN, MINUTES_PATTERN];
export const DISTANCE_PATTERN =
  /(\d[\d.,]* ?(?:km|k|mi|miles?|kilomet\w+|met(?:er|re)s)|[\d,]*\d{3} ?m|(?:half[- ])?marathon)\b/;
// In "80 x 5" the first number is a weight, and in "3 x 5" a set count.
export const SETS_PATTERN = /(?<![\d.])(\d|10) ?(?:x|sets of) ?(\d+)(?![\d.]* ?(?:kg|lb|min))/;
export const WEIGHT_PATTERN =
  /(\d[\d.,]* ?(?:kg|kilo|lb|pound)s?\b|(?<=\bat |@ ?)\d+(?:[.,]\d+)?|(?<![\d.])(?!10\D)\d{2,3}(?:\.\d+)?(?= ?(?:x|for) ?\d))/;

/** The first key whose pattern matches wins. */
export type KeywordTable = Record<string, RegExp>;

export const SESSION_TYPE_KEYWORDS: KeywordTable = {
  ride: /\b(rides?|rode|bikes?|biked|biking|cycl\w+|spin)\b/,
  run: /\b(runs?|running|ran|jog\w*|[\d.]+k|marathon|cardio|intervals)\b/,
  yoga: /\b(yoga|stretch\w*|mobility|something (easy|gentle))\b/,
  strength:
    /\b(strength|lift\w*|gym|weights|(upper|lower|full)[- ]body|(?<!chicken |turkey )legs?|push|pull|core|abs|arms?|chest)\b/,
};

export function normalizeRequest(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('×', 'x')
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS.indexOf(word)))
    .replace(/\bonce\b/g, '1 times')
    .replace(/\bbrekkie\b/g, 'breakfast')
    .replace(/\bsupper\b/g, 'dinner')
    .replace(/\btwice\b/g, '2 times')
    .replace(/\ba couple of\b/g, '2')
    .replace(/\b(an|1) hour and a half\b/g, '90 min')
    .replace(/\bhalf an hour\b/g, '30 min')
    .replace(/\ban hour\b/g, '60 min')
    .replace(/\bday before yesterday\b/g, '2 days ago')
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
  return text.replace('last night', 'yesterday').match(new RegExp(DAY_PATTERN, 'g')) ?? [];
}

export function listWeekdays(text: string): Weekday[] {
  const expandedText = text.replace('weekend', 'saturday sunday');
  return WEEKDAYS.filter((weekday) =>
    new RegExp(`\\b(${weekday}|${weekday.slice(0, 3)}r?s?\\b)`).test(expandedText),
  );
}

function findClockDurationMin(text: string): number | null {
  const [, hours = 0, minutes, seconds] = CLOCK_PATTERN.exec(text) ?? [];
  if (!minutes) return null;
  const durationMin =
    Number(hours) * MINUTES_PER_HOUR + Number(minutes) + Number(seconds) / SECONDS_PER_MINUTE;
  return durationMin < MIN_CLOCK_MINUTES ? durationMin * MINUTES_PER_HOUR : durationMin;
}

export function findDurationMin(text: string): number | null {
  const hours = Number(findMatch(text, HOURS_PATTERN));
  const minutes = Number(findMatch(text, MINUTES_PATTERN));
  return findClockDurationMin(text) ?? (Math.round(hours * MINUTES_PER_HOUR + minutes) || null);
}

export function findSessionMinutes(text: string): number | null {
  const durationMin = findDurationMin(text);
  const { min, max } = SESSION_DURATION_RANGE_MIN;
  return durationMin && clamp(Math.round(durationMin), min, max);
}

export function findDistance(text: string): string | null {
  const numericText = text.replace(/half[- ]marathon/, '21.1 km').replace('marathon', '42.2 km');
  return findMatch(numericText, DISTANCE_PATTERN);
}

export function findSetsAndReps(text: string): { sets: number; reps: number } | null {
  const [, sets, reps] = SETS_PATTERN.exec(text) ?? [];
  return sets ? { sets: Number(sets), reps: Number(reps) } : null;
}
