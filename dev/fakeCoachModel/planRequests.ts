import { DAYS_PER_WEEK } from '@workout-meal-log/domain/dates';
import { EQUIPMENT_TYPES } from '@workout-meal-log/domain/exercises';
import { WEEKDAYS } from '@workout-meal-log/domain/planner';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';
import { clamp, difference } from 'es-toolkit';

import { createTextReply, createToolReply } from './fakeReply';
import {
  DAY_PATTERN,
  DISTANCE_PATTERN,
  DURATION_PATTERNS,
  findDistance,
  findDurationMin,
  findKeyword,
  findMatch,
  findSessionMinutes,
  findSetsAndReps,
  type KeywordTable,
  listDays,
  listWeekdays,
  SESSION_TYPE_KEYWORDS,
} from './keywords';
import { allowRepeats, hasOnlyKnownWords } from './knownWords';
import { findOtherSport } from './workoutReports';

const PLAN_PATTERN = /\b(plan|schedule|program(me)?|set (me )?up)\b/;
const INTENTION_PATTERN =
  /\b((give|help|get) me|build|create|make|design|add|please|should i|i (want|need|get)|i'd like|i'll|going to|training for|tomorrow|week(end)?|workouts|sessions|runs|rides|days)\b/;
const PAST_TENSE_PATTERN =
  /\b(did|done|went|ran|rode|swam|had|ate|took|log|yesterday|last night|this morning|(finish|complet|train|lift|jogg|cycl|bik|play)ed)\b/;
