import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { Step } from '@workout-meal-log/domain/plans';

import { useExercises } from '../../exercises';

/** Returns `null` for a rest step. */
export function useStepExercise({ exerciseId }: Step): Exercise | null {
  const { getExercise } = useExercises();
  return exerciseId === null ? null : getExercise(exerciseId);
}
