import type { EntityName } from '@workout-meal-log/domain/changes';

import type { QuantityFormatter } from '../../../formatting/quantityFormatter';

const ROW_NAMES: Record<EntityName, string> = {
  profile: 'profile setting',
  dailyTarget: 'calorie target',
  bodyMetric: 'weigh-in',
  foodEntry: 'food',
  savedFood: 'saved food',
  sleepNight: 'night',
  workout: 'workout',
  workoutSamples: 'workout recording',
  plannedWorkout: 'planned workout',
  routine: 'routine',
  customExercise: 'exercise',
  importBatch: 'file',
};

/** Returns a text such as `3 weigh-ins`. */
export function formatRowCount(
  entity: EntityName,
  rowCount: number,
  { formatCount }: QuantityFormatter,
): string {
  return formatCount(rowCount, ROW_NAMES[entity]);
}
