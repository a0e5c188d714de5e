import type { Exercise } from '@workout-meal-log/domain/exercises';
import {
  createOptionalNumberInputSchema,
  type DisplayUnits,
  formatNumberInput,
  type Unit,
  UNITS,
  type ValueRange,
} from '@workout-meal-log/domain/units';
import {
  DISTANCE_RANGE_M,
  LOAD_RANGE_KG,
  REPS_RANGE,
  type SetValues,
} from '@workout-meal-log/domain/workouts';
import type { z } from 'zod';

import type { QuantityFormatter } from '../../../formatting/quantityFormatter';
import { LOAD_SIGNS } from '../describeSets';
import { maskStopwatchInput, stopwatchInputSchema } from './stopwatchInput';

const SET_FIELDS = ['weightKg', 'reps', 'distanceM', 'durationSec'] as const;
const REPS_UNIT: Unit = { symbol: 'reps', storedValuePerUnit: 1, maxFractionDigits: 0 };

type SetField = (typeof SET_FIELDS)[number];

interface ColumnInput {
  inputMode: 'numeric' | 'decimal';
  formatInput: (storedValue: number) => string;
  /** Returns the text to display for the typed text. */
  maskInput: (text: string) => string;
  inputSchema: z.ZodType<number | null, string>;
}

/** One editable value of a set. */
export interface SetColumn extends ColumnInput {
  field: SetField;
  title: string;
  /** Completes an accessibility label, as in "Set 2 weight". */
  valueName: string;
  width: number;
}

function createNumberInput(unit: Unit, range: ValueRange): ColumnInput {
  return {
    inputMode: unit.maxFractionDigits === 0 ? 'numeric' : 'decimal',
    formatInput: (storedValue) => formatNumberInput(storedValue, unit),
    // A lone decimal separator is not a number yet, so it gets a leading zero.
    maskInput: (text) => text.replace(/^[.,]$/, '0$&'),
    inputSchema: createOptionalNumberInputSchema({ unit, range }),
  };
}

function listDefaultFields({ measure, loadType }: Exercise): SetField[] {
  const isLoaded = loadType !== 'bodyweight';
  switch (measure) {
    case 'reps':
      return ['weightKg', 'reps'];
    case 'time':
      return isLoaded ? ['weightKg', 'durationSec'] : ['durationSec'];
    case 'distance':
      return isLoaded ? ['weightKg', 'distanceM'] : ['distanceM', 'durationSec'];
  }
}

function getDistanceUnit({ category }: Exercise, units: DisplayUnits): Unit {
  return category === 'strength' ? UNITS.metre : units.distance;
}

function createColumn(
  field: SetField,
  exercise: Exercise,
  { units, formatStopwatch }: QuantityFormatter,
): SetColumn {
  switch (field) {
    case 'weightKg': {
      const title = `${LOAD_SIGNS[exercise.loadType]}${units.weight.symbol}`;
      const input = createNumberInput(units.weight, LOAD_RANGE_KG);
      return { field, title, valueName: 'weight', width: 76, ...input };
    }
    case 'reps': {
      const input = createNumberInput(REPS_UNIT, REPS_RANGE);
      return { field, title: 'Reps', valueName: 'reps', width: 60, ...input };
    }
    case 'distanceM': {
      const unit = getDistanceUnit(exercise, units);
      const input = createNumberInput(unit, DISTANCE_RANGE_M);
      return { field, title: unit.symbol, valueName: 'distance', width: 76, ...input };
    }
    case 'durationSec':
      return {
        field,
        title: 'Time',
        valueName: 'time',
        width: 84,
        inputMode: 'numeric',
        formatInput: formatStopwatch,
        maskInput: maskStopwatchInput,
        inputSchema: stopwatchInputSchema,
      };
  }
}

/** Returns the columns of `exercise`, and any other for which one of `storedSets` has a value. */
export function listSetColumns(
  exercise: Exercise,
  formatter: QuantityFormatter,
  storedSets: readonly SetValues[] = [],
): SetColumn[] {
  const defaultFields = listDefaultFields(exercise);
  const fields = SET_FIELDS.filter(
    (field) => defaultFields.includes(field) || storedSets.some((set) => set[field]),
  );
  return fields.map((field) => createColumn(field, exercise, formatter));
}
