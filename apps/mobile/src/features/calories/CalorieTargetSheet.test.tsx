import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildDailyTarget } from '@workout-meal-log/test/builders/targets';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { pullDraft, pullProfileEdit } from '@workout-meal-log/test/support/screens/pullDrafts';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import { readDailyTarget } from './targetQueries';

const TODAY = '2026-06-10';

async function saveCalories(text: string) {
  await openRoute('CalorieTarget');
  await fillField('Calories', text);
  await pressButton('Save');
}

test('fits the macros to the typed calories', async () => {
  const { log } = await renderApp();

  await saveCalories('2400');

  expect(readDailyTarget(log.database, TODAY)).toMatchObject({
    kcal: 2400,
    proteinG: 144,
    carbsG: 276,
    fatG: 80,
  });
});

test('keeps the target of earlier days', async () => {
  const { log } = await renderApp();

  await saveCalories('2400');

  expect(readDailyTarget(log.database, '2026-06-09')?.kcal).toBe(2200);
});

test('replaces a target that was set earlier today', async () => {
  const earlierTarget = buildDailyTarget({ date: TODAY, reason: 'manual' });
  const { log } = await renderApp({ drafts: [draftCreate('dailyTarget', earlierTarget)] });

  await saveCalories('2400');

  expect(readDailyTarget(log.database, TODAY)?.kcal).toBe(2400);
});

test('refuses a target below the floor', async () => {
  await renderApp();

  await saveCalories('900');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1500 to 10000');
});

test('keeps a typed macro when the calories change', async () => {
  await renderApp();
  await openRoute('CalorieTarget');
  await fillField('Protein', '180');

  await fillField('Calories', '2400');

  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('180');
});

test('returns to the formula with the suggested target', async () => {
  const { log } = await renderApp();
  await openRoute('CalorieTarget');

  await pressButton(/Use suggested/);
  await pressButton('Save');

  expect(readDailyTarget(log.database, TODAY)).toMatchObject({ kcal: 1877, reason: 'formula' });
});

test('changes the mode without writing a target', async () => {
  const { log } = await renderApp();
  await openRoute('CalorieTarget');

  await selectOption('Follow weight');
  await pressButton('Save');

  expect(readAllRows(log, 'profile')).toMatchObject([{ targetMode: 'followWeight' }]);
  expect(readAllRows(log, 'dailyTarget')).toHaveLength(1);
});

test('keeps an adjustment that is pulled while the form is open', async () => {
  const { log } = await renderApp();
  await openRoute('CalorieTarget');
  const adjustedTarget = buildDailyTarget({
    date: '2026-06-08',
    reason: 'weeklyAdjust',
    kcal: 2100,
  });

  await pullDraft(log, draftCreate('dailyTarget', adjustedTarget));
  await pressButton('Save');

  expect(readDailyTarget(log.database, TODAY)).toEqual(adjustedTarget);
});

test('keeps a mode that is pulled while the form is open', async () => {
  const { log } = await renderApp();
  await openRoute('CalorieTarget');

  await pullProfileEdit(log, { targetMode: 'followWeight' });
  await pressButton('Save');

  expect(readAllRows(log, 'profile')).toMatchObject([{ targetMode: 'followWeight' }]);
});
