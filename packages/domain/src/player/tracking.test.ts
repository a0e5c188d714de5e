import {
  applyActions,
  buildFix,
  buildPlayerState,
  buildRunStep,
  toTimeMs,
} from '@workout-meal-log/test/builders/player';
import { expect, test } from 'vitest';

import { createSets } from '../plans';
import type { PlayerAction } from './applyPlayerAction';
import { getSetDistance, getTotalDistance } from './tracking';

function startRun(steps = [buildRunStep(2)]) {
  return applyActions(buildPlayerState({ type: 'run', steps }), [0, { type: 'play' }]);
}

function buildFixAction(offsetSec: number, northM: number): [number, PlayerAction] {
  return [offsetSec, { type: 'recordFix', fix: buildFix(offsetSec, northM) }];
}

test('starts the clock of a run at its first Start', () => {
  const state = applyActions(buildPlayerState({ type: 'run', steps: [] }), [40, { type: 'play' }]);

  expect(state).toMatchObject({ startedAtMs: toTimeMs(40), pausedDurationMs: 0 });
});

test('completes a distance set when the route covers it', () => {
  const state = applyActions(
    startRun(),
    buildFixAction(1, 0),
    buildFixAction(50, 200),
    buildFixAction(100, 401),
  );

  expect(state.steps[0]?.sets[0]).toMatchObject({ status: 'done', measured: { durationSec: 100 } });
});

test('measures the next distance set from where the last one ended', () => {
  const state = applyActions(
    startRun(),
    buildFixAction(1, 0),
    buildFixAction(100, 401),
    buildFixAction(150, 700),
  );

  expect(getSetDistance(state)).toBeCloseTo(299, 0);
});

test('ends a distance set at the time of a fix that is delivered late', () => {
  const state = applyActions(startRun(), buildFixAction(1, 0), [
    160,
    { type: 'recordFix', fix: buildFix(100, 401) },
  ]);

  expect(state.steps[0]?.sets[0]?.measured?.durationSec).toBe(100);
});

test('adds a late fix to the time set in which it was taken', () => {
  const state = applyActions(
    startRun([buildRunStep(2, { kind: 'time', sets: createSets(2, { durationSec: 60 }) })]),
    buildFixAction(1, 0),
    buildFixAction(30, 100),
    [70, { type: 'tick' }],
    [70, { type: 'recordFix', fix: buildFix(59, 200) }],
  );

  expect(state.steps[0]?.sets[0]?.measured?.distanceM).toBeCloseTo(200, 0);
  expect(getSetDistance(state)).toBeCloseTo(0);
});

test('leaves out the distance that is covered during a pause', () => {
  const state = applyActions(
    startRun([]),
    buildFixAction(1, 0),
    buildFixAction(30, 100),
    [30, { type: 'pause' }],
    buildFixAction(60, 200),
    [90, { type: 'play' }],
    buildFixAction(91, 300),
    buildFixAction(120, 400),
  );

  expect(getTotalDistance(state)).toBeCloseTo(200, 0);
});

test('counts the target of a distance set that is completed without GPS', () => {
  const state = applyActions(startRun(), [120, { type: 'completeSet', setId: 1 }]);

  expect(getTotalDistance(state)).toBe(400);
});
