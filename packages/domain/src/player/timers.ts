import { MS_PER_SECOND } from '../dates';
import { getRouteDistance } from '../routes';
import {
  getTimerNowMs,
  isAwaitingStart,
  isEnduranceType,
  isSetInProgress,
  type PlayerState,
  type PlayerTimer,
} from './playerState';
import { getCurrentEntry, isTimedStep } from './setOrder';

export const COUNT_IN_SEC = 3;

export interface TimerReading {
  phase: PlayerTimer['phase'];
  elapsedSec: number;
  /** `null` for a timer without an end. */
  countdown: { remainingSec: number; totalSec: number } | null;
}

export function readTimer(state: PlayerState, nowMs: number): TimerReading | null {
  if (!state.timer) return null;
  const { phase, startedAtMs, endsAtMs } = state.timer;
  const elapsedSec = Math.max(getTimerNowMs(state, nowMs) - startedAtMs, 0) / MS_PER_SECOND;
  if (endsAtMs === null) return { phase, elapsedSec, countdown: null };

  const totalSec = (endsAtMs - startedAtMs) / MS_PER_SECOND;
  const remainingSec = Math.max(totalSec - elapsedSec, 0);
  return { phase, elapsedSec, countdown: { remainingSec, totalSec } };
}

export function createTimer(
  phase: PlayerTimer['phase'],
  startedAtMs: number,
  durationSec: number | null,
): PlayerTimer {
  const endsAtMs = durationSec ? startedAtMs + durationSec * MS_PER_SECOND : null;
  return { phase, startedAtMs, endsAtMs };
}

export function startWork(state: PlayerState, nowMs: number): PlayerState {
  const entry = getCurrentEntry(state);
  const durationSec = entry?.step.kind === 'time' ? entry.set.durationSec : null;
  return {
    ...state,
    timer: createTimer('work', nowMs, durationSec),
    setStartDistanceM: getRouteDistance(state.recentRoute),
  };
}

/** Starts the current set if it is timed, with its count-in if it has one. */
function startTimedSet(state: PlayerState, nowMs: number): PlayerState {
  const entry = getCurrentEntry(state);
  if (entry?.set.status !== 'pending' || !isTimedStep(state, entry.step)) return state;
  if (!entry.step.countIn) return startWork(state, nowMs);
  return { ...state, timer: createTimer('countIn', nowMs, COUNT_IN_SEC) };
}

export function endRest(state: PlayerState, nowMs: number): PlayerState {
  const restedState = { ...state, timer: null };
  return state.isAutoAdvancing ? startTimedSet(restedState, nowMs) : restedState;
}

export function skipRest(state: PlayerState, nowMs: number): PlayerState {
  return state.timer?.phase === 'rest' ? endRest(state, nowMs) : state;
}

export function adjustRest(state: PlayerState, deltaSec: number, nowMs: number): PlayerState {
  const { timer } = state;
  if (timer?.phase !== 'rest' || timer.endsAtMs === null) return state;
  const endsAtMs = timer.endsAtMs + deltaSec * MS_PER_SECOND;
  return endsAtMs > nowMs ? { ...state, timer: { ...timer, endsAtMs } } : endRest(state, nowMs);
}

export function shiftTimer(timer: PlayerTimer, offsetMs: number): PlayerTimer {
  const endsAtMs = timer.endsAtMs === null ? null : timer.endsAtMs + offsetMs;
  return { ...timer, startedAtMs: timer.startedAtMs + offsetMs, endsAtMs };
}

function canPause(state: PlayerState): boolean {
  return isEnduranceType(state.type) || isSetInProgress(state);
}

/** A rest between holds runs on, but the hold after it then waits for `playWorkout`. */
export function pauseWorkout(state: PlayerState, nowMs: number): PlayerState {
  if (!canPause(state)) return { ...state, isAutoAdvancing: false };
  return { ...state, pausedAtMs: getTimerNowMs(state, nowMs), isRouteInterrupted: true };
}

function endPause(state: PlayerState, nowMs: number): PlayerState {
  if (state.pausedAtMs === null) return state;
  const pauseMs = nowMs - state.pausedAtMs;
  const timer = state.timer && shiftTimer(state.timer, pauseMs);
  if (isAwaitingStart(state)) return { ...state, timer, pausedAtMs: null, startedAtMs: nowMs };
  return { ...state, timer, pausedAtMs: null, pausedDurationMs: state.pausedDurationMs + pauseMs };
}

/** Outside runs and rides only a hold can be paused, so leaving the hold ends the pause. */
export function endObsoletePause(state: PlayerState, nowMs: number): PlayerState {
  return canPause(state) ? state : endPause(state, nowMs);
}

/** Ends a pause, and starts the current timed set unless a timer is already running. */
export function playWorkout(state: PlayerState, nowMs: number): PlayerState {
  const playingState = { ...endPause(state, nowMs), isAutoAdvancing: true };
  return playingState.timer ? playingState : startTimedSet(playingState, nowMs);
}
