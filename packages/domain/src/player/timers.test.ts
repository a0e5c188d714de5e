import {
  applyActions,
  buildHoldStep,
  buildLiftStep,
  buildPlayerState,
  toTimeMs,
} from '@workout-meal-log/test/builders/player';
import { describe, expect, test } from 'vitest';

import { createRestStep } from '../plans';
import { getElapsedSec, type PlayerState } from './playerState';
import { countSets } from './setOrder';
import { readTimer } from './timers';

function getRemainingSec(state: PlayerState, offsetSec: number) {
  return readTimer(state, toTimeMs(offsetSec))?.countdown?.remainingSec;
}

function startRest(steps = [buildLiftStep(2)]) {
  return applyActions(buildPlayerState({ steps }), [0, { type: 'completeSet', setId: 1 }]);
}

function startHold(steps = [buildHoldStep(2)]) {
  return applyActions(buildPlayerState({ steps }), [0, { type: 'play' }]);
}

describe('rest', () => {
  test('keeps counting while the app is suspended', () => {
    const state = startRest([buildLiftStep(2, { restSec: 120 })]);

    const resumedState = applyActions(state, [10, { type: 'tick' }], [85, { type: 'tick' }]);

    expect(getRemainingSec(resumedState, 85)).toBe(35);
  });

  test.each([
    { deltaSec: 15, expectedSec: 95 },
    { deltaSec: -15, expectedSec: 65 },
  ])('moves its end by $deltaSec s', ({ deltaSec, expectedSec }) => {
    const state = applyActions(startRest(), [10, { type: 'adjustRest', deltaSec }]);

    expect(getRemainingSec(state, 10)).toBe(expectedSec);
  });

  test('ends when it is shortened by more than remains', () => {
    const state = applyActions(startRest(), [80, { type: 'adjustRest', deltaSec: -15 }]);

    expect(state.timer).toBeNull();
  });

  test('does not follow the last set of the workout', () => {
    expect(startRest([buildLiftStep(1)]).timer).toBeNull();
  });

  test('includes a rest step that follows the set', () => {
    const state = startRest([buildLiftStep(1), createRestStep(60), buildLiftStep(1)]);

    expect(getRemainingSec(state, 0)).toBe(150);
  });

  test('does not start a hold that follows a lift', () => {
    const state = startRest([buildLiftStep(1), buildHoldStep(1)]);

    expect(applyActions(state, [200, { type: 'tick' }])).toMatchObject({
      currentSetId: 2,
      timer: null,
    });
  });
});

describe('hold', () => {
  test('counts in for three seconds', () => {
    expect(startHold().timer).toMatchObject({ phase: 'countIn', endsAtMs: toTimeMs(3) });
  });

  test('starts at once without a count-in', () => {
    const state = startHold([buildHoldStep(1, { countIn: false })]);

    expect(state.timer).toMatchObject({ phase: 'work', endsAtMs: toTimeMs(45) });
  });

  test('starts the next hold by itself after the rest', () => {
    const state = applyActions(startHold([buildHoldStep(2, { restSec: 30 })]), [
      78,
      { type: 'tick' },
    ]);

    expect(state).toMatchObject({ currentSetId: 2, timer: { phase: 'countIn' } });
  });

  test('catches up on several holds without drift', () => {
    const state = applyActions(startHold([buildHoldStep(3)]), [100, { type: 'tick' }]);

    expect(countSets(state, 'done')).toBe(2);
    expect(getRemainingSec(state, 100)).toBe(44);
  });

  test('does not count down during a pause', () => {
    const state = applyActions(startHold(), [13, { type: 'pause' }], [500, { type: 'play' }]);

    expect(getRemainingSec(state, 500)).toBe(35);
  });

  test('leaves a pause out of the elapsed time', () => {
    const state = applyActions(startHold(), [13, { type: 'pause' }], [500, { type: 'play' }]);

    expect(getElapsedSec(state, toTimeMs(510))).toBe(23);
  });

  test('measures the time held when it is completed early', () => {
    const state = applyActions(startHold(), [33, { type: 'completeSet', setId: 1 }]);

    expect(state.steps[0]?.sets[0]?.measured).toEqual({ durationSec: 30, distanceM: null });
  });

  test('runs the rest after a paused hold is completed', () => {
    const state = applyActions(
      startHold([buildHoldStep(2, { restSec: 30 })]),
      [13, { type: 'pause' }],
      [20, { type: 'completeSet', setId: 1 }],
    );

    expect(getRemainingSec(state, 30)).toBe(20);
  });

  test('starts the next hold when a running one is skipped', () => {
    const state = applyActions(startHold(), [10, { type: 'skipSet' }]);

    expect(state).toMatchObject({ currentSetId: 2, timer: { phase: 'countIn' } });
  });
});

test('does not start the next hold after a pause during its rest', () => {
  const state = applyActions(
    buildPlayerState({ type: 'yoga', steps: [buildHoldStep(2, { restSec: 30 })] }),
    [0, { type: 'play' }],
    [60, { type: 'pause' }],
    [600, { type: 'tick' }],
  );

  expect(countSets(state, 'done')).toBe(1);
});
