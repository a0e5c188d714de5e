import { randomUUID } from 'node:crypto';

import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { createSets, type Step } from '@workout-meal-log/domain/plans';
import {
  applyPlayerAction,
  createPlayerState,
  type LocationFix,
  type PlayerAction,
  type PlayerState,
  type StartRequest,
} from '@workout-meal-log/domain/player';
import type { RestCountdown } from '@workout-meal-log/mobile/src/services/PlayerServices';

import { buildStep } from './plans';

/** Equals the default time of the test services. */
export const START_MS = Date.parse('2026-06-10T10:00:00.000Z');

const METRES_PER_DEGREE = 111_319.49;

/** Sets of 80 kg × 5 on the bench press, with 90 s of rest. */
export function buildLiftStep(setCount: number, overrides: Partial<Step> = {}): Step {
  return buildStep({ sets: createSets(setCount, { reps: 5, weightKg: 80 }), ...overrides });
}

/** Planks of 45 s with a count-in, and no rest. */
export function buildHoldStep(setCount: number, overrides: Partial<Step> = {}): Step {
  const sets = createSets(setCount, { durationSec: 45 });
  return buildStep({
    kind: 'time',
    exerciseId: 'plank',
    sets,
    restSec: 0,
    countIn: true,
    ...overrides,
  });
}

/** Runs of 400 m, with no rest. */
export function buildRunStep(setCount: number, overrides: Partial<Step> = {}): Step {
  const sets = createSets(setCount, { distanceM: 400 });
  return buildStep({ kind: 'distance', exerciseId: 'running', sets, restSec: 0, ...overrides });
}

export function buildStartRequest(overrides: Partial<StartRequest> = {}): StartRequest {
  return { title: 'Upper body', type: 'strength', steps: [buildLiftStep(3)], ...overrides };
}

/** A workout that starts at `START_MS`. Its steps, and its sets, have the ids 1, 2, 3 and so on. */
export function buildPlayerState(overrides: Partial<StartRequest> = {}): PlayerState {
  const context = { workoutId: randomUUID(), date: '2026-06-10', nowMs: START_MS };
  return createPlayerState(buildStartRequest(overrides), context);
}

export function toTimeMs(offsetSec: number): number {
  return START_MS + offsetSec * MS_PER_SECOND;
}

/** A fix at `northM` metres north of the equator. */
export function buildFix(offsetSec: number, northM: number): LocationFix {
  const latitude = northM / METRES_PER_DEGREE;
  return { timeMs: toTimeMs(offsetSec), latitude, longitude: 0, accuracyM: 5 };
}

/** Applies each action at its number of seconds after `START_MS`. */
export function applyActions(
  initialState: PlayerState,
  ...timedActions: [offsetSec: number, action: PlayerAction][]
): PlayerState {
  return timedActions.reduce(
    (state, [offsetSec, action]) => applyPlayerAction(state, action, toTimeMs(offsetSec)),
    initialState,
  );
}

export function buildRestCountdown(overrides: Partial<RestCountdown> = {}): RestCountdown {
  return {
    startedAtMs: START_MS,
    endsAtMs: toTimeMs(90),
    nextSetTitle: 'Bench press · Set 2 of 3',
    nextSetTarget: '80 kg × 5',
    buttonLabels: { shorten: '−15 s', extend: '+15 s', skip: 'Skip' },
    ...overrides,
  };
}
