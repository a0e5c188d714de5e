import { sumBy } from 'es-toolkit';

import type { SetValues, WorkoutType } from '../workouts';
import type { Routine } from './plannedWorkout';
import type { Step } from './step';

const METERS_PER_KM = 1000;
const SEC_PER_REP = 4;
const ASSUMED_REPS = 10;
const SET_SETUP_SEC = 30;
const ASSUMED_RUN_PACE_SEC_PER_KM = 360;
const ASSUMED_RIDE_PACE_SEC_PER_KM = 150;

function estimateSetSec(set: SetValues, step: Step, type: WorkoutType): number {
  switch (step.kind) {
    case 'reps':
      return SET_SETUP_SEC + (set.reps ?? ASSUMED_REPS) * SEC_PER_REP;
    case 'time':
    case 'rest':
      return set.durationSec ?? 0;
    case 'distance': {
      const assumedPaceSecPerKm =
        type === 'ride' ? ASSUMED_RIDE_PACE_SEC_PER_KM : ASSUMED_RUN_PACE_SEC_PER_KM;
      return ((set.distanceM ?? 0) / METERS_PER_KM) * (step.paceSecPerKm ?? assumedPaceSecPerKm);
    }
  }
}

/** Estimates the time of all sets and of the rests between them. */
export function estimateDurationSec({ steps, type }: Pick<Routine, 'steps' | 'type'>): number {
  const totalSec = sumBy(steps, (step) =>
    sumBy(step.sets, (set) => estimateSetSec(set, step, type) + step.restSec),
  );
  const finalRestSec = steps.at(-1)?.restSec ?? 0;
  return Math.round(totalSec - finalRestSec);
}
