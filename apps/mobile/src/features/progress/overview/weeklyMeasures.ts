import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { toDisplayValue } from '@workout-meal-log/domain/units';

import type { QuantityFormatter } from '../../../formatting/quantityFormatter';
import type { WorkoutTotals } from '../progressQueries';
import type { TrainingWeek } from './trainingWeeks';

const DISTANCE_TYPES = ['run', 'ride'] as const;

/** The time of all workouts, or the distance of one type. */
export type WeeklyMeasure = 'time' | (typeof DISTANCE_TYPES)[number];

interface MeasureDisplay {
  activityName: string;
  workoutNoun: string;
  axisUnit: string;
  getAxisValue: (week: TrainingWeek) => number;
  formatTotal: (week: TrainingWeek) => string;
}

export function listWeeklyMeasures(workouts: WorkoutTotals[]): WeeklyMeasure[] {
  const types = DISTANCE_TYPES.filter((type) =>
    workouts.some((workout) => workout.type === type && workout.distanceM),
  );
  return ['time', ...types];
}

/** Distance for someone who mostly runs or mostly rides, and otherwise time. */
export function getDefaultMeasure(workouts: WorkoutTotals[]): WeeklyMeasure {
  const mainMeasure = listWeeklyMeasures(workouts).find(
    (measure) => workouts.filter(({ type }) => type === measure).length > workouts.length / 2,
  );
  return mainMeasure ?? 'time';
}

export function getMeasureDisplay(
  measure: WeeklyMeasure,
  { units, formatDuration, formatQuantity }: QuantityFormatter,
): MeasureDisplay {
  if (measure === 'time') {
    return {
      activityName: 'Training',
      workoutNoun: 'session',
      axisUnit: 'h',
      getAxisValue: ({ durationSec }) => durationSec / SECONDS_PER_MINUTE / MINUTES_PER_HOUR,
      formatTotal: ({ durationSec }) => formatDuration(durationSec),
    };
  }
  return {
    activityName: measure === 'run' ? 'Running' : 'Cycling',
    workoutNoun: measure,
    axisUnit: units.distance.symbol,
    getAxisValue: ({ distanceM }) => toDisplayValue(distanceM, units.distance),
    formatTotal: ({ distanceM }) =>
      formatQuantity(distanceM, units.distance, { fractionDigits: 1 }),
  };
}
