import { pick, sumBy, takeWhile } from 'es-toolkit';

import {
  isTimedStep,
  listSetEntries,
  pickSetValues,
  type PlayerState,
  type SetEntry,
} from '../player';
import { DISPLAY_UNITS, type UnitSystem } from '../units';
import {
  MAX_WATCH_SET_COUNT,
  type PhoneSnapshot,
  type WatchSet,
  type WatchWorkout,
} from './messages';

/** One step of the Digital Crown, in kilograms for `metric` and pounds for `imperial`. */
const WEIGHT_STEPS: Record<UnitSystem, number> = { metric: 0.5, imperial: 2.5 };

export type WatchSetText = Pick<WatchSet, 'title' | 'position' | 'target'>;

interface WatchWorkoutContext extends Pick<WatchWorkout, 'userId' | 'sequence'> {
  describeEntry: (entry: SetEntry) => WatchSetText;
}

export function getWatchUnits(unitSystem: UnitSystem): PhoneSnapshot['units'] {
  const { weight, distance } = DISPLAY_UNITS[unitSystem];
  return { weight, distance, weightStep: WEIGHT_STEPS[unitSystem] };
}

/** Returns the sets of the rest steps that directly follow `entries[index]`. */
export function listFollowingRests(entries: SetEntry[], index: number): SetEntry[] {
  return takeWhile(entries.slice(index + 1), ({ step }) => step.kind === 'rest');
}

/** Flattens the steps into one list of sets. Returns `null` above `MAX_WATCH_SET_COUNT` sets. */
export function toWatchWorkout(
  state: PlayerState,
  { userId, sequence, describeEntry }: WatchWorkoutContext,
): WatchWorkout | null {
  const entries = listSetEntries(state.steps);
  if (entries.length > MAX_WATCH_SET_COUNT) return null;

  const sets = entries.flatMap((entry, index): WatchSet[] => {
    const { step, set } = entry;
    if (step.kind === 'rest' || step.exerciseId === null) return [];
    const rests = listFollowingRests(entries, index);
    return [
      {
        ...pickSetValues(set),
        ...set.measured,
        ...describeEntry(entry),
        id: set.id,
        status: set.status,
        exerciseId: step.exerciseId,
        measure: step.kind,
        isTimed: isTimedStep(state, step),
        countIn: step.countIn,
        restSec: step.restSec + sumBy(rests, (rest) => rest.set.durationSec ?? 0),
      },
    ];
  });
  return {
    ...pick(state, ['plannedId', 'title', 'type', 'startedAtMs']),
    id: state.workoutId,
    userId,
    sequence,
    isIndoor: state.locationMode === 'indoor',
    sets,
    progress: pick(state, [
      'currentSetId',
      'timer',
      'isAutoAdvancing',
      'pausedAtMs',
      'pausedDurationMs',
      'lastSetElapsedSec',
    ]),
  };
}
