import type { LogSummary } from '@workout-meal-log/server/src/features/logTools';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { EXERCISE_PATTERN, listExerciseNames } from './exerciseNames';
import { createTextReply, createToolReply } from './fakeReply';
import {
  DAY_PATTERN,
  DISTANCE_PATTERN,
  DURATION_PATTERNS,
  findDistance,
  findKeyword,
  findMatch,
  findSessionMinutes,
  findSetsAndReps,
  type KeywordTable,
  listDays,
  SESSION_TYPE_KEYWORDS,
  SETS_PATTERN,
  WEIGHT_PATTERN,
} from './keywords';
import { allowRepeats, hasOnlyKnownWords } from './knownWords';

const NEW_PLAN_PATTERN = /^(plan|schedule|create|build|(give|make|set) me|make an?|set up)\b/;
const TITLE_PATTERN = /\b((?:long|tempo|easy|interval) (?:run|ride)|(?:upper|lower|full) body)\b/;
// The words between the verb and the change, as in "move [my track intervals] to Sunday".
const OBJECT_PATTERN =
  /\b(?:move|reschedule|postpone|shift|push|swap|switch|remove|cancel|delete|skip|make|change|cut|shorten) (.+?)(?: (?:to|on|from|for|until|down|a bit|a little|much|please|easier|lighter|harder|heavier|tougher|longer|shorter|[\d.]+ ?(?:mi\w*|km|hours?)|\d+k$)\b|[,.?!]|$)/;
const DETERMINER_PATTERN = /\b(\w+day|tomorrow|this|that|next|it)\b('s)?| back$/g;
const RELATIVE_DURATION_PATTERN = /(min\w*|hours?) (shorter|longer)/;
const EDIT_WORD_PATTERN = /\b(make|do|can|want|need|i'd like|from|next|plan)\b/g;

export const WORKOUT_NAME_PATTERNS = [
  TITLE_PATTERN,
  ...Object.values(SESSION_TYPE_KEYWORDS),
  /\b(workouts?|sessions?|day)\b/,
];

const EXERCISE_ACTION_KEYWORDS: KeywordTable = {
  replaceExercise: /\b(replace|swap( out)?|switch|instead of)\b/,
  removeExercise: /\b(remove|drop(?!.*\d)|skip|get rid of|take(?=.* out\b)|out)\b|^no\b/,
  addExercise: /\b(add|throw in)\b/,
  setTargets: /\b(change|bump|raise|increase|reduce|drop|(up|down) to)\b|^(set|make|lower)\b/,
};
const WORKOUT_ACTION_KEYWORDS: KeywordTable = {
  move: /\b(move|reschedule|postpone|shift|until|instead of)\b|^(push|swap|switch)(?= .* to )/,
  remove: /\b(remove|cancel|delete|skip|can't make it|(put|take|need) a rest day)\b/,
  easier: /\b(easier|lighter|too (hard|heavy))\b/,
  harder: /\b(harder|heavier|tougher|too (easy|light))\b/,
  setTargets: /\b(make|change|cut|shorten)(?= .*\d ?(k|km|mi|miles)\b\W*$)/,
  setDuration: /\b(shorten|shorter|longer)\b|\b(make|change|cut|only (have|got))(?= .*(min|hour))/,
};

export function findWorkoutName(text: string): string | null {
  return findMatch(text, TITLE_PATTERN) ?? findKeyword(text, SESSION_TYPE_KEYWORDS);
}

/** The words of any other action stay unknown, so that half of a request is never answered. */
function listActionPatterns(table: KeywordTable, action: string): RegExp[] {
  const pattern = table[action];
  return [...allowRepeats(pattern ? [pattern] : []), DAY_PATTERN, EDIT_WORD_PATTERN];
}

function answerExerciseEdit(text: string): ModelReply | null {
  const names = listExerciseNames(text);
  const [exercise, newExercise] = text.includes('instead of') ? names.reverse() : names;
  const action = findKeyword(text, EXERCISE_ACTION_KEYWORDS);
  if (!action || names.length !== (action === 'replaceExercise' ? 2 : 1)) return null;

  const knownPatterns = [
    ...listActionPatterns(EXERCISE_ACTION_KEYWORDS, action),
    ...allowRepeats([EXERCISE_PATTERN]),
    WEIGHT_PATTERN,
    SETS_PATTERN,
    ...WORKOUT_NAME_PATTERNS,
  ];
  if (!hasOnlyKnownWords(text, knownPatterns)) return null;

  return createToolReply('updatePlan', {
    action,
    workout: findWorkoutName(text.replace(new RegExp(EXERCISE_PATTERN, 'g'), '')),
    day: listDays(text)[0],
    exercise,
    newExercise,
    ...findSetsAndReps(text),
    weight: findMatch(text, WEIGHT_PATTERN),
  });
}

function listValuePatterns(action: string): RegExp[] {
  if (action === 'move') return [DAY_PATTERN, /\bcan't (train|work out|make it)\b/];
  if (action === 'setTargets') return [DISTANCE_PATTERN];
  return action === 'setDuration' ? [...DURATION_PATTERNS, /\bdown\b/] : [];
}

function answerWorkoutEdit(text: string, summary: LogSummary): ModelReply | null {
  const action = findKeyword(text, WORKOUT_ACTION_KEYWORDS);
  if (!action || RELATIVE_DURATION_PATTERN.test(text)) return null;

  // The user's own name for the workout is passed on, so that the tool reports an unknown one.
  const phrase = findMatch(text, OBJECT_PATTERN);
  const editPatterns = [
    ...listValuePatterns(action),
    ...listActionPatterns(WORKOUT_ACTION_KEYWORDS, action),
  ];
  const knownPatterns =
    phrase && phrase !== 'it'
      ? [phrase, ...editPatterns]
      : [...editPatterns, ...WORKOUT_NAME_PATTERNS];
  if (!hasOnlyKnownWords(text, knownPatterns)) return null;

  const days = listDays(text);
  if (text.includes('instead of')) days.reverse();
  const newDay = action === 'move' ? days.pop() : undefined;
  if (action === 'move' && (!newDay || phrase?.includes(newDay))) return null;

  const durationMin = findSessionMinutes(text);
  if (action === 'setDuration' && !durationMin) return createTextReply('How long should it be?');

  const isNextWorkout = /\bnext (workout|session)\b/.test(text);
  return createToolReply('updatePlan', {
    action,
    workout: phrase?.replace(DETERMINER_PATTERN, '').trim() || findWorkoutName(text),
    day: isNextWorkout ? summary.plannedWorkouts[0]?.date : days[0],
    newDay,
    durationMin,
    ...(action === 'setTargets' && {
      exercise: findKeyword(text, SESSION_TYPE_KEYWORDS) === 'ride' ? 'Cycling' : 'Running',
      distance: findDistance(text.replace(phrase ?? '', '')),
    }),
  });
}

export function answerPlanEditRequest(text: string, summary: LogSummary): ModelReply | null {
  if (NEW_PLAN_PATTERN.test(text)) return null;
  return answerExerciseEdit(text) ?? answerWorkoutEdit(text, summary);
}
