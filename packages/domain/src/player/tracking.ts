import { sumBy } from 'es-toolkit';

import { MS_PER_SECOND } from '../dates';
import { createRoutePoint, getRouteDistance, type RouteFix } from '../routes';
import { isEnduranceType, type PlayerState } from './playerState';
import { findSetEntry, getCurrentEntry, listSetEntries } from './setOrder';
import { completeSet } from './setProgress';
import { updateSets } from './updateSteps';

// Covers the window of the current pace at one fix a second.
const RECENT_POINT_COUNT = 32;

export interface LocationFix extends Omit<RouteFix, 'offsetSec'> {
  /** Epoch milliseconds. */
  timeMs: number;
}

export function isLocationNeeded(state: PlayerState): boolean {
  return isEnduranceType(state.type) && state.locationMode === 'gps';
}

/** Returns the distance that GPS has recorded in the running set. */
export function getSetDistance(state: PlayerState): number {
  if (state.timer?.phase !== 'work') return 0;
  return getRouteDistance(state.recentRoute) - state.setStartDistanceM;
}

/** Returns the distance of the route or of the completed sets, whichever is longer. */
export function getTotalDistance(state: PlayerState): number {
  const doneEntries = listSetEntries(state.steps).filter(({ set }) => set.status === 'done');
  const setDistanceM = sumBy(doneEntries, ({ set }) => (set.measured ?? set).distanceM ?? 0);
  return Math.max(getRouteDistance(state.recentRoute), setDistanceM);
}

function completeCoveredSet(state: PlayerState, nowMs: number): PlayerState {
  const entry = getCurrentEntry(state);
  if (entry?.step.kind !== 'distance' || !entry.set.distanceM) return state;
  const isCovered = getSetDistance(state) >= entry.set.distanceM;
  return isCovered ? completeSet(state, entry.set.id, nowMs) : state;
}

/** Moves `distanceM` from the running set to the timed set before it, in which it was covered. */
function moveDistanceToLastSet(state: PlayerState, distanceM: number): PlayerState {
  const nextState = { ...state, setStartDistanceM: state.setStartDistanceM + distanceM };
  const set = findSetEntry(state, state.lastSetId)?.set;
  if (!set?.measured) return nextState;
  const measured = { ...set.measured, distanceM: (set.measured.distanceM ?? 0) + distanceM };
  return updateSets(nextState, [set.id], { measured });
}

/** Adds at most one route point, and completes a distance set that it covers. */
export function recordFix(state: PlayerState, fix: LocationFix, nowMs: number): PlayerState {
  if (state.pausedAtMs !== null || !isLocationNeeded(state)) return state;

  const offsetSec = (fix.timeMs - state.startedAtMs - state.pausedDurationMs) / MS_PER_SECOND;
  const point = createRoutePoint(
    state.recentRoute.at(-1) ?? null,
    { ...fix, offsetSec },
    { isAfterPause: state.isRouteInterrupted },
  );
  if (!point) return state;

  const recentRoute = [...state.recentRoute, point].slice(-RECENT_POINT_COUNT);
  const nextState = { ...state, recentRoute, isRouteInterrupted: false };
  if (offsetSec > state.lastSetElapsedSec) return completeCoveredSet(nextState, nowMs);
  return moveDistanceToLastSet(nextState, point.distanceM - getRouteDistance(state.recentRoute));
}
