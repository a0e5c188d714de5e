import { sumBy, takeWhile } from 'es-toolkit';

import { getRouteDistance } from '../routes';
import { getElapsedSec, type PlayerSet, type PlayerState } from './playerState';
import { findSetEntry, getCurrentEntry, listPendingEntries, type SetEntry } from './setOrder';
import { createTimer, endRest, readTimer, startWork } from './timers';
import { updateSets, updateStep } from './updateSteps';

/** Makes the next pending set current, after `restSec` and the rest steps that come before it. */
function moveToNextSet(state: PlayerState, restSec: number | null, nowMs: number): PlayerState {
  const pendingEntries = listPendingEntries(state);
  const restEntries = takeWhile(pendingEntries, ({ step }) => step.kind === 'rest');
  const restSetIds = restEntries.map(({ set }) => set.id);
  const currentSetId = pendingEntries[restEntries.length]?.set.id ?? null;
  const nextState = { ...updateSets(state, restSetIds, { status: 'done' }), currentSetId };
  if (currentSetId === null || restSec === null) return endRest(nextState, nowMs);

  const totalRestSec = restSec + sumBy(restEntries, ({ set }) => set.durationSec ?? 0);
  if (totalRestSec === 0) return endRest(nextState, nowMs);
  return { ...nextState, timer: createTimer('rest', nowMs, totalRestSec) };
}

function measureSet(state: PlayerState, set: PlayerSet, nowMs: number): PlayerSet['measured'] {
  const reading = readTimer(state, nowMs);
  if (reading?.phase !== 'work' || set.id !== state.currentSetId) return null;
  const coveredM = getRouteDistance(state.recentRoute) - state.setStartDistanceM;
  return {
    durationSec: Math.round(reading.elapsedSec),
    distanceM: coveredM > 0 ? coveredM : set.distanceM,
  };
}

/** A later set takes the values that it lacks, and follows a change of the weight that it shared. */
function inheritValues(laterSet: PlayerSet, completedSet: PlayerSet): PlayerSet {
  if (laterSet.status !== 'pending' || laterSet.kind !== completedSet.kind) return laterSet;
  const reps = laterSet.reps ?? completedSet.reps;
  const inheritsWeight =
    laterSet.weightKg === null || laterSet.weightKg === completedSet.prefilledWeightKg;
  if (!inheritsWeight) return { ...laterSet, reps };

  const { weightKg } = completedSet;
  return { ...laterSet, reps, weightKg, prefilledWeightKg: weightKg };
}

function prefillLaterSets(state: PlayerState, { step, set, setIndex }: SetEntry): PlayerState {
  const sets = step.sets.map((stepSet, index) =>
    index > setIndex ? inheritValues(stepSet, set) : stepSet,
  );
  return updateStep(state, step.id, { sets });
}

export function completeSet(state: PlayerState, setId: number | null, nowMs: number): PlayerState {
  const entry = findSetEntry(state, setId);
  if (!entry || entry.set.status === 'done') return state;

  const measured = measureSet(state, entry.set, nowMs);
  const completedState = {
    ...updateSets(prefillLaterSets(state, entry), [entry.set.id], { status: 'done', measured }),
    currentSetId: entry.set.id,
    isAutoAdvancing: measured !== null,
    lastSetId: entry.set.id,
    lastSetElapsedSec: getElapsedSec(state, nowMs),
  };
  return moveToNextSet(completedState, entry.step.restSec, nowMs);
}

/** Moves on without a rest. A set that is already done stays done. */
export function skipSet(state: PlayerState, nowMs: number): PlayerState {
  const entry = getCurrentEntry(state);
  if (!entry) return state;
  const status = entry.set.status === 'done' ? 'done' : 'skipped';
  const isAutoAdvancing = state.isAutoAdvancing && state.timer !== null;
  const skippedState = { ...updateSets(state, [entry.set.id], { status }), isAutoAdvancing };
  return moveToNextSet(skippedState, null, nowMs);
}

/** A rest continues; the count-in or work of another set is cancelled. */
export function selectSet(state: PlayerState, setId: number | null): PlayerState {
  if (setId === null) return { ...state, currentSetId: null, timer: null };
  const set = findSetEntry(state, setId)?.set;
  if (!set || setId === state.currentSetId) return state;

  const status = set.status === 'done' ? 'done' : 'pending';
  const timer = state.timer?.phase === 'rest' ? state.timer : null;
  return { ...updateSets(state, [setId], { status }), currentSetId: setId, timer };
}

export function reopenSet(state: PlayerState, setId: number): PlayerState {
  if (!findSetEntry(state, setId)) return state;
  const reopenedState = updateSets(state, [setId], { status: 'pending', measured: null });
  return { ...reopenedState, currentSetId: setId, timer: null };
}

function endTimer(state: PlayerState, endsAtMs: number): PlayerState {
  if (state.timer?.phase === 'countIn') return startWork(state, endsAtMs);
  if (state.timer?.phase === 'work') return completeSet(state, state.currentSetId, endsAtMs);
  return endRest(state, endsAtMs);
}

/** Ends each timer that has run out by `nowMs`, at its own end time, so that none drifts. */
export function advanceTimers(state: PlayerState, nowMs: number): PlayerState {
  const endsAtMs = state.timer?.endsAtMs ?? Infinity;
  return endsAtMs > nowMs ? state : advanceTimers(endTimer(state, endsAtMs), nowMs);
}
