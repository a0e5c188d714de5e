import { BUILT_IN_EXERCISES } from '@workout-meal-log/domain/exercises';
import { sortBy } from 'es-toolkit';

import { normalizeRequest } from './keywords';

const SHORT_NAMES = {
  bench: 'Bench press',
  squat: 'Back squat',
  squatted: 'Back squat',
  rdl: 'Romanian deadlift',
  curl: 'Dumbbell curl',
  row: 'Barbell row',
  pulldown: 'Lat pulldown',
  ohp: 'Overhead press',
  'shoulder press': 'Overhead press',
};

const NAMED_PHRASES = [
  ...Object.entries(SHORT_NAMES),
  ...BUILT_IN_EXERCISES.map(({ name }) => [normalizeRequest(name), name] as const),
];

function removeSeparators(phrase: string): string {
  return phrase.replace(/\W/g, '');
}

const NAMES_BY_KEY = new Map(
  NAMED_PHRASES.map(([phrase, name]) => [removeSeparators(phrase), name]),
);

// Longest first, so that "incline bench press" wins over "bench".
const PHRASE_SOURCES = sortBy(NAMED_PHRASES, [([phrase]) => -phrase.length]).map(([phrase]) =>
  phrase.replace(/\W+/g, '\\W?'),
);

export const EXERCISE_PATTERN = new RegExp(`\\b(${PHRASE_SOURCES.join('|')})(?:e?s|ed)?\\b`);

/** Returns the built-in exercises that `text` mentions, in the order of the text. */
export function listExerciseNames(text: string): string[] {
  const matches = [...text.matchAll(new RegExp(EXERCISE_PATTERN, 'g'))];
  return matches.flatMap(([, phrase = '']) => NAMES_BY_KEY.get(removeSeparators(phrase)) ?? []);
}

export function isHold(exerciseName: string): boolean {
  return BUILT_IN_EXERCISES.some(
    ({ name, measure }) => name === exerciseName && measure === 'time',
  );
}
