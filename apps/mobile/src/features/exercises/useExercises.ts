import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';

import { useLogQuery } from '../../account/useLogQuery';
import { readExerciseCatalog } from './exerciseQueries';

export function useExercises(): ExerciseCatalog {
  return useLogQuery({
    key: ['exerciseCatalog'],
    dependsOn: ['customExercise'],
    read: readExerciseCatalog,
  });
}
