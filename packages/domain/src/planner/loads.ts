import { clamp, round } from 'es-toolkit';

import type { Equipment } from '../exercises';
import { BARBELL_EQUIPMENT } from '../player';
import { estimateOneRepMax } from '../records';
import { DISPLAY_UNITS, toStoredValue, type UnitSystem } from '../units';
import { LOAD_RANGE_KG } from '../workouts';

export const REDUCTION_FACTOR = 0.9;
// Beyond the range of the one-rep-max formula, the maximum is cautiously taken as twice the load.
const HIGH_REPS_FACTOR = 2;

/** Kilograms for `metric`, pounds for `imperial`. */
type DisplayWeights = Record<UnitSystem, number>;

const WEIGHT_STACK = {
  increment: { metric: 2.5, imperial: 5 },
  start: { metric: 10, imperial: 20 },
};

const LOAD_RULES: Record<Equipment, { increment: DisplayWeights; start: DisplayWeights }> = {
  barbell: {
    increment: { metric: 2.5, imperial: 5 },
    start: {
      metric: BARBELL_EQUIPMENT.metric.barWeights[0],
      imperial: BARBELL_EQUIPMENT.imperial.barWeights[0],
    },
  },
  dumbbell: { increment: { metric: 2, imperial: 5 }, start: { metric: 4, imperial: 10 } },
  kettlebell: { increment: { metric: 4, imperial: 5 }, start: { metric: 8, imperial: 15 } },
  machine: WEIGHT_STACK,
  cable: WEIGHT_STACK,
  bodyweight: WEIGHT_STACK,
  other: WEIGHT_STACK,
};

function getLoadIncrementKg(equipment: Equipment, units: UnitSystem): number {
  return toStoredValue(LOAD_RULES[equipment].increment[units], DISPLAY_UNITS[units].weight);
}

/** A load for an exercise without history: the empty bar, or a light weight. */
export function getStartingLoadKg(equipment: Equipment, units: UnitSystem): number {
  return toStoredValue(LOAD_RULES[equipment].start[units], DISPLAY_UNITS[units].weight);
}

/** Rounds down to a whole number of increments, and at least one. */
export function roundLoadDown(weightKg: number, equipment: Equipment, units: UnitSystem): number {
  const incrementKg = getLoadIncrementKg(equipment, units);
  // Rounding first removes the floating-point error of a converted weight.
  const incrementCount = Math.floor(round(weightKg / incrementKg, 2));
  return clamp(incrementCount, 1, Math.floor(LOAD_RANGE_KG.max / incrementKg)) * incrementKg;
}

/** Returns the next loadable weight above `weightKg`. */
export function increaseLoad(weightKg: number, equipment: Equipment, units: UnitSystem): number {
  return roundLoadDown(weightKg + getLoadIncrementKg(equipment, units), equipment, units);
}

/** Like `roundLoadDown`, but a load that started on the standard bar never drops below that bar. */
function roundScaledLoad(
  originalKg: number,
  factor: number,
  equipment: Equipment,
  units: UnitSystem,
): number {
  const barKg = equipment === 'barbell' ? getStartingLoadKg(equipment, units) : 0;
  return Math.max(
    roundLoadDown(originalKg * factor, equipment, units),
    Math.min(originalKg, barKg),
  );
}

export function reduceLoad(weightKg: number, equipment: Equipment, units: UnitSystem): number {
  return Math.min(weightKg, roundScaledLoad(weightKg, REDUCTION_FACTOR, equipment, units));
}

/** Returns the loadable weight that is as hard for `targetReps` as `set` was. */
export function convertLoad(
  set: { weightKg: number; reps: number },
  targetReps: number,
  equipment: Equipment,
  units: UnitSystem,
): number {
  const setFactor = estimateOneRepMax(1, set.reps);
  if (set.reps === targetReps || setFactor === null) return set.weightKg;
  const targetFactor = estimateOneRepMax(1, targetReps) ?? HIGH_REPS_FACTOR;
  return roundScaledLoad(set.weightKg, setFactor / targetFactor, equipment, units);
}
