import { isEqual, pick } from 'es-toolkit';

import type { LocalDate } from '../dates';
import { MAX_REST_SEC } from '../plans';
import {
  createPlayerState,
  listSetEntries,
  pickSetValues,
  type PlayerState,
  type PlayerStep,
  type StartRequest,
} from '../player';
import { createPlayerSet } from '../player/stepEditing';
import { mergeWatchSet } from './mergeWatchEvent';
import type { WatchEvent, WatchSet } from './messages';

function createEmptyStep(watchSet: WatchSet, id: number): PlayerStep {
  return {
    ...pick(watchSet, ['exerciseId', 'countIn']),
    id,
    kind: watchSet.measure,
    sets: [],
    restSec: Math.min(watchSet.restSec, MAX_REST_SEC),
    isLinkedToNext: false,
    firstRoundIndex: 0,
    paceSecPerKm: null,
    effort: null,
    notes: '',
  };
}

/** Makes one step of each run of sets with the same exercise. The sets keep their ids. */
function rebuildSteps(watchSets: WatchSet[]): PlayerStep[] {
  const steps: PlayerStep[] = [];
  for (const watchSet of watchSets) {
    const lastStep = steps.at(-1);
    if (lastStep?.exerciseId !== watchSet.exerciseId || lastStep.kind !== watchSet.measure) {
      steps.push(createEmptyStep(watchSet, steps.length + 1));
    }
    steps.at(-1)?.sets.push(createPlayerSet(pickSetValues(watchSet), watchSet.id));
  }
  return steps;
}

function hasSameSets(steps: PlayerStep[], watchSets: WatchSet[]): boolean {
  const entries = listSetEntries(steps).filter(({ step }) => step.kind !== 'rest');
  return isEqual(
    entries.map(({ step, set }) => [set.id, step.exerciseId, step.kind]),
    watchSets.map((set) => [set.id, set.exerciseId, set.measure]),
  );
}

/**
 * Creates the phone's copy of a workout that it does not have. The steps of `plan` keep their
 * supersets and notes, and are used unless the plan has changed since the watch received it.
 */
export function toPlayerState(
  { workout, isRecording }: WatchEvent,
  plan: Pick<StartRequest, 'steps' | 'routineId'> | null,
  date: LocalDate,
): PlayerState {
  const plannedState = createPlayerState(
    { steps: [], ...plan, ...pick(workout, ['title', 'type', 'plannedId']) },
    { workoutId: workout.id, date, nowMs: workout.startedAtMs },
  );
  const isPlanUnchanged = hasSameSets(plannedState.steps, workout.sets);
  const state: PlayerState = {
    ...plannedState,
    ...workout.progress,
    steps: isPlanUnchanged ? plannedState.steps : rebuildSteps(workout.sets),
    isRecordedByWatch: isRecording,
    // The watch measures the distance. The phone may have been left behind, so its GPS stays off.
    locationMode: 'watch',
  };
  return workout.sets.reduce(mergeWatchSet, state);
}
