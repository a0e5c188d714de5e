import { draftCreate } from '@workout-meal-log/domain/changes';
import { createSets } from '@workout-meal-log/domain/plans';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { buildRoutine, buildStep } from '../builders/plans';
import { buildSetTargets, UPPER_BODY_PLAN } from '../builders/playerPlans';
import { buildSet, buildWorkout } from '../builders/workouts';
import { advanceAnimations, freezeAnimations } from '../support/browser/animationClock';
import { fillField, pressButton } from '../support/browser/appPage';
import { advanceClock, draftTodaysPlan, freezeClock } from '../support/browser/player';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const SET_DURATION_SEC = 170;
const NIGHT_DURATION_SEC = 41_000;
const CONFETTI_PEAK_MS = 1000;

const routine = buildRoutine(UPPER_BODY_PLAN);
const previousSets = buildSetTargets([60, 8], [72.5, 5], [80, 5], [72.5, 6]).map(buildSet);
const historyDraft = draftCreate(
  'workout',
  buildWorkout({ date: '2026-10-12', sets: previousSets }),
);

function createScenario(
  name: string,
  prepare: (page: Page) => Promise<unknown>,
  overrides: Partial<ScreenshotScenario> = {},
): ScreenshotScenario {
  return {
    name,
    account: 'empty',
    drafts: [
      historyDraft,
      draftCreate('routine', routine),
      draftTodaysPlan({ ...UPPER_BODY_PLAN, routineId: routine.id }),
    ],
    async prepare(page) {
      await pressButton(page, 'Start');
      await prepare(page);
    },
    ...overrides,
  };
}

async function completeSets(page: Page, setCount: number): Promise<void> {
  for (const setNumber of range(1, setCount + 1)) {
    await advanceClock(page, SET_DURATION_SEC);
    await page.getByLabel(`Set ${setNumber} done`).click();
  }
}

async function completeShortPlan(page: Page): Promise<void> {
  await completeSets(page, 4);
  await completeSets(page, 3);
}

async function finishShortPlan(page: Page): Promise<void> {
  await completeShortPlan(page);
  await pressButton(page, 'Finish workout');
}

const shortPlanDraft = draftTodaysPlan({ steps: UPPER_BODY_PLAN.steps.slice(0, 2) });

const longNameSet = buildSet({ exerciseId: 'incline-dumbbell-press', weightKg: 102.5, reps: 12 });
const longNameDrafts = [
  draftCreate('workout', buildWorkout({ sets: range(7).map(() => longNameSet) })),
  draftTodaysPlan({
    title: 'Chest, shoulders and triceps, heavy week',
    steps: [
      buildStep({
        exerciseId: longNameSet.exerciseId,
        sets: createSets(7, { weightKg: 102.5, reps: 12 }),
      }),
    ],
  }),
];

export const scenarios: ScreenshotScenario[] = [
  createScenario('player.set', async (page) => {
    await completeSets(page, 2);
    await pressButton(page, 'Skip');
  }),
  createScenario('player.rest', async (page) => {
    await completeSets(page, 3);
    await advanceClock(page, 18);
  }),
  createScenario('player.notifications-denied', (page) => completeSets(page, 1), {
    device: { permissions: { camera: 'granted', location: 'granted', notifications: 'denied' } },
  }),
  createScenario('player.rpe-and-notes', async (page) => {
    await page.getByRole('checkbox', { name: 'RPE' }).click();
    await pressButton(page, 'Edit exercise notes');
    await fillField(page, 'Exercise notes', 'Ring finger on the marks. Pause on the chest.');
    await pressButton(page, 'Done');
  }),
  createScenario('player.plates', async (page) => {
    await completeSets(page, 2);
    await pressButton(page, 'Plate calculator');
  }),
  createScenario('player.overview', async (page) => {
    await completeSets(page, 4);
    await pressButton(page, 'Workout overview');
  }),
  createScenario('player.swap', async (page) => {
    await pressButton(page, 'Workout overview');
    await pressButton(page, 'Swap');
  }),
  createScenario('player.last-set', async (page) => {
    await completeSets(page, 4);
    await pressButton(page, /^Last set/);
  }),
  createScenario('player.finish', async (page) => {
    await fillField(page, 'Set 2 weight', '77.5');
    await fillField(page, 'Set 2 reps', '4');
    await completeSets(page, 2);
    await pressButton(page, 'Finish');
  }),
  createScenario('player.finish-forgotten', async (page) => {
    await completeSets(page, 2);
    await fillField(page, 'Set 3 weight', '85');
    await advanceClock(page, NIGHT_DURATION_SEC);
    await pressButton(page, 'Finish');
  }),
  createScenario('player.record-on-last-set', async (page) => {
    await fillField(page, 'Set 4 weight', '185');
    await completeSets(page, 4);
  }),
  createScenario('player.discard', async (page) => {
    await completeSets(page, 2);
    await pressButton(page, 'Workout overview');
    await pressButton(page, 'Discard');
  }),
  createScenario('player.resume-bar', async (page) => {
    await completeSets(page, 1);
    await pressButton(page, 'Close');
  }),
  createScenario('player.already-in-progress', async (page) => {
    await completeSets(page, 1);
    await pressButton(page, 'Close');
    await pressButton(page, 'Add workout');
    await pressButton(page, 'Start a run');
  }),
  createScenario('player.all-done', completeShortPlan, { drafts: [shortPlanDraft] }),
  createScenario('workout-summary.record', finishShortPlan, {
    drafts: [historyDraft, shortPlanDraft],
  }),
  createScenario(
    'workout-summary.confetti',
    async (page) => {
      await completeShortPlan(page);
      await page.getByRole('button', { name: 'Finish workout' }).click({ trial: true });
      // The app reads the motion setting when it starts.
      await page.emulateMedia({ reducedMotion: 'no-preference' });
      await page.reload();
      await pressButton(page, 'Resume');
      await freezeAnimations(page);
      await pressButton(page, 'Finish workout');
      await page.getByTestId('confetti').waitFor({ state: 'attached' });
      await advanceAnimations(page, CONFETTI_PEAK_MS);
    },
    { drafts: [historyDraft, shortPlanDraft] },
  ),
  createScenario('player.long-names', (page) => completeSets(page, 1), { drafts: longNameDrafts }),
  createScenario(
    'player.many-sets',
    async (page) => {
      await freezeClock(page);
      await completeSets(page, 5);
    },
    { drafts: longNameDrafts },
  ),
  createScenario(
    'workout-summary.long-names',
    async (page) => {
      await fillField(page, 'Set 1 weight', '242.5');
      await completeSets(page, 7);
      await pressButton(page, 'Finish workout');
    },
    { drafts: longNameDrafts },
  ),
  createScenario('workout-summary.saved', finishShortPlan, { drafts: [shortPlanDraft] }),
  {
    name: 'player.empty',
    account: 'empty',
    async prepare(page) {
      await pressButton(page, 'Add workout');
      await pressButton(page, 'Start an empty workout');
    },
  },
];
