import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { buildHoldStep } from '../builders/player';
import { findVisibleText, pressButton } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';
import {
  advanceClock,
  draftTodaysPlan,
  freezeClock,
  readPlayerOutput,
} from '../support/browser/player';
import { pushDrafts } from '../support/testUser';

/** A count-in of 3 s, then a hold of 45 s. */
const planDraft = draftTodaysPlan({ type: 'hold', steps: [buildHoldStep(1)] });

/** The app drops a cue that is a second late, so the tests move its clock themselves. */
async function startPlankOnFrozenClock(page: Page): Promise<void> {
  await pressButton(page, 'Start');
  await freezeClock(page);
  await pressButton(page, 'Start timer');
  await findVisibleText(page, 'Get ready').waitFor();
  await expect.poll(() => readSounds(page)).toHaveLength(1);
}

async function readSounds(page: Page) {
  return (await readPlayerOutput(page)).sounds;
}

/** Advances the clock by each interval, and waits for one sound after each. */
async function advanceThroughSounds(page: Page, intervalsSec: number[]): Promise<void> {
  for (const intervalSec of intervalsSec) {
    const soundCount = (await readSounds(page)).length;
    await advanceClock(page, intervalSec);
    await expect.poll(() => readSounds(page)).toHaveLength(soundCount + 1);
  }
}

test('a plank is counted in with three ticks', async ({ user, openApp }) => {
  await pushDrafts(user, [planDraft]);
  const page = await openApp({ session: user.session });
  await startPlankOnFrozenClock(page);

  await advanceThroughSounds(page, [1, 1, 1]);

  expect(await readSounds(page)).toEqual(['tick', 'tick', 'tick', 'start']);
});

test('the last five seconds of a plank are audible', async ({ user, openApp }) => {
  await pushDrafts(user, [planDraft]);
  const page = await openApp({ session: user.session });
  await startPlankOnFrozenClock(page);

  await advanceThroughSounds(page, [43, 1, 1, 1, 1, 1]);

  const [, ...finalSounds] = await readSounds(page);
  expect(finalSounds).toEqual(['tick', 'tick', 'tick', 'tick', 'tick', 'end']);
});
