import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { SetEntry } from '@workout-meal-log/domain/player';

import type { QuantityFormatter } from '../../formatting/quantityFormatter';
import { describeSet } from '../workouts';

/** `75 kg × 6 reps`. Outside a table no column names the units. */
export function describeSetTarget(
  { set }: SetEntry,
  exercise: Exercise,
  formatter: QuantityFormatter,
): string {
  if (!set.reps || !set.weightKg || exercise.loadType !== 'external') {
    return describeSet(set, exercise, formatter);
  }
  return `${formatter.formatWeight(set.weightKg)} × ${formatter.formatCount(set.reps, 'rep')}`;
}
