import { clamp, maxBy, sumBy } from 'es-toolkit';

import { SECONDS_PER_MINUTE } from '../dates';
import {
  countRounds,
  estimateDurationSec,
  groupLinkedSteps,
  isWorkStep,
  MAX_SET_COUNT,
  removeLinkedStep,
  resizeSets,
  type Step,
  type WorkoutTemplate,
} from '../plans';
import { isEnduranceType } from '../player';
import type { UnitSystem } from '../units';
import { DISTANCE_RANGE_M, DURATION_RANGE_SEC } from '../workouts';
import { getDistanceIncrementM } from './enduranceWorkout';

export const HOLD_INCREMENT_SEC = 5;
const SET_COUNT_RANGE = { min: 2, max: 6 };

type WorkoutSteps = Pick<WorkoutTemplate, 'type' | 'steps'>;

/** Changes `value` by whole increments: at least one, and never down to zero or beyond `max`. */
function scaleByIncrements(value: number, factor: number, increment: number, max: number): number {
  const incrementCount = Math.max(1, Math.round((value * Math.abs(factor - 1)) / increment));
  const scaledValue = value + Math.sign(factor - 1) * incrementCount * increment;
  return clamp(scaledValue, Math.min(value, increment), max);
}

function scaleSets(step: Step, factor: number, incrementSec: number, units: UnitSystem): Step {
  const incrementM = getDistanceIncrementM(units);
  const sets = step.sets.map(({ durationSec, distanceM, ...set }) => ({
    ...set,
    durationSec:
      durationSec && scaleByIncrements(durationSec, factor, incrementSec, DURATION_RANGE_SEC.max),
    distanceM: distanceM && scaleByIncrements(distanceM, factor, incrementM, DISTANCE_RANGE_M.max),
  }));
  return { ...step, sets };
}

/** The longest step or group of intervals of a run or a ride. */
export function findMainGroup({ type, steps }: WorkoutSteps): Step[] {
  const groups = groupLinkedSteps(steps).filter((group) => group.some(isWorkStep));
  return maxBy(groups, (group) => estimateDurationSec({ type, steps: group })) ?? [];
}

/** Scales the main part of a run or a ride: its distance, its time or its number of intervals. */
export function scaleMainGroup(workout: WorkoutSteps, factor: number, units: UnitSystem): Step[] {
  const mainGroup = findMainGroup(workout);
  const hasIntervals = countRounds(mainGroup) > 1;
  return workout.steps.map((step) => {
    if (!mainGroup.includes(step)) return step;
    if (!hasIntervals) return scaleSets(step, factor, SECONDS_PER_MINUTE, units);
    const setCount = scaleByIncrements(step.sets.length, factor, 1, MAX_SET_COUNT);
    return { ...step, sets: resizeSets(step.sets, setCount) };
  });
}

export function scaleHolds(steps: Step[], factor: number, units: UnitSystem): Step[] {
  return steps.map((step) => scaleSets(step, factor, HOLD_INCREMENT_SEC, units));
}

/** Scales the set counts, then drops exercises from the end while that is closer to `targetSec`. */
function resizeStrengthSteps(
  { type, steps }: WorkoutSteps,
  factor: number,
  targetSec: number,
): Step[] {
  const computeErrorSec = (candidate: Step[]): number =>
    Math.abs(estimateDurationSec({ type, steps: candidate }) - targetSec);
  let resizedSteps = steps.map((step) => {
    const setCount = clamp(
      Math.round(step.sets.length * factor),
      SET_COUNT_RANGE.min,
      SET_COUNT_RANGE.max,
    );
    const warmUpCount = sumBy(step.sets, ({ kind }) => Number(kind === 'warmUp'));
    const sets = resizeSets(
      step.sets,
      Math.min(MAX_SET_COUNT, Math.max(setCount, warmUpCount + 1)),
    );
    return isWorkStep(step) ? { ...step, sets } : step;
  });
  while (resizedSteps.filter(isWorkStep).length > 1) {
    const fewerSteps = removeLinkedStep(resizedSteps, resizedSteps.findLastIndex(isWorkStep));
    if (computeErrorSec(fewerSteps) >= computeErrorSec(resizedSteps)) break;
    resizedSteps = fewerSteps;
  }
  return resizedSteps;
}

/** Returns the steps of `workout`, changed to take about `durationMin`. */
export function resizeWorkout(
  workout: WorkoutSteps,
  durationMin: number,
  units: UnitSystem,
): Step[] {
  const targetSec = durationMin * SECONDS_PER_MINUTE;
  const currentSec = estimateDurationSec(workout);
  if (currentSec === 0) return workout.steps;
  if (workout.type === 'yoga') return scaleHolds(workout.steps, targetSec / currentSec, units);
  if (!isEnduranceType(workout.type)) {
    return resizeStrengthSteps(workout, targetSec / currentSec, targetSec);
  }
  const mainSec = estimateDurationSec({ ...workout, steps: findMainGroup(workout) });
  return scaleMainGroup(workout, 1 + (targetSec - currentSec) / Math.max(1, mainSec), units);
}
