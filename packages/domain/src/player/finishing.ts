import { excludeIdleTime, getIdleSec } from './idleTime';
import { getTimerNowMs, isAwaitingStart, isEnduranceType, type PlayerState } from './playerState';
import { countSets, getCurrentEntry, isTimedStep, listPendingEntries } from './setOrder';
import { advanceTimers, completeSet } from './setProgress';
import { getSetDistance } from './tracking';
import { updateSets } from './updateSteps';

/** The timer or GPS has measured a part of the current set. */
function hasPartialSet(state: PlayerState): boolean {
  if (state.timer?.phase !== 'work') return false;
  return getCurrentEntry(state)?.step.kind === 'time' || getSetDistance(state) > 0;
}

/** A workout of sets needs one that is done or under way. Any other is logged for its time alone. */
export function hasAnythingToLog(state: PlayerState): boolean {
  if (countSets(state, 'done') > 0 || hasPartialSet(state)) return true;
  if (isEnduranceType(state.type)) return !isAwaitingStart(state);
  return state.steps.length === 0 && state.type !== 'strength';
}

/** The user has completed sets and then left without finishing. */
export function isForgotten(state: PlayerState, nowMs: number): boolean {
  return countSets(state, 'done') > 0 && getIdleSec(state, nowMs) > 0;
}

/** Counts the sets that Finish would mark as skipped. */
export function countRemainingSets(state: PlayerState): number {
  return countSets(state, 'pending') - (hasPartialSet(state) ? 1 : 0);
}

/** Returns the sets that the user has typed in and could complete, but has not. */
export function listEditedSetIds(state: PlayerState): number[] {
  return listPendingEntries(state)
    .filter(({ step, set }) => set.isEdited && !isTimedStep(state, step))
    .filter(({ step, set }) => step.kind !== 'reps' || set.reps !== null)
    .map(({ set }) => set.id);
}

export function completeEditedSets(state: PlayerState): PlayerState {
  return updateSets(state, listEditedSetIds(state), { status: 'done' });
}

/** Returns the state that Finish logs: a running set counts as far as it got, and idle time does not. */
export function stopWorkout(state: PlayerState, nowMs: number): PlayerState {
  const timerNowMs = getTimerNowMs(state, nowMs);
  const advancedState = advanceTimers(state, timerNowMs);
  return hasPartialSet(advancedState)
    ? completeSet(advancedState, advancedState.currentSetId, timerNowMs)
    : excludeIdleTime(advancedState, nowMs);
}
