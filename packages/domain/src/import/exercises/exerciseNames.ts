import { memoize, orderBy, partition, union } from 'es-toolkit';

import { type Exercise, findExerciseByName } from '../../exercises';
import { normalizeLabel } from '../cells/text';

const MAX_SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_SIMILARITY = 0.4;

const EQUIPMENT_WORDS = new Set(['barbell', 'dumbbell', 'kettlebell', 'cable', 'machine', 'smith']);
const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['kb', 'kettlebell'],
]);

/** Returns the words of `name`, singular and with abbreviations expanded. */
function splitWords(name: string): string[] {
  return normalizeLabel(name)
    .split(' ')
    .map((word) => word.replace(/(ch|ss|fly)es$/, '$1').replace(/(.[^s])s$/, '$1'))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}

/**
 * Returns the same key for two spellings of one name: `DB Pull-Overs` and `Pullover (Dumbbell)`.
 * Only equipment words may move, because "high to low" and "low to high" are different lifts.
 */
export function createSpellingKey(name: string): string {
  const [equipmentWords, otherWords] = partition(splitWords(name), (word) =>
    EQUIPMENT_WORDS.has(word),
  );
  return [...otherWords, ...equipmentWords].join('');
}

/** Returns a function that finds one of `exercises` by any spelling of its name or an alias. */
export function createExerciseFinder(
  exercises: readonly Exercise[],
): (name: string) => Exercise | undefined {
  // Names come last, so that they replace an alias with the same key.
  const exercisesByKey = new Map([
    ...exercises.flatMap((exercise) =>
      exercise.aliases.map((alias) => [createSpellingKey(alias), exercise] as const),
    ),
    ...exercises.map((exercise) => [createSpellingKey(exercise.name), exercise] as const),
  ]);
  return (name) =>
    findExerciseByName(exercises, name) ?? exercisesByKey.get(createSpellingKey(name));
}

/** Returns the share of common words, or 0 when only the equipment is the same. */
function computeSimilarity(words: string[], otherWords: string[]): number {
  const commonWords = words.filter((word) => otherWords.includes(word));
  if (commonWords.every((word) => EQUIPMENT_WORDS.has(word))) return 0;
  return commonWords.length / union(words, otherWords).length;
}

/** Returns a function that lists those of `exercises` whose names are closest to a name. */
export function createExerciseSuggester(
  exercises: readonly Exercise[],
): (name: string) => Exercise[] {
  const listNameWords = memoize(({ name, aliases }: Exercise) =>
    [name, ...aliases].map(splitWords),
  );

  return (name) => {
    const words = splitWords(name);
    const candidates = exercises
      .map((exercise) => {
        const similarities = listNameWords(exercise).map((other) =>
          computeSimilarity(words, other),
        );
        return { exercise, similarity: Math.max(...similarities) };
      })
      .filter(({ similarity }) => similarity >= MIN_SUGGESTION_SIMILARITY);
    return orderBy(candidates, ['similarity'], ['desc'])
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ exercise }) => exercise);
  };
}
