import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { listExerciseNames } from './exerciseNames';
import { createToolReply } from './fakeReply';
import {
  findDistance,
  findDurationMin,
  findKeyword,
  findMatch,
  findSetsAndReps,
  findWeight,
  type KeywordTable,
  listDays,
  SESSION_TYPE_KEYWORDS,
} from './keywords';
import { findWorkoutName } from './planEditRequests';

const SPORT_KEYWORDS: KeywordTable = {
  'Jiu-jitsu': /\b(jiu[- ]?jitsu|bjj)\b/,
  Swim: /\b(swim\w*|swam)\b/,
  Walk: /\bwalk\w*\b/,
  Hike: /\bhik(e|ed|ing)\b/,
  Rowing: /\b(rowing|rowed|rower)\b/,
  Climbing: /\b(climb|boulder)\w*\b/,
};
const OTHER_SPORT_PATTERN =
  /\b(tennis|padel|football|soccer|basketball|volleyball|golf|boxing|judo|karate|wrestling|pilates|skiing|dancing|hiit|crossfit)\b/;

// A number without a unit, as in "50 push-ups" or "85 kg for 5".
const REP_COUNT_PATTERN = /\b(?:did|for|x) ?(\d+)\b(?![.,]\d| ?(?:k|m\b|mi|lb|h\b|hour|sec|set))/;
const BARE_WEIGHT_PATTERN =
  /^(?:i'm |i am |down to |up to )*(\d{2,3}(?:[.,]\d+)? ?(?:kg|lbs?|(?= this morning)))(?: now| today| this morning| yesterday)?[.!]?$/;

export function findOtherSport(text: string): string | null {
  return findKeyword(text, SPORT_KEYWORDS) ?? findMatch(text, OTHER_SPORT_PATTERN);
}

function findUnlistedActivity(text: string): string | null {
  return findMatch(text, /\b(?:hours?|min\w*) of ([a-z-]+)/) ?? findMatch(text, /\b(workout)\b/);
}

function findSingleSet(clause: string): { sets: number; reps: number } | null {
  const reps =
    findMatch(clause, REP_COUNT_PATTERN) ?? findMatch(clause, /(\d+) (?:reps|\w+[- ]?ups)\b/);
  return reps ? { sets: 1, reps: Number(reps) } : null;
}

export function answerWorkoutReport(text: string): ModelReply | null {
  const exercises = text.split(/, |;| and | then /).flatMap((clause) => {
    const [name] = listExerciseNames(clause);
    const setsAndReps = findSetsAndReps(clause) ?? findSingleSet(clause);
    return name && setsAndReps ? { name, ...setsAndReps, weight: findWeight(clause) } : [];
  });
  const sport = findOtherSport(text);
  const type = exercises.length > 0 ? 'strength' : findKeyword(text, SESSION_TYPE_KEYWORDS);
  const durationMin = findDurationMin(text);
  const distance = findDistance(text);
  const title = sport ?? type ?? (durationMin && findUnlistedActivity(text));
  // "A chicken leg" has a keyword of a type, but nothing else of a workout.
  const hasEvidence =
    sport ??
    durationMin ??
    distance ??
    exercises[0] ??
    findMatch(text, /\b(did|went|ran|finished)\b/);
  if (!title || !hasEvidence) return null;

  return createToolReply('logWorkout', {
    title,
    type: sport ? 'other' : (type ?? 'other'),
    durationMin,
    distance,
    exercises,
    day: listDays(text)[0],
  });
}

export function answerMeasurement(text: string): ModelReply | null {
  const weight =
    findMatch(
      text,
      /\b(?:weigh(?:t|ed|-in)?|scale)\b\D*(\d+(?:[.,]\d+)? ?(?:kg|kilos?|lbs?|pounds)?)/,
    ) ?? findMatch(text, BARE_WEIGHT_PATTERN);
  const waist = findMatch(text, /\bwaist\D*(\d+(?:[.,]\d+)? ?(?:cm|inches|in\b)?)/);
  const bodyFatPct = text.includes('body fat')
    ? Number(findMatch(text, /(\d+(?:\.\d+)?) ?(?:%|percent)/))
    : 0;
  if (!weight && !waist && !bodyFatPct) return null;
  return createToolReply('logBodyMetric', {
    weight,
    waist,
    bodyFatPct: bodyFatPct || null,
    day: listDays(text)[0],
  });
}

export function answerTechniqueQuestion(text: string): ModelReply | null {
  if (!/\b(how (do|to|should|can)|show me|teach me|form|technique)\b/.test(text)) return null;
  if (/\b(history|progress|best)\b/.test(text)) return null;
  const exercise =
    listExerciseNames(text)[0] ??
    findMatch(text, /\bhow (?:do i|to) do (?:an? |the )?([a-z -]{1,60})/);
  return exercise ? createToolReply('showExercise', { exercise }) : null;
}

export function answerComparisonRequest(text: string): ModelReply | null {
  if (!/\b(compare\w*|affect\w*|versus|vs|than last)\b|^why (was|did)\b/.test(text)) return null;
  const [day, otherDay] = listDays(text);
  return createToolReply('compareWorkouts', { workout: findWorkoutName(text), day, otherDay });
}
