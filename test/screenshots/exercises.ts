import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import type { Page } from 'playwright-core';

import { buildCustomExercise } from '../builders/exercises';
import { buildStep } from '../builders/plans';
import { buildProfile } from '../builders/profile';
import { fillField, openTab, pressButton, selectOption } from '../support/browser/appPage';
import {
  openExercisePicker,
  selectExercise,
  waitForThumbnails,
} from '../support/browser/exercisePicker';
import { draftTodaysPlan } from '../support/browser/player';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const customExercise = buildCustomExercise({ animationId: null });
const longNameExercise = buildCustomExercise({
  name: 'Half-kneeling single-arm landmine press',
  animationId: 'overhead-press',
  primaryMuscles: ['shoulders', 'triceps', 'obliques', 'chest'],
});

async function enterCustomExercise(page: Page, name: string) {
  await openExercisePicker(page);
  await pressButton(page, 'New exercise');
  await fillField(page, 'Exercise name', name);
}

async function openLookup(page: Page, query = '') {
  await openTab(page, 'Progress');
  await pressButton(page, 'Look up an exercise');
  await fillField(page, 'Search exercises', query);
  await waitForThumbnails(page);
}

async function openExercise(page: Page, name: string) {
  await openLookup(page, name);
  await pressButton(page, new RegExp(`^${name}`));
  await page.locator('canvas:visible').waitFor();
}

async function openGuide(page: Page, name: string) {
  await openExercise(page, name);
  await pressButton(page, 'Show full screen');
  await page.locator('canvas:visible').waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'exercise-lookup.all', account: 'empty', prepare: (page) => openLookup(page) },
  {
    name: 'exercise-guide.inline',
    account: 'empty',
    prepare: (page) => openExercise(page, 'Bench press'),
  },
  {
    name: 'exercise-guide.paused',
    account: 'empty',
    prepare: (page) => openGuide(page, 'Bench press'),
  },
  {
    name: 'exercise-guide.playing',
    account: 'empty',
    drafts: [draftSave('profile', buildProfile(), buildProfile({ figure: 'female' }))],
    async prepare(page) {
      await openGuide(page, 'Back squat');
      await page.getByRole('checkbox', { name: 'Half speed' }).click();
      await pressButton(page, 'Play');
      await page.locator('[aria-label^="Step 1"][aria-selected="true"]').waitFor();
    },
  },
  {
    name: 'exercise-guide.running',
    account: 'empty',
    async prepare(page) {
      await openGuide(page, 'Running');
      await pressButton(page, 'Play');
      await page.locator('[aria-label^="Step 2"][aria-selected="true"]').waitFor();
    },
  },
  {
    name: 'exercise-guide.long-names',
    account: 'empty',
    drafts: [draftCreate('customExercise', longNameExercise)],
    prepare: (page) => openGuide(page, longNameExercise.name),
  },
  {
    name: 'exercise-guide.no-animation',
    account: 'empty',
    drafts: [
      draftCreate('customExercise', customExercise),
      draftTodaysPlan({ steps: [buildStep({ exerciseId: customExercise.id })] }),
    ],
    async prepare(page) {
      await openTab(page, 'Plan');
      await pressButton(page, 'View steps');
      await pressButton(page, /Landmine press/);
    },
  },
  {
    name: 'exercise-picker.selected',
    account: 'empty',
    async prepare(page) {
      await openExercisePicker(page);
      await pressButton(page, 'Equipment: Any');
      await selectOption(page, 'Barbell');
      await selectExercise(page, 'Back squat');
      await selectExercise(page, 'Bench press');
      await pressButton(page, 'Clear text');
      await waitForThumbnails(page);
    },
  },
  {
    name: 'exercise-picker.no-results',
    account: 'empty',
    async prepare(page) {
      await openExercisePicker(page);
      await fillField(page, 'Search exercises', 'Sled push');
    },
  },
  {
    name: 'custom-exercise.filled',
    account: 'empty',
    async prepare(page) {
      await enterCustomExercise(page, 'Box squat');
      await pressButton(page, /Add an animation/);
      await pressButton(page, /Back squat/);
      await page.getByRole('checkbox', { name: 'Glutes', exact: true }).click();
      await waitForThumbnails(page);
    },
  },
  {
    name: 'custom-exercise.edit',
    account: 'empty',
    drafts: [draftCreate('customExercise', longNameExercise)],
    async prepare(page) {
      await openExercise(page, longNameExercise.name);
      await pressButton(page, 'Edit exercise');
    },
  },
  {
    name: 'custom-exercise.error',
    account: 'empty',
    async prepare(page) {
      await enterCustomExercise(page, 'Bench press');
      await pressButton(page, 'Save exercise');
    },
  },
  {
    name: 'custom-exercise.discard',
    account: 'empty',
    async prepare(page) {
      await enterCustomExercise(page, 'Box squat');
      await pressButton(page, 'Back');
    },
  },
];
