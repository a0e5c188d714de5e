import { draftCreate } from '@workout-meal-log/domain/changes';
import type { Page } from 'playwright-core';

import { buildCustomExercise } from '../builders/exercises';
import { buildSet, buildWorkout } from '../builders/workouts';
import { fillField, openTab, pressButton, selectOption } from '../support/browser/appPage';
import {
  openExercisePicker,
  openWorkoutForm,
  selectExercise,
  waitForThumbnails,
} from '../support/browser/exercisePicker';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const customExercise = buildCustomExercise({ name: 'Half-kneeling single-arm landmine press' });
const savedWorkout = buildWorkout({
  date: '2026-10-12',
  sets: [
    buildSet({ exerciseId: customExercise.id, weightKg: 22.5, rpe: 9, notes: 'Left side first' }),
    buildSet({ exerciseId: customExercise.id, weightKg: 25, done: false }),
  ],
});

async function enterSets(page: Page) {
  await openExercisePicker(page);
  await selectExercise(page, 'Bench press');
  await selectExercise(page, 'Plank');
  await pressButton(page, /Add 2\sexercises/);
  await fillField(page, 'Bench press set 1 weight', '60');
  await fillField(page, 'Bench press set 1 reps', '8');
  await pressButton(page, 'Bench press set 1: Working set');
  await selectOption(page, /Warm-up/);
  await pressButton(page, 'Add Bench press set');
  await fillField(page, 'Bench press set 2 weight', '82.5');
  await fillField(page, 'Bench press set 2 reps', '5');
  await pressButton(page, 'Add Bench press set');
  await pressButton(page, 'Bench press set 3 RPE: Not rated');
  await selectOption(page, /^8\.5/);
  await fillField(page, 'Plank set 1 time', '130');
  await pressButton(page, 'Add Plank set');
  await page.getByRole('button', { name: 'Add exercise' }).scrollIntoViewIfNeeded();
  await waitForThumbnails(page);
}

async function enterRun(page: Page, distance: string) {
  await openWorkoutForm(page);
  await selectOption(page, 'Run');
  await fillField(page, 'Minutes', '25');
  await fillField(page, 'Seconds', '40');
  await fillField(page, 'Distance', distance);
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'log-workout.filled',
    account: 'empty',
    async prepare(page) {
      await openWorkoutForm(page);
      await fillField(page, 'Activity', 'Jiu-jitsu');
      await fillField(page, 'Notes', 'Guard passing drills, then four rounds of sparring.');
      await pressButton(page, 'Decrease duration');
      await selectOption(page, 'Other');
    },
  },
  { name: 'log-workout.run', account: 'empty', prepare: (page) => enterRun(page, '5') },
  {
    name: 'log-workout.error',
    account: 'empty',
    async prepare(page) {
      await enterRun(page, '5000');
      await pressButton(page, 'Save workout');
    },
  },
  {
    name: 'log-workout.edit',
    account: 'empty',
    drafts: [draftCreate('customExercise', customExercise), draftCreate('workout', savedWorkout)],
    async prepare(page) {
      await openTab(page, 'Progress');
      await pressButton(page, /Upper body/);
      await pressButton(page, 'Workout options');
      await pressButton(page, /^Edit/);
      await page.getByRole('button', { name: 'Add exercise' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'log-workout.sets', account: 'empty', prepare: enterSets },
  {
    name: 'log-workout.set-kind',
    account: 'empty',
    async prepare(page) {
      await enterSets(page);
      await pressButton(page, 'Bench press set 1: Warm-up');
    },
  },
  {
    name: 'log-workout.rpe',
    account: 'empty',
    async prepare(page) {
      await enterSets(page);
      await pressButton(page, 'Bench press set 3 RPE: 8.5');
    },
  },
];