const EXISTING_WORKOUT_PATTERN = /\b(to|make) (my|the|\w+'s) (?!week)/;
const SESSION_PATTERN = /(?<!post-|pre-|after my )\b(workouts?|sessions?|routine|split)\b/;
const GOAL_PATTERN = /\b(train\w*|work out|exercise|fit(ter)?|in shape|lose weight|my week)\b/;
const STRENGTH_GOAL_PATTERN = /\b(stronger|muscle|push\W+pull\W+legs)\b/;
const RUNNING_GOAL_PATTERN =
  /\b((for|got|have) (an?|my|the)( first)? (\d+ ?km?|(half[- ])?marathon)( race)?( in [a-z]+)?|(run )?my first \d+ ?km?|couch to 5k|start running)\b/;
const EXCLUSION_PATTERN =
  /\b(?:but )?(?:not on|not|except|no \w+ on|no|never on|nothing on|rest on|skip|avoid|can't (?:do|train on))((?:[ ,]+(?:and|or|the|\w+days?|weekends?)\b)+)/;
// A number that is not a duration, a distance, a weight or a time.
const COUNT_PATTERN =
  /(?<![\d.]|\bin )([1-9])(?![\d.]|[ -]?(?:k|km|mi|miles?|min\w*|h|hours?|kg|lb|weeks?|months?|[ap]m)\b)/;
const NO_EQUIPMENT_PATTERN = /\b(home|no equipment|without equipment|hotel room)\b/;
const EQUIPMENT_NAMES = EQUIPMENT_TYPES.filter((name) => name !== 'other');
const GOAL_SESSION_COUNT = 3;
const QUICK_DURATION_MIN = 20;
const DEFAULT_WEEK = [
  { type: 'strength', count: 2 },
  { type: 'run', count: 1 },
];

const FOCUS_KEYWORDS: KeywordTable = {
  upperBody: /\b(upper|arms?)\b/,
  lowerBody: /\b(lower|legs?)\b/,
  fullBody: /\bfull\b/,
  push: /\b(push|chest)\b/,
  pull: /\b(pull|biceps|back (day|workout))\b/,
  core: /\b(core|abs)\b/,
  intervals: /\b(intervals?|speed|track)\b/,
  tempo: /\btempo\b/,
  long: /\blong\b/,
  easy: /\b(easy|gentle|recovery)\b/,
};
const PERIOD_KEYWORDS: KeywordTable = {
  nextWeek: /\bnext week\b/,
  thisWeek: /\b(this|rest of (the|this)) week\b/,
};

const KNOWN_PATTERNS = allowRepeats([
  EXCLUSION_PATTERN,
  NO_EQUIPMENT_PATTERN,
  RUNNING_GOAL_PATTERN,
  STRENGTH_GOAL_PATTERN,
  COUNT_PATTERN,
  ...DURATION_PATTERNS,
  DISTANCE_PATTERN,
  ...Object.values({ ...PERIOD_KEYWORDS, ...SESSION_TYPE_KEYWORDS, ...FOCUS_KEYWORDS }),
  PLAN_PATTERN,
  INTENTION_PATTERN,
  SESSION_PATTERN,
  GOAL_PATTERN,
  DAY_PATTERN,
  /\b(mon|tues?|wed|thu(rs?)?|fri|sat|sun|day|daily|every|each|per|times|x|plus)\b/,
  /\b(do|go|get|have|can|only|ready|start|new|beginner|quick|short|something|together|put)\b/,
  new RegExp(`\\b(${EQUIPMENT_NAMES.join('|')})s?\\b`),
]);

/** Starts a clause at each part that names a session, so "on Monday and Friday" stays together. */
function splitSessionClauses(text: string): string[] {
  const clauses: string[][] = [];
  const listText = text.slice(text.indexOf(': ') + 1);
  for (const part of listText.split(/[,;]| and | plus /)) {
    if (findKeyword(part, SESSION_TYPE_KEYWORDS) || SESSION_PATTERN.test(part))
      clauses.push([part]);
    else clauses.at(-1)?.push(part);
  }
  return clauses.map((parts) => parts.join(' '));
}

function readSession(clause: string, sharedDurationMin: number | null): object {
  const namedDayCount = listWeekdays(clause.replace('weekend', '')).length;
  const isPlural = /\b(my week|a week|runs|rides|workouts|sessions|plan$|program)/.test(clause);
  const defaultCount = namedDayCount || (isPlural ? GOAL_SESSION_COUNT : 1);
  return {
    type: findKeyword(clause, SESSION_TYPE_KEYWORDS) ?? 'strength',
    count: clamp(Number(findMatch(clause, COUNT_PATTERN) ?? defaultCount), 1, DAYS_PER_WEEK),
    weekdays: listWeekdays(clause),
    durationMin: findSessionMinutes(clause) ?? sharedDurationMin,
    distance: findDistance(clause),
    focus: findKeyword(clause, FOCUS_KEYWORDS),
  };
}

/** Rewrites a goal as sessions, unless the request lists its own. A race is not a session. */
function replaceGoal(text: string, pattern: RegExp, type: string): string {
  const remainder = text.replace(pattern, '');
  if (remainder === text || findKeyword(remainder, SESSION_TYPE_KEYWORDS)) return remainder;
  const hasCount = COUNT_PATTERN.test(remainder) || listWeekdays(remainder).length > 0;
  return hasCount ? `${remainder} ${type}` : `${remainder} ${GOAL_SESSION_COUNT} ${type}`;
}

function readSessions(text: string): object[] {
  const clauses = splitSessionClauses(text);
  const durationMin = findSessionMinutes(text);
  if (clauses.length > 1) {
    return clauses.map((clause) => readSession(clause, /\beach\b/.test(text) ? durationMin : null));
  }
  const isUnspecifiedWeek =
    clauses.length === 0 && !COUNT_PATTERN.test(text) && listWeekdays(text).length === 0;
  if (isUnspecifiedWeek) return DEFAULT_WEEK.map((session) => ({ ...session, durationMin }));
  return [readSession(text, /\b(quick|short)\b/.test(text) ? QUICK_DURATION_MIN : null)];
}

function readEquipment(text: string): string[] {
  const equipment = EQUIPMENT_NAMES.filter((name) => text.includes(name));
  return equipment.length === 0 && NO_EQUIPMENT_PATTERN.test(text) ? ['bodyweight'] : equipment;
}

/** Without a word of intention, "yoga on Friday" is a plan and "an hour of yoga on Friday" a report. */
function isPlanRequest(text: string): boolean {
  if (PLAN_PATTERN.test(text)) return true;
  if (EXISTING_WORKOUT_PATTERN.test(text)) return false;

  const isAboutTraining = [
    ...Object.values(SESSION_TYPE_KEYWORDS),
    SESSION_PATTERN,
    GOAL_PATTERN,
    STRENGTH_GOAL_PATTERN,
  ].some((pattern) => pattern.test(text));
  if (!isAboutTraining || PAST_TENSE_PATTERN.test(text)) return false;
  if (INTENTION_PATTERN.test(text)) return true;

  const amount = findDurationMin(text) ?? findDistance(text) ?? findSetsAndReps(text);
  return amount === null && (SESSION_PATTERN.test(text) || listDays(text).length > 0);
}

function readExcludedWeekdays(text: string): string[] {
  if (text.includes('this weekend')) return difference(WEEKDAYS, listWeekdays(text));
  return listWeekdays(findMatch(text, EXCLUSION_PATTERN) ?? '');
}

export function answerPlanRequest(text: string, currentWeekday: string): ModelReply | null {
  if (!isPlanRequest(text)) return null;
  if (findOtherSport(text) && !findKeyword(text, SESSION_TYPE_KEYWORDS)) {
    return createTextReply(
      'I can plan strength, runs, rides and yoga. Other sports I can log once you’ve done them.',
    );
  }

  if (!hasOnlyKnownWords(text, KNOWN_PATTERNS)) return null;

  const tomorrowIndex =
    (WEEKDAYS.findIndex((weekday) => weekday === currentWeekday) + 1) % DAYS_PER_WEEK;
  const runningText = replaceGoal(text, RUNNING_GOAL_PATTERN, 'runs');
  const sessionText = replaceGoal(runningText, STRENGTH_GOAL_PATTERN, 'strength')
    .replace(EXCLUSION_PATTERN, '')
    .replace(/every day|daily/, `${DAYS_PER_WEEK} times`)
    .replace('today', currentWeekday)
    .replace('tomorrow', WEEKDAYS[tomorrowIndex] ?? '');
  return createToolReply('createPlan', {
    sessions: readSessions(sessionText),
    period: findKeyword(text, PERIOD_KEYWORDS) ?? 'next7Days',
    excludedWeekdays: readExcludedWeekdays(text),
    equipment: readEquipment(text),
  });
}
