import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { ExerciseResult } from '@workout-meal-log/domain/records';
import { UNITS } from '@workout-meal-log/domain/units';

import type { QuantityFormatter } from '../../../formatting/quantityFormatter';
import type { ColorName } from '../../../theme/colors';

/** One line of an exercise's chart. */
export interface ChartMeasure {
  field: keyof ExerciseResult;
  label: string;
  color: ColorName;
  /** The stored value of 1 on the axis. */
  storedValuePerUnit: number;
  formatValue: (storedValue: number) => string;
}

/** The main measure, then any other that shares its axis. */
export type ChartMeasures = [ChartMeasure, ...ChartMeasure[]];

function listWeightMeasures({ units, formatWeight }: QuantityFormatter): ChartMeasures {
  const { storedValuePerUnit } = units.weight;
  return [
    {
      field: 'weightKg',
      label: 'Best weight',
      color: 'training',
      storedValuePerUnit,
      formatValue: formatWeight,
    },
    {
      field: 'oneRepMaxKg',
      label: 'Estimated 1-rep max',
      color: 'chartReference',
      storedValuePerUnit,
      formatValue: (weightKg) => formatWeight(weightKg, { fractionDigits: 1 }),
    },
  ];
}

function getUnloadedMeasure(exercise: Exercise, formatter: QuantityFormatter): ChartMeasure {
  const line = { color: 'training', storedValuePerUnit: 1 } as const;
  switch (exercise.measure) {
    case 'reps':
      return {
        ...line,
        field: 'reps',
        label: 'Most reps',
        formatValue: (reps) => formatter.formatCount(reps, 'rep'),
      };
    case 'time':
      return {
        ...line,
        field: 'durationSec',
        label: 'Longest time',
        formatValue: formatter.formatStopwatch,
      };
    case 'distance': {
      const unit = exercise.category === 'strength' ? UNITS.metre : formatter.units.distance;
      return {
        ...line,
        field: 'distanceM',
        label: 'Longest distance',
        storedValuePerUnit: unit.storedValuePerUnit,
        formatValue: (distanceM) => formatter.formatQuantity(distanceM, unit),
      };
    }
  }
}

/** Charts weight when most of `results` have one, and otherwise what the exercise is counted in. */
export function listChartMeasures(
  exercise: Exercise,
  results: ExerciseResult[],
  formatter: QuantityFormatter,
): ChartMeasures {
  const loadedCount = results.filter(({ weightKg }) => weightKg !== null).length;
  const isLoaded = exercise.measure !== 'time' && loadedCount >= results.length / 2;
  if (!isLoaded) return [getUnloadedMeasure(exercise, formatter)];

  const measures = listWeightMeasures(formatter);
  return results.some(({ oneRepMaxKg }) => oneRepMaxKg !== null) ? measures : [measures[0]];
}
