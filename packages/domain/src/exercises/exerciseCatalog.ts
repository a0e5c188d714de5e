import { sortBy } from 'es-toolkit';

import { BUILT_IN_EXERCISES, findBuiltInExercise } from './builtInExercises';
import type { CustomExercise, Exercise } from './exercise';

export interface ExerciseCatalog {
  /** The selectable exercises, sorted by name. Archived exercises are excluded. */
  exercises: readonly Exercise[];
  /** Also resolves archived ids, and returns an exercise of origin `unknown` for any other id. */
  getExercise: (id: string) => Exercise;
}

const DEFAULT_TEMPO_SEC = 3;

function convertCustomExercise(customExercise: CustomExercise): Exercise {
  const { id, name, category, equipment, loadType, measure, primaryMuscles, animationId } =
    customExercise;
  const animatedExercise = animationId === null ? undefined : findBuiltInExercise(animationId);
  return {
    id,
    name,
    category,
    equipment,
    loadType,
    measure,
    primaryMuscles,
    secondaryMuscles: [],
    aliases: [],
    origin: 'custom',
    tempoSec: animatedExercise?.tempoSec ?? DEFAULT_TEMPO_SEC,
    steps: animatedExercise?.steps ?? [],
    animationId: animatedExercise?.id ?? null,
  };
}

function createUnknownExercise(id: string): Exercise {
  return {
    id,
    name: 'Unknown exercise',
    category: 'strength',
    equipment: 'other',
    loadType: 'external',
    measure: 'reps',
    primaryMuscles: [],
    secondaryMuscles: [],
    aliases: [],
    origin: 'unknown',
    tempoSec: DEFAULT_TEMPO_SEC,
    steps: [],
    animationId: null,
  };
}

/** Returns the exercise `id`, given the custom exercise row with that id, if there is one. */
export function resolveExercise(id: string, customExercise: CustomExercise | null): Exercise {
  if (customExercise) return convertCustomExercise(customExercise);
  return findBuiltInExercise(id) ?? createUnknownExercise(id);
}

/** Combines the built-in exercises with one user's `customExercises`. */
export function createExerciseCatalog(customExercises: readonly CustomExercise[]): ExerciseCatalog {
  const customExercisesById = new Map(
    customExercises.map((exercise) => [exercise.id, convertCustomExercise(exercise)]),
  );

  function getExercise(id: string): Exercise {
    return customExercisesById.get(id) ?? resolveExercise(id, null);
  }

  const activeCustomExercises = customExercises
    .filter((exercise) => !exercise.isArchived)
    .map((exercise) => getExercise(exercise.id));
  const exercises = sortBy(
    [...BUILT_IN_EXERCISES, ...activeCustomExercises],
    [(exercise) => exercise.name.toLowerCase()],
  );
  return { exercises, getExercise };
}
