import type { Page } from 'playwright-core';

import { fillField, pressButton, selectOption } from '../support/browser/appPage';
import {
  openExercisePicker,
  selectExercise,
  waitForThumbnails,
} from '../support/browser/exercisePicker';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

async function enterCustomExercise(page: Page, name: string) {
  await openExercisePicker(page);
  await pressButton(page, 'New exercise');
  await fillField(page, 'Exercise name', name);
}

export const scenarios: ScreenshotScenario[] = [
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
