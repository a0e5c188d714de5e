import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { Workout } from '@workout-meal-log/domain/workouts';

import { buildSet, buildWorkout } from './workouts';

/** A workout of one working set. */
export function buildLiftWorkout(
  date: LocalDate,
  weightKg: number,
  exerciseId = 'bench-press',
): Workout {
  return buildWorkout({ date, sets: [buildSet({ exerciseId, weightKg })] });
}
