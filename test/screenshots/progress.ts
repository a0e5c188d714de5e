import { draftCreate, draftDelete } from '@workout-meal-log/domain/changes';
import type { Page } from 'playwright-core';

import { buildCustomExercise } from '../builders/exercises';
import { buildSet, buildWorkout } from '../builders/workouts';
import { findVisibleText, openTab, selectOption } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { pushDrafts } from '../support/testUser';

const customExercise = buildCustomExercise({
  name: 'Half-kneeling single-arm landmine press with pause',
});
const exerciseId = customExercise.id;

const LONG_TEXT_DRAFTS = [
  draftCreate('customExercise', customExercise),
  draftCreate(
    'workout',
    buildWorkout({ date: '2026-10-08', sets: [buildSet({ exerciseId, weightKg: 30 })] }),
  ),
  draftCreate(
    'workout',
    buildWorkout({
      date: '2026-10-14',
      title: 'Shoulders and arms at the hotel gym before the flight home',
      sets: [
        buildSet({ exerciseId, kind: 'warmUp', weightKg: 15, reps: 12 }),
        buildSet({ exerciseId, weightKg: 32.5, rpe: 9, notes: 'Left side was slower.' }),
        buildSet({ exerciseId, kind: 'drop', weightKg: 20, reps: 10 }),
        buildSet({ exerciseId, weightKg: 35, done: false }),
      ],
    }),
  ),
];

const RUN_SET = { exerciseId: 'running', reps: null, weightKg: null };
const intervalRun = buildWorkout({
  type: 'run',
  title: 'Track intervals',
  date: '2026-10-14',
  distanceM: 2480,
  durationSec: 745,
  sets: [98, 96, 97, 94].flatMap((durationSec) => [
    buildSet({ ...RUN_SET, distanceM: 400, durationSec }),
    buildSet({ ...RUN_SET, distanceM: 220, durationSec: 90 }),
  ]),
});

/** Returns a `prepare` that opens the Progress tab and presses `buttonNames` in order. */
function createProgressPreparation(...buttonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await openTab(page, 'Progress');
    // Of the workouts with one title, the first is the newest.
    for (const name of buttonNames) {
      await page.getByRole('button', { name, exact: true }).first().click();
    }
  };
}

function createLookupPreparation(name: string) {
  return async (page: Page) => {
    await createProgressPreparation('Look up an exercise')(page);
    await page.getByRole('textbox').last().fill(name);
    await page
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  };
}

/** The scenario opens a screen, then deletes the account's only workout as another phone would. */
function createDeletionScenario(
  buttonName: string | RegExp,
  expectedText: string,
): Omit<ScreenshotScenario, 'name'> {
  return {
    account: 'empty',
    drafts: [draftCreate('workout', intervalRun)],
    async prepare(page, user) {
      await createProgressPreparation(buttonName)(page);
      await pushDrafts(user, [draftDelete('workout', intervalRun)]);
      await findVisibleText(page, expectedText).waitFor();
    },
  };
}

async function scrollToText(page: Page, text: RegExp) {
  await findVisibleText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'progress.filled', account: 'demo', prepare: createProgressPreparation() },
  {
    name: 'progress.running',
    account: 'demo',
    async prepare(page) {
      await openTab(page, 'Progress');
      await selectOption(page, 'Running');
    },
  },
  { name: 'progress.empty', account: 'empty', prepare: createProgressPreparation() },
  {
    name: 'progress.type-menu',
    account: 'empty',
    drafts: LONG_TEXT_DRAFTS,
    prepare: createProgressPreparation(/^Workout type/),
  },
  {
    name: 'progress.no-match',
    account: 'empty',
    drafts: LONG_TEXT_DRAFTS,
    async prepare(page) {
      await createProgressPreparation(/^Workout type/)(page);
      await selectOption(page, 'Ride');
      await scrollToText(page, /^Log a workout/);
    },
  },
  {
    name: 'records.filled',
    account: 'demo',
    prepare: createProgressPreparation('See all records'),
  },
  { name: 'records.empty', ...createDeletionScenario('See all records', 'No records yet') },
  {
    name: 'workout-detail.deleted',
    ...createDeletionScenario(/^Track intervals/, 'This workout was deleted'),
  },
  {
    name: 'workout-detail.intervals',
    account: 'empty',
    drafts: [draftCreate('workout', intervalRun)],
    prepare: createProgressPreparation(/^Track intervals/),
  },
  {
    name: 'workout-detail.run',
    account: 'demo',
    prepare: createProgressPreparation(/^Riverside 5K/),
  },
  {
    name: 'workout-detail.ride',
    account: 'demo',
    prepare: createProgressPreparation(/^River loop/),
  },
  {
    name: 'workout-detail.no-data',
    account: 'empty',
    drafts: [draftCreate('workout', buildWorkout({ type: 'yoga', title: 'Evening yoga' }))],
    prepare: createProgressPreparation(/^Evening yoga/),
  },
  {
    name: 'workout-detail.splits',
    account: 'demo',
    async prepare(page) {
      await createProgressPreparation(/^River loop/)(page);
      await scrollToText(page, /^Splits/);
    },
  },
  {
    name: 'workout-detail.map',
    account: 'demo',
    prepare: createProgressPreparation(/^Riverside 5K/, 'Open route map'),
  },
  {
    name: 'workout-detail.strength',
    account: 'demo',
    prepare: createProgressPreparation(/^Lower body/),
  },
  {
    name: 'workout-detail.long-text',
    account: 'empty',
    drafts: LONG_TEXT_DRAFTS,
    prepare: createProgressPreparation(/^Heaviest/),
  },
  {
    name: 'workout-detail.menu',
    account: 'empty',
    drafts: LONG_TEXT_DRAFTS,
    prepare: createProgressPreparation(/^Heaviest/, 'Workout options'),
  },
  {
    name: 'exercise-detail.filled',
    account: 'demo',
    prepare: createLookupPreparation('Bench press'),
  },
  {
    name: 'exercise-detail.hold-history',
    account: 'demo',
    async prepare(page) {
      await createLookupPreparation('Plank')(page);
      await scrollToText(page, /^Abs$/);
    },
  },
  { name: 'exercise-detail.empty', account: 'empty', prepare: createLookupPreparation('Deadlift') },
  {
    name: 'exercise-detail.custom',
    account: 'empty',
    drafts: LONG_TEXT_DRAFTS,
    prepare: createLookupPreparation('Half-kneeling'),
  },
];
