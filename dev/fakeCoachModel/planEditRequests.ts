import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { listExerciseNames } from './exerciseNames';
import { createToolReply } from './fakeReply';
import {
  findKeyword,
  findMatch,
  findSetsAndReps,
  findWeight,
  type KeywordTable,
  listDays,
  SESSION_TYPE_KEYWORDS,
} from './keywords';
import { findSessionMinutes } from './planRequests';

const SHORTER_DURATION_MIN = 20;
const TITLE_PATTERN = /\b((?:long|tempo|easy|interval) (?:run|ride)|(?:upper|lower|full) body)\b/;

const EXERCISE_ACTION_KEYWORDS: KeywordTable = {
  replaceExercise: /\b(replace|swap|switch)\b/,
  removeExercise: /\b(remove|drop|skip|take out)\b/,
  addExercise: /\badd\b/,
  setTargets: /\b(change|set|make)\b/,
};
const WORKOUT_ACTION_KEYWORDS: KeywordTable = {
  move: /\b(move|reschedule|postpone|shift)\b/,
  remove: /\b(remove|cancel|delete|skip)\b/,
  easier: /\bmake\b.*\b(easier|lighter)\b/,
  harder: /\bmake\b.*\b(harder|heavier|tougher|longer)\b/,
  setDuration: /\b(shorten|shorter|only have)\b|\b(make|cut) (?!me\b|an?\b).*\b(min\w*|hours?)\b/,
};

export function findWorkoutName(text: string): string | null {
  return findMatch(text, TITLE_PATTERN) ?? findKeyword(text, SESSION_TYPE_KEYWORDS);
}

export function answerPlanEditRequest(text: string): ModelReply | null {
  const days = listDays(text);
  const [exercise, newExercise] = listExerciseNames(text);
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

  const workout = findWorkoutName(text);
  if (action === 'move') {
    return createToolReply('updatePlan', {
      action,
      workout,
      day: days.at(-2),
      newDay: days.at(-1) ?? 'tomorrow',
    });
  }
  const durationMin = findSessionMinutes(text) ?? SHORTER_DURATION_MIN;
  return createToolReply('updatePlan', { action, workout, day: days[0], durationMin });
}
