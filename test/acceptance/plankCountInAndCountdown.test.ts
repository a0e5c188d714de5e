import { createSets } from '@workout-meal-log/domain/plans';
import { expect } from 'vitest';

import { buildHoldStep } from '../builders/player';
import { findVisibleText, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { draftTodaysPlan, readPlayerOutput } from '../support/browser/player';
import { pushDrafts } from '../support/testUser';

const COUNT_IN_SOUNDS = ['tick', 'tick', 'tick', 'start'];
const FINAL_SOUNDS = ['tick', 'tick', 'tick', 'tick', 'tick', 'end'];

test('a plank is counted in, and its last five seconds are audible', async ({ user, openApp }) => {
  const plank = buildHoldStep(1, { sets: createSets(1, { durationSec: 8 }) });
  await pushDrafts(user, [draftTodaysPlan({ type: 'hold', steps: [plank] })]);
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Start');

  await pressButton(page, 'Start timer');

  await expectVisible(findVisibleText(page, 'Get ready'));
  await expect
    .poll(async () => (await readPlayerOutput(page)).sounds)
    .toEqual([...COUNT_IN_SOUNDS, ...FINAL_SOUNDS]);
});
