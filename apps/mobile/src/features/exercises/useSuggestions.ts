import { type Exercise, listSimilarExercises } from '@workout-meal-log/domain/exercises';
import { intersection, union } from 'es-toolkit';

import { useLogQuery } from '../../account/useLogQuery';
import { readRecentExerciseIds } from './exerciseQueries';
import { useExercises } from './useExercises';

export interface Suggestions {
  title: string;
  exercises: Exercise[];
}

/** Returns the user's recent exercises, or the alternatives to one that is being replaced. */
export function useSuggestions(replacedExerciseId: string | null): Suggestions {
  const { exercises, getExercise } = useExercises();
  const recentIds = useLogQuery({
    key: ['recentExerciseIds'],
    dependsOn: ['workout'],
    read: readRecentExerciseIds,
  });
  const recentExercises = recentIds.map(getExercise);
  if (replacedExerciseId === null) return { title: 'Recent', exercises: recentExercises };

  const similarExercises = listSimilarExercises(exercises, getExercise(replacedExerciseId));
  const familiarExercises = intersection(similarExercises, recentExercises);
  return { title: 'Similar', exercises: union(familiarExercises, similarExercises) };
}
