import type { Step } from '@workout-meal-log/domain/plans';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';

import { joinDetails } from './joinDetails';
import type { QuantityFormatter } from './quantityFormatter';

export const EFFORT_LABELS: Record<NonNullable<Step['effort']>, string> = {
  easy: 'Easy',
  moderate: 'Steady',
  hard: 'Hard',
  max: 'All out',
};

interface PaceDisplay {
  label: 'Pace' | 'Speed';
  format: (paceSecPerKm: number | null) => string;
}

/** A ride shows its pace as a speed. */
export function getPaceDisplay(type: WorkoutType, formatter: QuantityFormatter): PaceDisplay {
  return type === 'ride'
    ? { label: 'Speed', format: formatter.formatSpeed }
    : { label: 'Pace', format: formatter.formatPace };
}

/** `4:30 /km · hard` or `30.0 km/h`. Empty for a step with neither a pace nor an effort. */
export function describeIntensity(
  { paceSecPerKm, effort }: Pick<Step, 'paceSecPerKm' | 'effort'>,
  type: WorkoutType,
  formatter: QuantityFormatter,
): string {
  return joinDetails([
    paceSecPerKm !== null && getPaceDisplay(type, formatter).format(paceSecPerKm),
    effort && EFFORT_LABELS[effort].toLowerCase(),
  ]);
}
