import type { PlayerSet, PlayerState, PlayerStep } from './playerState';

export function updateStep(
  state: PlayerState,
  stepId: number,
  changes: Partial<PlayerStep>,
): PlayerState {
  const steps = state.steps.map((step) => (step.id === stepId ? { ...step, ...changes } : step));
  return { ...state, steps };
}

export function updateSets(
  state: PlayerState,
  setIds: number[],
  changes: Partial<PlayerSet>,
): PlayerState {
  const steps = state.steps.map((step) => ({
    ...step,
    sets: step.sets.map((set) => (setIds.includes(set.id) ? { ...set, ...changes } : set)),
  }));
  return { ...state, steps };
}
