import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { Exercise, LoadType } from '@workout-meal-log/domain/exercises';
import type { SetValues } from '@workout-meal-log/domain/workouts';
import { compact, sumBy, uniq } from 'es-toolkit';

import { NO_BREAK_SPACE, type QuantityFormatter } from '../../formatting/quantityFormatter';

type LoadedExercise = Pick<Exercise, 'loadType'>;

export const EMPTY_VALUE = '–';
const MULTIPLICATION_SIGN = `${NO_BREAK_SPACE}×${NO_BREAK_SPACE}`;

/** Marks a weight as added to body weight, or as subtracted from it. */
export const LOAD_SIGNS: Record<LoadType, string> = {
  external: '',
  bodyweight: '+',
  assisted: '−',
};

/** `40 kg`, `+10 kg` or `−20 kg` */
function describeLoad(
  weightKg: number,
  exercise: LoadedExercise,
  formatter: QuantityFormatter,
): string {
  return `${LOAD_SIGNS[exercise.loadType]}${formatter.formatWeight(weightKg)}`;
}

/** `45 s`, `5 min` or `1:30`; never rounded. */
function describeDuration(durationSec: number, formatter: QuantityFormatter): string {
  const hasOneUnit = durationSec < SECONDS_PER_MINUTE || durationSec % SECONDS_PER_MINUTE === 0;
  return hasOneUnit
    ? formatter.formatDuration(durationSec)
    : formatter.formatStopwatch(durationSec);
}

/** Returns the set's nonzero values other than its reps. */
function listQuantities(
  { distanceM, durationSec, weightKg }: SetValues,
  exercise: LoadedExercise,
  formatter: QuantityFormatter,
): string[] {
  return compact([
    distanceM && formatter.formatDistance(distanceM),
    durationSec && describeDuration(durationSec, formatter),
    weightKg && describeLoad(weightKg, exercise, formatter),
  ]);
}

/** One set: `80 × 5`, `+10 × 8`, `12 reps`, `45 s` or `5 km · 25:40`. */
export function describeSet(
  set: SetValues,
  exercise: LoadedExercise,
  formatter: QuantityFormatter,
): string {
  if (set.reps === null) return listQuantities(set, exercise, formatter).join(' · ') || EMPTY_VALUE;
  if (!set.weightKg) return formatter.formatCount(set.reps, 'rep');

  const weight = formatter.formatValue(set.weightKg, formatter.units.weight);
  return `${LOAD_SIGNS[exercise.loadType]}${weight}${MULTIPLICATION_SIGN}${set.reps}`;
}

/**
 * The sets of one exercise: `3 × 8 · 40 kg` or `3 × 45 s` when they are equal, and otherwise
 * `4 sets · up to 82.5 kg`. Every set in `sets` is counted, so filter out skipped ones first.
 */
export function describeSets(
  sets: readonly SetValues[],
  exercise: LoadedExercise,
  formatter: QuantityFormatter,
): string {
  const descriptions = sets.map((set) =>
    compact([set.reps, ...listQuantities(set, exercise, formatter)]).join(' · '),
  );
  const [firstDescription] = descriptions;
  if (firstDescription && uniq(descriptions).length === 1) {
    const isSingleEffort = sets.length === 1 && !sets[0]?.reps;
    return isSingleEffort
      ? firstDescription
      : `${sets.length}${MULTIPLICATION_SIGN}${firstDescription}`;
  }

  const setCount = formatter.formatCount(sets.length, 'set');
  const maxWeightKg = Math.max(0, ...sets.map((set) => set.weightKg ?? 0));
  if (maxWeightKg > 0 && exercise.loadType !== 'assisted') {
    return `${setCount} · up to ${describeLoad(maxWeightKg, exercise, formatter)}`;
  }
  const repCount = sumBy(sets, (set) => set.reps ?? 0);
  return repCount > 0 ? `${setCount} · ${formatter.formatCount(repCount, 'rep')}` : setCount;
}
