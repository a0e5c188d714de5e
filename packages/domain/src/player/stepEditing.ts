import { pick } from 'es-toolkit';

import {
  changeStepLink,
  groupLinkedSteps,
  MAX_SET_COUNT,
  MAX_STEP_COUNT,
  moveLinkedStep,
  removeLinkedStep,
  type Step,
} from '../plans';
import type { SetValues } from '../workouts';
import { isSetInProgress, type PlayerSet, type PlayerState, type PlayerStep } from './playerState';
import {
  findSetEntry,
  getCurrentEntry,
  listPendingEntries,
  listSetEntries,
  type SetEntry,
} from './setOrder';
import { selectSet } from './setProgress';
import { updateSets, updateStep } from './updateSteps';

export type SetChanges = Partial<SetValues & Pick<PlayerSet, 'rpe'>>;

function getNextId(items: { id: number }[]): number {
  return items.reduce((maxId, { id }) => Math.max(maxId, id), 0) + 1;
}

function getNextSetId(steps: PlayerStep[]): number {
  return getNextId(steps.flatMap(({ sets }) => sets));
}

export function createPlayerSet(values: SetValues, id: number): PlayerSet {
  const prefilledWeightKg = values.weightKg;
  return {
    ...values,
    id,
    status: 'pending',
    rpe: null,
    prefilledWeightKg,
    isEdited: false,
    measured: null,
  };
}

/** Gives `step` and its sets ids that `existingSteps` do not use. */
function createPlayerStep(step: Step, existingSteps: PlayerStep[]): PlayerStep {
  const firstSetId = getNextSetId(existingSteps);
  const sets = step.sets.map((values, index) => createPlayerSet(values, firstSetId + index));
  return { ...step, id: getNextId(existingSteps), sets, firstRoundIndex: 0 };
}

/** Selects the next pending set of an exercise, other than `excludedSets`. */
export function selectPendingSet(state: PlayerState, excludedSets: PlayerSet[] = []): PlayerState {
  const nextEntry = listPendingEntries(state).find(
    ({ step, set }) => step.kind !== 'rest' && !excludedSets.includes(set),
  );
  return selectSet(state, nextEntry?.set.id ?? null);
}

function deselectSets(state: PlayerState, sets: PlayerSet[]): PlayerState {
  return sets.some(({ id }) => id === state.currentSetId) ? selectPendingSet(state, sets) : state;
}

export function addSteps(state: PlayerState, addedSteps: Step[]): PlayerState {
  const steps = [...state.steps];
  for (const step of addedSteps) steps.push(createPlayerStep(step, steps));
  const nextState = { ...state, steps: steps.slice(0, MAX_STEP_COUNT) };
  return state.currentSetId === null ? selectPendingSet(nextState) : nextState;
}

export function removeStep(state: PlayerState, stepId: number): PlayerState {
  const index = state.steps.findIndex(({ id }) => id === stepId);
  const step = state.steps[index];
  if (!step) return state;
  return { ...deselectSets(state, step.sets), steps: removeLinkedStep(state.steps, index) };
}

function findFirstPendingSetId(steps: PlayerStep[]): number | null {
  const entry = listSetEntries(steps).find(
    ({ step, set }) => step.kind !== 'rest' && set.status === 'pending',
  );
  return entry?.set.id ?? null;
}

/** A user who is following the order of the steps continues with the step that is now first. */
export function moveStep(state: PlayerState, stepId: number, offset: 1 | -1): PlayerState {
  const index = state.steps.findIndex(({ id }) => id === stepId);
  const steps = moveLinkedStep(state.steps, index, offset);
  const followsOrder = state.currentSetId === findFirstPendingSetId(state.steps);
  if (!followsOrder || isSetInProgress(state)) return { ...state, steps };
  return selectSet({ ...state, steps }, findFirstPendingSetId(steps));
}

function countPastSets({ sets }: PlayerStep): number {
  return sets.filter(({ status }) => status !== 'pending').length;
}

