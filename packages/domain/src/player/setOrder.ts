import { range } from 'es-toolkit';

import { groupLinkedSteps } from '../plans';
import { isEnduranceType, type PlayerSet, type PlayerState, type PlayerStep } from './playerState';

/** A set with the step that holds it. */
export interface SetEntry {
  step: PlayerStep;
  set: PlayerSet;
  setIndex: number;
}

function listGroupEntries(group: PlayerStep[]): SetEntry[] {
  const roundCount = Math.max(...group.map((step) => step.firstRoundIndex + step.sets.length));
  return range(roundCount).flatMap((roundIndex) =>
    group.flatMap((step) => {
      const setIndex = roundIndex - step.firstRoundIndex;
      const set = step.sets[setIndex];
      return set ? [{ step, set, setIndex }] : [];
    }),
  );
}

/** Returns every set in the order of performance. Linked steps alternate set by set. */
export function listSetEntries(steps: PlayerStep[]): SetEntry[] {
  return groupLinkedSteps(steps).flatMap(listGroupEntries);
}

function listExerciseEntries(state: PlayerState): SetEntry[] {
  return listSetEntries(state.steps).filter(({ step }) => step.kind !== 'rest');
}

/** Returns `null` for a set of a rest step, which the user neither selects nor completes. */
export function findSetEntry(state: PlayerState, setId: number | null): SetEntry | null {
  return listExerciseEntries(state).find(({ set }) => set.id === setId) ?? null;
}

export function getCurrentEntry(state: PlayerState): SetEntry | null {
  return findSetEntry(state, state.currentSetId);
}

/** Returns the pending sets of the current group, then of later groups, then of earlier ones. */
export function listPendingEntries(state: PlayerState): SetEntry[] {
  const groups = groupLinkedSteps(state.steps).map(listGroupEntries);
  const currentGroupIndex = groups.findIndex((entries) =>
    entries.some(({ set }) => set.id === state.currentSetId),
  );
  const firstGroupIndex = Math.max(currentGroupIndex, 0);
  return [...groups.slice(firstGroupIndex), ...groups.slice(0, firstGroupIndex)]
    .flat()
    .filter(({ set }) => set.status === 'pending');
}

/** Returns the set to perform next: the current one, unless the user has gone back to a done set. */
export function getUpcomingEntry(state: PlayerState): SetEntry | null {
  const entry = getCurrentEntry(state);
  if (entry?.set.status === 'pending') return entry;
  return listPendingEntries(state).find(({ step }) => step.kind !== 'rest') ?? null;
}

/** Counts the sets of exercises; rest steps are left out. */
export function countSets(state: PlayerState, status: PlayerSet['status']): number {
  return listExerciseEntries(state).filter(({ set }) => set.status === status).length;
}

/** A timed step is measured by the timer or GPS. The values of any other step are typed. */
export function isTimedStep(state: PlayerState, step: PlayerStep): boolean {
  return step.kind === 'time' || (step.kind === 'distance' && isEnduranceType(state.type));
}

/** Returns the steps other than rests. */
export function listExerciseSteps(state: PlayerState): PlayerStep[] {
  return state.steps.filter(({ kind }) => kind !== 'rest');
}
