import { flatten, groupBy, orderBy } from 'es-toolkit';

import { createExerciseCatalog, type CustomExercise, type Exercise } from '../../exercises';
import type { ImportTask } from '../task';
import {
  createCustomExercise,
  deriveCustomExerciseId,
  type ExerciseUsage,
} from './createCustomExercise';
import { createExerciseFinder, createExerciseSuggester, createSpellingKey } from './exerciseNames';

export interface UnmatchedExercise {
  /** The exercise that is created unless the user matches the name to an existing one. */
  exercise: CustomExercise;
  setCount: number;
  /** Similar exercises, best first. */
  suggestions: Exercise[];
}

function mergeSpellings(usages: ExerciseUsage[]): ExerciseUsage[] {
  // The prefix keeps a name such as "constructor" apart from the properties of an object.
  const groups = groupBy(usages, ({ name }) => `name ${createSpellingKey(name)}`);
  return Object.values(groups).map((spellings) => ({
    name: spellings[0]?.name ?? '',
    sets: flatten(spellings.map(({ sets }) => sets)),
  }));
}

/**
 * Assigns the `exerciseId` of every set, and returns the exercises that must be created. Two names
 * that the file keeps apart stay apart: when both match one exercise, it goes to its own name or
 * else to the more used one.
 */
export function* resolveExercises(
  usages: ExerciseUsage[],
  customExercises: readonly CustomExercise[],
): ImportTask<UnmatchedExercise[]> {
  const { exercises } = createExerciseCatalog(customExercises);
  const findExercise = createExerciseFinder(exercises);
  const suggestExercises = createExerciseSuggester(exercises);
  const customExerciseIds = new Set(customExercises.map(({ id }) => id));
  const assignedIds = new Set<string>();
  const unmatchedExercises: UnmatchedExercise[] = [];

  function resolveExerciseId({ name, sets }: ExerciseUsage): string {
    const importedId = deriveCustomExerciseId(name);
    // An earlier import created it, and the user may have renamed or archived it since.
    if (customExerciseIds.has(importedId)) return importedId;
    const match = findExercise(name);
    if (match && !assignedIds.has(match.id)) return match.id;
    const exercise = createCustomExercise({ name, sets });
    unmatchedExercises.push({
      exercise,
      setCount: sets.length,
      suggestions: suggestExercises(name),
    });
    return exercise.id;
  }

  const nameKeys = new Set(exercises.map(({ name }) => createSpellingKey(name)));
  const rankedUsages = orderBy(
    mergeSpellings(usages),
    [({ name }) => nameKeys.has(createSpellingKey(name)), ({ sets }) => sets.length],
    ['desc', 'desc'],
  );
  for (const usage of rankedUsages) {
    const exerciseId = resolveExerciseId(usage);
    assignedIds.add(exerciseId);
    for (const set of usage.sets) set.exerciseId = exerciseId;
    yield 1;
  }
  return unmatchedExercises;
}
