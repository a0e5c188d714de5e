import { BUILT_IN_EXERCISES, normalizeExerciseName } from '@workout-meal-log/domain/exercises';
import { escapeRegExp, sortBy } from 'es-toolkit';

import { normalizeRequest } from './keywords';

const SHORT_NAMES = {
  bench: 'Bench press',
  squat: 'Back squat',
  squatted: 'Back squat',
  rdl: 'Romanian deadlift',
  curl: 'Dumbbell curl',
  row: 'Barbell row',
  pulldown: 'Lat pulldown',
  'shoulder press': 'Overhead press',
  pushup: 'Push-up',
  pullup: 'Pull-up',
};

const NAMES_BY_PHRASE = new Map([
  ...Object.entries(SHORT_NAMES),
  ...BUILT_IN_EXERCISES.map(
    ({ name }) => [normalizeExerciseName(normalizeRequest(name)), name] as const,
  ),
]);

// Longest first, so that "incline bench press" wins over "bench".
const PHRASES = sortBy([...NAMES_BY_PHRASE], [([phrase]) => -phrase.length]).map(([phrase]) =>
  escapeRegExp(phrase),
);
const EXERCISE_PATTERN = new RegExp(`\\b(${PHRASES.join('|')})(?:e?s|ed)?\\b`, 'g');

/** Returns the built-in exercises that `text` mentions, in the order of the text. */
export function listExerciseNames(text: string): string[] {
  const matches = [...normalizeExerciseName(text).matchAll(EXERCISE_PATTERN)];
  return matches.flatMap(([, phrase = '']) => NAMES_BY_PHRASE.get(phrase) ?? []);
}
