import { DAYS_PER_WEEK } from '@workout-meal-log/domain/dates';
import { EQUIPMENT_TYPES } from '@workout-meal-log/domain/exercises';
import { SESSION_DURATION_RANGE_MIN, WEEKDAYS } from '@workout-meal-log/domain/planner';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';
import { clamp } from 'es-toolkit';

import { createToolReply } from './fakeReply';
import {
  findDistance,
  findDurationMin,
  findKeyword,
  findMatch,
  type KeywordTable,
  listWeekdays,
  SESSION_TYPE_KEYWORDS,
} from './keywords';

const PLAN_PATTERN =
  /\b(plan|schedule|program(me)?|set up)\b|\b(give me|build|create|make|design|i want|i need|i'd like|add)\b.*\b(week|workouts?|sessions?|routine|runs?|rides?|yoga|days?)\b|^\d (runs|rides|strength)\b/;
const EXCLUSION_PATTERN =
  /\b(?:not on|except|no|never on|nothing on|rest on|avoid|can't (?:do|train on))((?:[ ,]+(?:and|or|the|\w+days?|weekends?)\b)+)/;
// A number that is not a duration, a distance or a weight.
const COUNT_PATTERN = /(?<![\d.])([1-9])(?![\d.]|[ -]?(?:k|km|mi|miles?|min\w*|h|hours?|kg|lb)\b)/;
const DEFAULT_WEEK = [
  { type: 'strength', count: 2 },
  { type: 'run', count: 1 },
];

const FOCUS_KEYWORDS: KeywordTable = {
  upperBody: /\b(upper|arms?)\b/,
  lowerBody: /\b(lower|legs?)\b/,
  fullBody: /\bfull\b/,
  push: /\b(push|chest)\b/,
  pull: /\bpull\b/,
  core: /\b(core|abs)\b/,
  intervals: /\b(intervals?|speed|track)\b/,
  tempo: /\btempo\b/,
  long: /\blong\b/,
  easy: /\b(easy|gentle|recovery)\b/,
};
const PERIOD_KEYWORDS: KeywordTable = {
  nextWeek: /\bnext week\b/,
  thisWeek: /\b(this|of the) week\b/,
};

export function findSessionMinutes(text: string): number | null {
  const durationMin = findDurationMin(text);
  const { min, max } = SESSION_DURATION_RANGE_MIN;
  return durationMin && clamp(Math.round(durationMin), min, max);
}

/** Starts a clause at each part that names a type, so "on Monday and Friday" stays together. */
function splitSessionClauses(text: string): string[] {
  const clauses: string[][] = [];
  for (const part of text.split(/[,;:]| and | plus /)) {
    if (findKeyword(part, SESSION_TYPE_KEYWORDS)) clauses.push([part]);
    else clauses.at(-1)?.push(part);
  }
  return clauses.map((parts) => parts.join(' '));
}

function readSession(clause: string, sharedDurationMin: number | null): object {
  const weekdays = listWeekdays(clause);
  return {
    type: findKeyword(clause, SESSION_TYPE_KEYWORDS) ?? 'strength',
    count: clamp(Number(findMatch(clause, COUNT_PATTERN) ?? weekdays.length), 1, DAYS_PER_WEEK),
    weekdays,
    durationMin: findSessionMinutes(clause) ?? sharedDurationMin,
    distance: findDistance(clause),
    focus: findKeyword(clause, FOCUS_KEYWORDS),
  };
}

function readSessions(text: string): object[] {
  const clauses = splitSessionClauses(text);
  const durationMin = findSessionMinutes(text);
  if (clauses.length > 1) {
    return clauses.map((clause) => readSession(clause, /\beach\b/.test(text) ? durationMin : null));
  }
  const isUnspecifiedWeek =
    clauses.length === 0 && !COUNT_PATTERN.test(text) && !/\b(workout|session)\b/.test(text);
  if (isUnspecifiedWeek) return DEFAULT_WEEK.map((session) => ({ ...session, durationMin }));
  return [readSession(text, null)];
}

function readEquipment(text: string): string[] {
  const equipment = EQUIPMENT_TYPES.filter((name) => name !== 'other' && text.includes(name));
  const hasNone = /\b(at home|no equipment|without equipment|hotel)\b/.test(text);
  return equipment.length === 0 && hasNone ? ['bodyweight'] : equipment;
}

export function answerPlanRequest(text: string, currentWeekday: string): ModelReply | null {
  if (!PLAN_PATTERN.test(text)) return null;

  const tomorrowIndex =
    (WEEKDAYS.findIndex((weekday) => weekday === currentWeekday) + 1) % DAYS_PER_WEEK;
  const sessionText = text
    .replace(EXCLUSION_PATTERN, '')
    .replace('today', currentWeekday)
    .replace('tomorrow', WEEKDAYS[tomorrowIndex] ?? '');
  return createToolReply('createPlan', {
    sessions: readSessions(sessionText),
    period: findKeyword(text, PERIOD_KEYWORDS) ?? 'next7Days',
    excludedWeekdays: listWeekdays(findMatch(text, EXCLUSION_PATTERN) ?? ''),
    equipment: readEquipment(text),
  });
}
