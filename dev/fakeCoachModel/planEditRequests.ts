import type { LogSummary } from '@workout-meal-log/server/src/features/logTools';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { listExerciseNames } from './exerciseNames';
import { createToolReply } from './fakeReply';
import {
  findKeyword,
  findMatch,
  findSessionMinutes,
  findSetsAndReps,
  findWeight,
  type KeywordTable,
  listDays,
  SESSION_TYPE_KEYWORDS,
} from './keywords';

const SHORTER_DURATION_MIN = 20;
const NEW_PLAN_PATTERN = /^(plan|schedule|create|build|(give|make|set) me|make an?|set up)\b/;
const TITLE_PATTERN = /\b((?:long|tempo|easy|interval) (?:run|ride)|(?:upper|lower|full) body)\b/;
// The words between the verb and the change, as in "move [my track intervals] to Sunday".
const OBJECT_PATTERN =
  /\b(?:move|reschedule|postpone|shift|push|swap|switch|remove|cancel|delete|skip|make|cut|shorten) (.+?)(?: (?:to|on|from|for|until|down|a bit|much|please|easier|lighter|harder|heavier|tougher|longer|shorter|half an|an hour|\d+ ?min\w*)\b|[,.?!]|$)/;
const DETERMINER_PATTERN = /\b(\w+day|tomorrow|(this|next) week|this|that|next|it)\b('s)?| back$/g;

const EXERCISE_ACTION_KEYWORDS: KeywordTable = {
  replaceExercise: /\b(replace|swap|switch|instead of)\b/,
  removeExercise: /\b(remove|drop|skip|take out)\b|^no\b/,
  addExercise: /\badd\b/,
  setTargets: /\b(change|bump|raise|increase|reduce)\b|^(set|make|lower)\b/,
};
const WORKOUT_ACTION_KEYWORDS: KeywordTable = {
  move: /\b(move|reschedule|postpone|shift)\b|^(push|swap|switch) .* to (\w+day|tomorrow)/,
  remove: /\b(remove|cancel|delete|skip|can't make it)\b/,
  easier: /\bmake\b.*\b(easier|lighter)\b|\bis too (hard|heavy)\b/,
  harder: /\bmake\b.*\b(harder|heavier|tougher|longer)\b|\bis too (easy|light)\b/,
  setDuration: /\b(shorten|shorter|only have)\b|\b(make|cut) (?!me\b|an?\b).*\b(min\w*|hours?)\b/,
};

export function findWorkoutName(text: string): string | null {
  return findMatch(text, TITLE_PATTERN) ?? findKeyword(text, SESSION_TYPE_KEYWORDS);
}

/** Passes on the user's own name for the workout, so that an unknown one is reported as such. */
function findEditedWorkout(text: string): string | null {
  const phrase = findMatch(text, OBJECT_PATTERN);
  if (phrase === null) return findWorkoutName(text);
  return phrase.replace(DETERMINER_PATTERN, '').trim() || null;
}

export function answerPlanEditRequest(text: string, summary: LogSummary): ModelReply | null {
  if (NEW_PLAN_PATTERN.test(text)) return null;

  const days = listDays(text);
  const names = listExerciseNames(text);
  const [exercise, newExercise] = text.includes('instead of') ? names.reverse() : names;
  const exerciseAction = exercise && findKeyword(text, EXERCISE_ACTION_KEYWORDS);
  if (exerciseAction) {
    const targets = { ...findSetsAndReps(text), weight: findWeight(text) };
    return createToolReply('updatePlan', {
      action: exerciseAction,
      day: days[0],
      exercise,
      newExercise,
      ...targets,
    });
  }

  const action = findKeyword(text, WORKOUT_ACTION_KEYWORDS);
  if (!action) return null;

  const workout = findEditedWorkout(text);
  const nextDate = /\bnext (workout|session)\b/.test(text)
    ? summary.plannedWorkouts[0]?.date
    : null;
  if (action === 'move') {
    return createToolReply('updatePlan', {
      action,
      workout,
      day: days.at(-2) ?? nextDate,
      newDay: days.at(-1) ?? 'tomorrow',
    });
  }
  const durationMin = findSessionMinutes(text) ?? SHORTER_DURATION_MIN;
  return createToolReply('updatePlan', { action, workout, day: days[0] ?? nextDate, durationMin });
}
