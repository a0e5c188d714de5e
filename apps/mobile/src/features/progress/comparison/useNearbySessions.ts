import type { Workout } from '@workout-meal-log/domain/workouts';

import { useLogQuery } from '../../../account/useLogQuery';
import { readNearbySessions } from './comparisonQueries';

export function useNearbySessions(workout: Workout): Workout[] {
  return useLogQuery({
    key: ['nearbySessions', workout.type, workout.date],
    dependsOn: ['workout'],
    read: (database) => readNearbySessions(database, workout),
  });
}