/** Puts the next set of every step in `group` in the same round. */
function alignRounds(group: PlayerStep[]): PlayerStep[] {
  const nextRoundIndex = Math.max(...group.map(countPastSets));
  return group.map((step) => ({ ...step, firstRoundIndex: nextRoundIndex - countPastSets(step) }));
}

export function linkStep(state: PlayerState, stepId: number, isLinkedToNext: boolean): PlayerState {
  const steps = state.steps.map((step) =>
    step.id === stepId ? changeStepLink(step, isLinkedToNext) : step,
  );
  const groups = groupLinkedSteps(steps).map((group) =>
    group.some(({ id }) => id === stepId) ? alignRounds(group) : group,
  );
  return { ...state, steps: groups.flat() };
}

/** Puts `replacement` in the position of a step. Sets that are done stay with their exercise. */
export function swapStep(state: PlayerState, stepId: number, replacement: Step): PlayerState {
  const index = state.steps.findIndex(({ id }) => id === stepId);
  const oldStep = state.steps[index];
  if (!oldStep) return state;

  const doneSets = oldStep.sets.filter(({ status }) => status === 'done');
  const newStep = {
    ...createPlayerStep(replacement, state.steps),
    isLinkedToNext: oldStep.isLinkedToNext,
    firstRoundIndex: oldStep.firstRoundIndex + doneSets.length,
  };
  const isInGroup = oldStep.isLinkedToNext || state.steps[index - 1]?.isLinkedToNext === true;
  const doneStep = { ...oldStep, sets: doneSets, isLinkedToNext: isInGroup };
  const newSteps = doneSets.length > 0 ? [doneStep, newStep] : [newStep];
  const steps = state.steps.flatMap((step) => (step === oldStep ? newSteps : [step]));

  const currentStep = getCurrentEntry(state)?.step ?? oldStep;
  if (currentStep !== oldStep) return { ...state, steps };
  return selectSet({ ...state, steps }, newStep.sets[0]?.id ?? null);
}

/** Passes the corrected weight of a done set on to the pending sets that had taken it over. */
function correctLaterWeights(
  state: PlayerState,
  { step, set, setIndex }: SetEntry,
  { weightKg }: SetChanges,
): PlayerState {
  if (set.status !== 'done' || weightKg === undefined) return state;
  const setIds = step.sets
    .slice(setIndex + 1)
    .filter((laterSet) => laterSet.status === 'pending' && !laterSet.isEdited)
    .filter((laterSet) => laterSet.kind === set.kind && laterSet.weightKg === set.weightKg)
    .map(({ id }) => id);
  return updateSets(state, setIds, { weightKg, prefilledWeightKg: weightKg });
}

/** A typed time or distance also corrects the measured one. */
export function editSet(state: PlayerState, setId: number, changes: SetChanges): PlayerState {
  const entry = findSetEntry(state, setId);
  if (!entry) return state;
  const { set } = entry;
  const measured = set.measured && {
    ...set.measured,
    ...pick(changes, ['durationSec', 'distanceM']),
  };
  const correctedState = correctLaterWeights(state, entry, changes);
  return updateSets(correctedState, [setId], { ...changes, measured, isEdited: true });
}

/** Appends a copy of the step's last set. */
export function addSet(state: PlayerState, stepId: number): PlayerState {
  const step = state.steps.find(({ id }) => id === stepId);
  const lastSet = step?.sets.at(-1);
  if (!step || !lastSet || step.sets.length >= MAX_SET_COUNT) return state;

  const set = createPlayerSet({ ...lastSet, kind: 'normal' }, getNextSetId(state.steps));
  const nextState = updateStep(state, stepId, { sets: [...step.sets, set] });
  const hasPendingSelection = getCurrentEntry(state)?.set.status === 'pending';
  return hasPendingSelection ? nextState : selectSet(nextState, set.id);
}

/** Removing the only set of a step removes the step. */
export function removeSet(state: PlayerState, setId: number): PlayerState {
  const entry = findSetEntry(state, setId);
  if (!entry) return state;
  const { step, set } = entry;
  if (step.sets.length === 1) return removeStep(state, step.id);

  const sets = step.sets.filter(({ id }) => id !== setId);
  return updateStep(deselectSets(state, [set]), step.id, { sets });
}
