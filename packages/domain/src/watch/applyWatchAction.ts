// apps/mobile/targets/watch/Model/WatchActions.swift implements the same rules.
import { isEnduranceType } from '../player';
import type { WatchWorkout } from './messages';
import { recordEvent, setWorkout, type WatchState, type WatchSummary } from './watchState';
import {
  advanceTimers,
  completeSet,
  editReps,
  editWeight,
  getClockMs,
  getCurrentSet,
  pauseWorkout,
  playWorkout,
  skipStep,
} from './workoutActions';

type WorkoutAction =
  | { type: 'tick' | 'play' | 'pause' | 'completeSet' | 'skip' | 'finish' | 'discard' }
  | { type: 'editReps'; reps: number }
  | { type: 'editWeight'; weightKg: number | null }
  | { type: 'recordTotals'; distanceM: number; kcal: number };

export type WatchAction =
  | WorkoutAction
  | { type: 'start'; template: WatchWorkout; workoutId: string }
  | { type: 'setRecording'; isRecording: boolean }
  | { type: 'reportFailedSave'; summary: WatchSummary }
  | { type: 'dismissSummary' };

function recordProgress(state: WatchState, workout: WatchWorkout, atMs: number): WatchState {
  return recordEvent(state, { type: 'update', atMs, workout, isProgressChanged: true });
}

/** Records a change that leaves the phone's current set and timer as they are. */
function recordValues(state: WatchState, workout: WatchWorkout, atMs: number): WatchState {
  return recordEvent(state, { type: 'update', atMs, workout, isProgressChanged: false });
}

function getCoveredM({ session }: WatchState): number {
  return session.distanceM - session.setStartDistanceM;
}

function completeCurrentSet(state: WatchState, workout: WatchWorkout, nowMs: number): WatchWorkout {
  return completeSet(workout, getClockMs(workout, nowMs), getCoveredM(state));
}

function completeCoveredSet(state: WatchState, workout: WatchWorkout, nowMs: number): WatchState {
  const set = getCurrentSet(workout);
  const isRunning = workout.progress.timer?.phase === 'work' && set?.measure === 'distance';
  if (!isRunning || !set.distanceM || getCoveredM(state) < set.distanceM) return state;
  return recordProgress(state, completeCurrentSet(state, workout, nowMs), nowMs);
}

/** A set that is under way counts as far as it was measured. */
function finishWorkout(state: WatchState, runningWorkout: WatchWorkout, atMs: number): WatchState {
  const isMeasured = getCurrentSet(runningWorkout)?.measure === 'time' || getCoveredM(state) > 0;
  const hasPartialSet = runningWorkout.progress.timer?.phase === 'work' && isMeasured;
  const workout = hasPartialSet ? completeCurrentSet(state, runningWorkout, atMs) : runningWorkout;
  return recordEvent(state, { type: 'finish', atMs, workout, isProgressChanged: false });
}

function applyWorkoutAction(state: WatchState, action: WorkoutAction, atMs: number): WatchState {
  const { workout } = state;
  if (!workout) return state;
  switch (action.type) {
    case 'tick':
      return state;
    case 'play':
      return recordProgress(state, playWorkout(workout, atMs), atMs);
    case 'pause':
      return recordProgress(state, pauseWorkout(workout, atMs), atMs);
    case 'completeSet':
      return recordProgress(state, completeCurrentSet(state, workout, atMs), atMs);
    case 'skip':
      return recordProgress(state, skipStep(workout, getClockMs(workout, atMs)), atMs);
    case 'editReps':
      return recordValues(state, editReps(workout, action.reps), atMs);
    case 'editWeight':
      return recordValues(state, editWeight(workout, action.weightKg), atMs);
    case 'recordTotals': {
      const session = { ...state.session, distanceM: action.distanceM, kcal: action.kcal };
      return completeCoveredSet({ ...state, session }, workout, atMs);
    }
    case 'finish':
      return finishWorkout(state, workout, atMs);
    case 'discard':
      return recordEvent(state, { type: 'discard', atMs, workout, isProgressChanged: false });
  }
}

/** The phone runs the same timers, so only a set that they complete needs an event. */
function endExpiredTimers(state: WatchState, nowMs: number): WatchState {
  if (!state.workout) return state;
  const workout = advanceTimers(state.workout, nowMs);
  if (workout === state.workout) return state;
  if (workout.sets === state.workout.sets) return setWorkout(state, workout);
  return recordValues(state, workout, nowMs);
}

function startWorkout(state: WatchState, workout: WatchWorkout): WatchState {
  if (state.workout) return state;
  const { type, startedAtMs } = workout;
  const startedWorkout = isEnduranceType(type) ? playWorkout(workout, startedAtMs) : workout;
  return recordProgress(state, startedWorkout, startedAtMs);
}

/** Repeats the finish of a workout that HealthKit did not save, so that the phone writes it. */
function reportFailedSave(state: WatchState, { workout, endedAtMs }: WatchSummary): WatchState {
  const change = { type: 'finish', atMs: endedAtMs, workout, isProgressChanged: false } as const;
  // Another workout may be in progress by now, and its session is not this one's.
  const { pendingEvents } = recordEvent(setWorkout(state, null), change);
  return { ...state, pendingEvents };
}

function setRecording(state: WatchState, isRecording: boolean, nowMs: number): WatchState {
  if (!state.workout || state.session.isRecording === isRecording) return state;
  const session = { ...state.session, isRecording };
  return recordValues({ ...state, session }, state.workout, nowMs);
}

/** The watch's state machine. A `tick` that ends no timer returns `previousState` itself. */
export function applyWatchAction(
  previousState: WatchState,
  action: WatchAction,
  nowMs: number,
): WatchState {
  const state = endExpiredTimers(previousState, nowMs);
  switch (action.type) {
    case 'start':
      return startWorkout(state, { ...action.template, id: action.workoutId, startedAtMs: nowMs });
    case 'setRecording':
      return setRecording(state, action.isRecording, nowMs);
    case 'reportFailedSave':
      return reportFailedSave(state, action.summary);
    case 'dismissSummary':
      return { ...state, summary: null };
    default:
      return applyWorkoutAction(state, action, nowMs);
  }
}
