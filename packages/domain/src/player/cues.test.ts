import {
  applyActions,
  buildHoldStep,
  buildPlayerState,
  toTimeMs,
} from '@workout-meal-log/test/builders/player';
import { expect, test } from 'vitest';

import { findDueCue } from './cues';

function startHold() {
  const steps = [buildHoldStep(1, { countIn: false })];
  return applyActions(buildPlayerState({ steps }), [0, { type: 'play' }]);
}

test.each([
  { offsetSec: 0, sound: 'start' },
  { offsetSec: 39.9, sound: undefined },
  { offsetSec: 40, sound: 'tick' },
  { offsetSec: 44.5, sound: 'tick' },
  { offsetSec: 45, sound: 'end' },
])('gives the cue $sound at second $offsetSec of a 45 s hold', ({ offsetSec, sound }) => {
  expect(findDueCue(startHold(), toTimeMs(offsetSec))?.sound).toBe(sound);
});

test('drops a cue that was missed while the app was suspended', () => {
  expect(findDueCue(startHold(), toTimeMs(60))).toBeNull();
});

test('gives no cue during a pause', () => {
  const state = applyActions(startHold(), [10, { type: 'pause' }]);

  expect(findDueCue(state, toTimeMs(42))).toBeNull();
});
