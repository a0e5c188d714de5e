import { MINUTES_PER_HOUR, MS_PER_SECOND, SECONDS_PER_MINUTE } from '../dates';
import { getElapsedSec, isEnduranceType, isSetInProgress, type PlayerState } from './playerState';
import { countSets } from './setOrder';

const MAX_GAP_AFTER_ALL_SETS_SEC = MINUTES_PER_HOUR * SECONDS_PER_MINUTE;
// Long enough for a user who checks off every set at the end of the workout.
const MAX_GAP_SEC = 3 * MINUTES_PER_HOUR * SECONDS_PER_MINUTE;

/**
 * Returns the time since the last completed set if the workout has evidently been forgotten, and
 * otherwise 0. A run, a ride and a workout without steps are logged for their time alone.
 */
export function getIdleSec(state: PlayerState, nowMs: number): number {
  if (isEnduranceType(state.type) || state.steps.length === 0 || isSetInProgress(state)) return 0;
  const gapSec = getElapsedSec(state, nowMs) - state.lastSetElapsedSec;
  const maxGapSec = countSets(state, 'pending') > 0 ? MAX_GAP_SEC : MAX_GAP_AFTER_ALL_SETS_SEC;
  return gapSec > maxGapSec ? gapSec : 0;
}

/** Counts the idle time as a pause. A workout without a completed set starts anew at `nowMs`. */
export function excludeIdleTime(state: PlayerState, nowMs: number): PlayerState {
  const idleMs = getIdleSec(state, nowMs) * MS_PER_SECOND;
  if (idleMs === 0) return state;
  if (countSets(state, 'done') > 0) {
    return { ...state, pausedDurationMs: state.pausedDurationMs + idleMs };
  }
  return { ...state, startedAtMs: nowMs, pausedDurationMs: 0, lastSetElapsedSec: 0 };
}
