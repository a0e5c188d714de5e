import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { EXERCISE_PATTERN, isHold, listExerciseNames } from './exerciseNames';
import { createToolReply } from './fakeReply';
import {
  DISTANCE_PATTERN,
  DURATION_PATTERNS,
  findDistance,
  findDurationMin,
  findKeyword,
  findMatch,
  findSetsAndReps,
  type KeywordTable,
  SESSION_TYPE_KEYWORDS,
  SETS_PATTERN,
  WEIGHT_PATTERN,
} from './keywords';
import { allowRepeats, hasOnlyKnownWords } from './knownWords';
import { findPastDay, PAST_DAY_PATTERN } from './pastDays';

const SPORT_KEYWORDS: KeywordTable = {
  'Jiu-jitsu': /\b(jiu[- ]?jitsu|bjj)\b/,
  Swim: /\b(swim\w*|swam)\b/,
  Walk: /\bwalk\w*\b/,
  Hike: /\bhik(e|ed|ing)\b/,
  Rowing: /\b(rowing|rowed|rower)\b/,
  HIIT: /\bhiit\b/,
  Climbing: /\b(climb|boulder)\w*\b/,
};
const OTHER_SPORT_PATTERN =
  /\b(tennis|padel|squash|badminton|pickleball|football|soccer|rugby|hockey|basketball|volleyball|golf|(?:kick)?boxing|muay thai|judo|karate|wrestling|pilates|skiing|surfing|dancing|elliptical|crossfit)\b/;

const REPORT_VERB_PATTERN = /\b(did|done|went|ran|rode|swam|played|finished|completed|log)\b/;
const REPORT_PATTERNS = [
  PAST_DAY_PATTERN,
  ...allowRepeats([
    REPORT_VERB_PATTERN,
    /\b(had|got|hit|held|took|was|managed|back from|(before|after) work|lunch(time)?)\b/,
    /\b(class|session|workout|practice|training|game|match|reps?|easy|hard|quick|slow|long)\b/,
    /\b(treadmill|park|pool|trail|outside|home|dog|friends?|kettlebell|barbell)\b/,
  ]),
];

// A number without a unit, as in "85 kg for 5", "50 push-ups" or "a 90 second plank".
const REP_COUNT_PATTERN =
  /((?<=\bdid |\bfor |x ?)\d+\b(?![.,]\d| ?(?:k|m\b|mi|lb|h\b|hour|set))|\d+(?= (?:reps|sec|\w+[- ]?ups\b)))/;

export function findOtherSport(text: string): string | null {
  return findKeyword(text, SPORT_KEYWORDS) ?? findMatch(text, OTHER_SPORT_PATTERN);
}

function readExercise(clause: string): object | null {
  const [name] = listExerciseNames(clause);
  const setsAndReps = findSetsAndReps(clause);
  const reps = findMatch(clause, REP_COUNT_PATTERN);
  if (!name || !(setsAndReps ?? reps)) return null;

  const knownPatterns = [
    setsAndReps ? SETS_PATTERN : REP_COUNT_PATTERN,
    findMatch(clause, WEIGHT_PATTERN) ?? '',
    EXERCISE_PATTERN,
    isHold(name) ? /\b(x|secs?|seconds?)\b/ : /\bx\b/,
    ...REPORT_PATTERNS,
  ];
  if (!hasOnlyKnownWords(clause, knownPatterns)) return null;
  const amount = setsAndReps ?? { sets: 1, reps: Number(reps) };
  return { name, ...amount, weight: findMatch(clause, WEIGHT_PATTERN) };
}

function listActivityPatterns(activity: string): RegExp[] {
  const pattern = SPORT_KEYWORDS[activity] ?? SESSION_TYPE_KEYWORDS[activity];
  return pattern ? allowRepeats([pattern]) : [OTHER_SPORT_PATTERN];
}

export function answerWorkoutReport(text: string, today: LocalDate): ModelReply | null {
  const clauses = text.split(/[,;:] (?:and |then )*| and (?:then )?| then /);
  const exercises = clauses.flatMap((clause) => readExercise(clause) ?? []);
  const remainder = clauses.filter((clause) => !readExercise(clause)).join(', ');

  const sport = findOtherSport(remainder);
  const type = exercises.length > 0 ? 'strength' : findKeyword(remainder, SESSION_TYPE_KEYWORDS);
  const title = sport ?? type ?? findMatch(remainder, /\b(workout)\b/);
  const durationMin = findDurationMin(remainder);
  const distance = findDistance(remainder);
  const hasEvidence = durationMin ?? distance ?? exercises[0] ?? REPORT_VERB_PATTERN.test(text);
  if (!title || !hasEvidence) return null;

  const knownPatterns = [
    ...REPORT_PATTERNS,
    ...DURATION_PATTERNS,
    DISTANCE_PATTERN,
    ...listActivityPatterns(title),
  ];
  if (!hasOnlyKnownWords(remainder, knownPatterns)) return null;

  return createToolReply('logWorkout', {
    title,
    type: sport ? 'other' : (type ?? 'other'),
    durationMin,
    distance,
    exercises,
    day: findPastDay(text, today),
  });
}
