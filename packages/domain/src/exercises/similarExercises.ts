import { intersection, orderBy } from 'es-toolkit';

import type { Exercise } from './exercise';
import { normalizeExerciseName } from './exerciseSearch';

/** The last word of a name, such as `squat` or `row`. */
function getMovementName({ name }: Exercise): string | undefined {
  return normalizeExerciseName(name).split(' ').at(-1);
}

/** Returns the exercises of the same type for the main muscle of `original`, the most similar first. */
export function listSimilarExercises(
  exercises: readonly Exercise[],
  original: Exercise,
): Exercise[] {
  const [mainMuscle] = original.primaryMuscles;
  if (!mainMuscle) return [];
  const candidates = exercises
    .filter(({ id, category }) => id !== original.id && category === original.category)
    .filter(({ primaryMuscles }) => primaryMuscles.includes(mainMuscle));
  return orderBy(
    candidates,
    [
      ({ loadType }) => loadType === original.loadType,
      (exercise) => getMovementName(exercise) === getMovementName(original),
      ({ primaryMuscles }) => intersection(primaryMuscles, original.primaryMuscles).length,
    ],
    ['desc'],
  );
}
