import type { Exercise, ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { COOL_DOWN_NOTE, type Step, WARM_UP_NOTE } from '@workout-meal-log/domain/plans';
import { toStoredValue, UNITS, type UnitSystem } from '@workout-meal-log/domain/units';
import type { SetValues } from '@workout-meal-log/domain/workouts';
import { capitalize, compact, round } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

import type { GarminSport, GarminStep } from '../../../services/GarminWorkout';
import { getGarminExercise } from './garminExercises';

const MAX_DESCRIPTION_LENGTH = 512;
// The watch alerts outside the range, so a single value would alert all the time.
const SPEED_TOLERANCE = 0.04;
const SPEED_DECIMAL_COUNT = 3;

export interface ConversionContext extends Pick<ExerciseCatalog, 'getExercise'> {
  sport: GarminSport;
  units: UnitSystem;
}

export type UnnumberedStep = Omit<GarminStep, 'stepOrder'>;
type StepFields = Partial<UnnumberedStep>;

/** Lasts until the user presses the lap button. */
export const OPEN_STEP: UnnumberedStep = {
  type: 'WorkoutStep',
  description: '',
  intensity: 'ACTIVE',
  durationType: 'OPEN',
  durationValue: null,
  targetType: 'OPEN',
};

function convertDuration({ kind }: Step, { reps, durationSec, distanceM }: SetValues): StepFields {
  if (kind === 'reps' && reps) return { durationType: 'REPS', durationValue: reps };
  if (kind === 'time' && durationSec) return { durationType: 'TIME', durationValue: durationSec };
  if (kind === 'distance' && distanceM) {
    return { durationType: 'DISTANCE', durationValue: distanceM, durationValueType: 'METER' };
  }
  return {};
}

function convertPace({ paceSecPerKm }: Step, sport: GarminSport): StepFields {
  if (paceSecPerKm === null) return {};
  const speedMPerSec = toStoredValue(1, UNITS.kilometre) / paceSecPerKm;
  return {
    targetType: sport === 'CYCLING' ? 'SPEED' : 'PACE',
    targetValueLow: round(speedMPerSec * (1 - SPEED_TOLERANCE), SPEED_DECIMAL_COUNT),
    targetValueHigh: round(speedMPerSec * (1 + SPEED_TOLERANCE), SPEED_DECIMAL_COUNT),
  };
}

function convertLoad(exercise: Exercise, { weightKg }: SetValues, units: UnitSystem): StepFields {
  // Garmin would show assistance as a load.
  if (!weightKg || exercise.loadType === 'assisted') return {};
  return { weightValue: weightKg, weightDisplayUnit: units === 'metric' ? 'KILOGRAM' : 'POUND' };
}

function getIntensity({ notes }: Step, { kind }: SetValues): GarminStep['intensity'] {
  if (kind === 'warmUp' || notes === WARM_UP_NOTE) return 'WARMUP';
  return notes === COOL_DOWN_NOTE ? 'COOLDOWN' : 'ACTIVE';
}

function describeStep(exercise: Exercise, { effort, notes }: Step): string {
  const sentences = compact([exercise.name, effort && `${capitalize(effort)} effort`, notes]);
  return truncate(sentences.join('. '), { length: MAX_DESCRIPTION_LENGTH });
}

function convertRest(durationSec: number): UnnumberedStep[] {
  if (durationSec === 0) return [];
  return [
    { ...OPEN_STEP, intensity: 'REST', durationType: 'FIXED_REST', durationValue: durationSec },
  ];
}

/** Returns the steps for one set of `step`: its work, then its rest. */
export function convertSet(
  step: Step,
  set: SetValues,
  context: ConversionContext,
): UnnumberedStep[] {
  if (step.exerciseId === null) return convertRest(set.durationSec ?? 0);

  const exercise = context.getExercise(step.exerciseId);
  const work: UnnumberedStep = {
    ...OPEN_STEP,
    description: describeStep(exercise, step),
    intensity: getIntensity(step, set),
    ...convertDuration(step, set),
    ...convertPace(step, context.sport),
    ...(context.sport === 'STRENGTH_TRAINING' && {
      ...getGarminExercise(exercise.id),
      ...convertLoad(exercise, set, context.units),
    }),
  };
  return [work, ...convertRest(step.restSec)];
}
