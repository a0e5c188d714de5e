import {
  applyActions,
  buildFix,
  buildHoldStep,
  buildLiftStep,
  buildPlayerState,
  buildRunStep,
  toTimeMs,
} from '@workout-meal-log/test/builders/player';
import { describe, expect, test } from 'vitest';

import { hasAnythingToLog, listEditedSetIds, stopWorkout } from './finishing';
import type { PlayerState } from './playerState';
import { createFinishedWorkout } from './results';

const NEXT_MORNING_SEC = 72_000;

function finishWorkout(state: PlayerState, offsetSec: number) {
  return createFinishedWorkout(stopWorkout(state, toTimeMs(offsetSec)), toTimeMs(offsetSec));
}

describe('a workout that is forgotten overnight', () => {
  const state = applyActions(buildPlayerState(), [600, { type: 'completeSet', setId: 1 }]);

  test('ends at its last set', () => {
    expect(finishWorkout(state, NEXT_MORNING_SEC).durationSec).toBe(600);
  });

  test('leaves the night out when another set is completed', () => {
    const continuedState = applyActions(state, [
      NEXT_MORNING_SEC,
      { type: 'completeSet', setId: 2 },
    ]);

    expect(finishWorkout(continuedState, NEXT_MORNING_SEC + 60).durationSec).toBe(660);
  });

  test('starts at its first set when none was completed before the night', () => {
    const continuedState = applyActions(buildPlayerState(), [
      NEXT_MORNING_SEC,
      { type: 'completeSet', setId: 1 },
    ]);

    expect(finishWorkout(continuedState, NEXT_MORNING_SEC).startedAt).toBe(
      '2026-06-11T06:00:00.000Z',
    );
  });
});

test('counts the time of a workout whose sets are all checked off after two hours', () => {
  const state = applyActions(buildPlayerState(), [7200, { type: 'completeSet', setId: 1 }]);

  expect(finishWorkout(state, 7210).durationSec).toBe(7210);
});

test('ends at the last set when Finish follows two hours after all sets are done', () => {
  const state = applyActions(buildPlayerState({ steps: [buildLiftStep(1)] }), [
    600,
    { type: 'completeSet', setId: 1 },
  ]);

  expect(finishWorkout(state, 7800).durationSec).toBe(600);
});

test('counts all of a five-hour ride', () => {
  const state = applyActions(buildPlayerState({ type: 'ride', steps: [] }), [0, { type: 'play' }]);

  expect(finishWorkout(state, 18_000).durationSec).toBe(18_000);
});

describe('a set that is running at Finish', () => {
  const holdState = applyActions(
    buildPlayerState({ type: 'yoga', steps: [buildHoldStep(1, { countIn: false })] }),
    [0, { type: 'play' }],
  );
  const runState = applyActions(buildPlayerState({ type: 'run', steps: [buildRunStep(1)] }), [
    0,
    { type: 'play' },
  ]);

  test('is enough to log the workout', () => {
    expect(hasAnythingToLog(holdState)).toBe(true);
  });

  test('is logged with the time held', () => {
    expect(finishWorkout(holdState, 30).sets).toMatchObject([{ done: true, durationSec: 30 }]);
  });

  test('is logged with the distance covered', () => {
    const state = applyActions(
      runState,
      [0, { type: 'recordFix', fix: buildFix(0, 0) }],
      [60, { type: 'recordFix', fix: buildFix(60, 200) }],
    );

    expect(finishWorkout(state, 60).sets[0]?.distanceM).toBeCloseTo(200, 0);
  });

  test('is not credited with its target distance without GPS', () => {
    expect(finishWorkout(runState, 30).distanceM).toBeNull();
  });
});

test('does not offer to complete an edited set that has no reps', () => {
  const state = applyActions(buildPlayerState(), [
    0,
    { type: 'editSet', setId: 1, changes: { reps: null } },
  ]);

  expect(listEditedSetIds(state)).toEqual([]);
});

test('keeps the notes of an exercise whose first set was skipped', () => {
  const state = applyActions(
    buildPlayerState({ steps: [buildLiftStep(2, { notes: 'Wide grip' })] }),
    [0, { type: 'skipSet' }],
    [30, { type: 'completeSet', setId: 2 }],
  );

  expect(finishWorkout(state, 60).sets[1]).toMatchObject({ done: true, notes: 'Wide grip' });
});
