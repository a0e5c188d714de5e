// apps/mobile/targets/watch/Model/WatchState.swift implements the same rules.
import { differenceWith, isEqual, union } from 'es-toolkit';

import type { LocalDate } from '../dates';
import type { PhoneSnapshot, WatchEvent, WatchPlan, WatchWorkout } from './messages';

/** What the HealthKit workout session has reported for the workout in progress. */
interface WatchSession {
  isRecording: boolean;
  distanceM: number;
  kcal: number;
  /** The `distanceM` at which the current timer phase began. */
  setStartDistanceM: number;
}

export interface WatchSummary {
  workout: WatchWorkout;
  endedAtMs: number;
}

/** Everything that the watch stores. */
export interface WatchState {
  snapshot: PhoneSnapshot | null;
  workout: WatchWorkout | null;
  session: WatchSession;
  /** At most one for each workout. An event stays until a receipt acknowledges it. */
  pendingEvents: WatchEvent[];
  /** The workout that either device finished last, until the user dismisses it. */
  summary: WatchSummary | null;
}

export const INITIAL_WATCH_STATE: WatchState = {
  snapshot: null,
  workout: null,
  session: { isRecording: false, distanceM: 0, kcal: 0, setStartDistanceM: 0 },
  pendingEvents: [],
  summary: null,
};

function findPendingEvent(state: WatchState, workoutId: string): WatchEvent | undefined {
  return state.pendingEvents.find(({ workout }) => workout.id === workoutId);
}

export function setWorkout(state: WatchState, workout: WatchWorkout | null): WatchState {
  if (!workout || workout.id !== state.workout?.id) {
    return { ...state, workout, session: INITIAL_WATCH_STATE.session };
  }
  const { currentSetId, timer } = state.workout.progress;
  const isSamePhase =
    workout.progress.currentSetId === currentSetId &&
    workout.progress.timer?.phase === timer?.phase;
  if (isSamePhase) return { ...state, workout };
  const session = { ...state.session, setStartDistanceM: state.session.distanceM };
  return { ...state, workout, session };
}

/** Stores `change.workout`, and replaces its pending event with one that covers both changes. */
export function recordEvent(
  state: WatchState,
  change: Pick<WatchEvent, 'type' | 'atMs' | 'workout' | 'isProgressChanged'>,
): WatchState {
  const workout = { ...change.workout, sequence: change.workout.sequence + 1 };
  const previousEvent = findPendingEvent(state, workout.id);
  const changedSets = differenceWith(workout.sets, state.workout?.sets ?? workout.sets, isEqual);
  const changedSetIds = changedSets.map(({ id }) => id);
  const event: WatchEvent = {
    ...change,
    workout,
    changedSetIds: union(previousEvent?.changedSetIds ?? [], changedSetIds),
    isProgressChanged: change.isProgressChanged || previousEvent?.isProgressChanged === true,
    isRecording: state.session.isRecording,
    distanceM: state.session.distanceM,
    kcal: state.session.kcal,
  };
  const otherEvents = state.pendingEvents.filter((pendingEvent) => pendingEvent !== previousEvent);
  const summary = change.type === 'finish' ? { workout, endedAtMs: change.atMs } : null;
  return setWorkout(
    { ...state, summary, pendingEvents: [...otherEvents, event] },
    change.type === 'update' ? workout : null,
  );
}

function removeAcknowledgedEvents(state: WatchState, { receipts }: PhoneSnapshot): WatchState {
  const pendingEvents = state.pendingEvents.filter(({ workout }) => {
    const receipt = receipts.find(({ workoutId }) => workoutId === workout.id);
    return workout.sequence > (receipt?.sequence ?? 0);
  });
  return { ...state, pendingEvents };
}

function applyPhoneEnding(state: WatchState, { receipts }: PhoneSnapshot): WatchState {
  const { workout } = state;
  const receipt = receipts.find(({ workoutId }) => workoutId === workout?.id);
  if (!workout || !receipt || receipt.endedAtMs === null) return state;

  const summary = receipt.status === 'finished' ? { workout, endedAtMs: receipt.endedAtMs } : null;
  return setWorkout({ ...state, summary }, null);
}

/** The phone's copy replaces the watch's once it includes all of the watch's events. */
function adoptPhoneWorkout(state: WatchState, { workout }: PhoneSnapshot): WatchState {
  if (!workout || findPendingEvent(state, workout.id)) return state;
  const hasOtherWorkout = state.workout !== null && state.workout.id !== workout.id;
  return hasOtherWorkout ? state : setWorkout(state, workout);
}

export function receiveSnapshot(state: WatchState, snapshot: PhoneSnapshot): WatchState {
  if (state.snapshot && snapshot.revision <= state.snapshot.revision) return state;
  const acknowledgedState = removeAcknowledgedEvents({ ...state, snapshot }, snapshot);
  return adoptPhoneWorkout(applyPhoneEnding(acknowledgedState, snapshot), snapshot);
}

/** The events of another account wait until that account is signed in again. */
export function listSendableEvents({ pendingEvents, snapshot }: WatchState): WatchEvent[] {
  return pendingEvents.filter(({ workout }) => workout.userId === snapshot?.userId);
}

/** Omits a plan that the watch has ended without the phone's knowledge. */
export function listStartablePlans(state: WatchState, today: LocalDate): WatchPlan[] {
  const startedPlanIds = state.pendingEvents.map(({ workout }) => workout.plannedId);
  return (state.snapshot?.plans ?? []).filter(
    ({ date, workout }) => date === today && !startedPlanIds.includes(workout.plannedId),
  );
}
