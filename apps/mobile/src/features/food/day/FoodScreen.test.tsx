import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import { readFoodEntries } from '../foodQueries';

const yesterdayDrafts = [
  buildFoodEntry({ date: '2026-06-09', meal: 'breakfast', description: 'Granola', kcal: 300 }),
  buildFoodEntry({ date: '2026-06-09', meal: 'lunch', description: 'Lentil soup', kcal: 240 }),
].map((entry) => draftCreate('foodEntry', entry));

async function openYesterday() {
  const app = await renderApp({ drafts: yesterdayDrafts });
  await openTab('Food');
  await pressButton('Previous day');
  return app;
}

test('shows what is left of the target on the selected day', async () => {
  await openYesterday();

  expect(screen.getByText('1,660 left')).toBeOnTheScreen();
});

test('shows the calories above the target on Today', async () => {
  await renderApp({ drafts: [draftCreate('foodEntry', buildFoodEntry({ kcal: 2320 }))] });

  expect(screen.getByRole('button', { name: /Calories/ })).toHaveTextContent(/120\s*kcal over/);
});

test('opens on the local day, not the UTC day', async () => {
  await renderApp({
    now: '2026-06-11T03:30:00.000Z',
    timeZone: 'America/Los_Angeles',
    drafts: [
      draftCreate('foodEntry', buildFoodEntry({ date: '2026-06-10', description: 'Granola' })),
    ],
  });

  await openTab('Food');

  expect(screen.getByText(/Wednesday,? 10 June/)).toBeOnTheScreen();
  expect(screen.getByText('Granola')).toBeOnTheScreen();
});

test('disables Next day on today', async () => {
  await renderApp();

  await openTab('Food');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('adds food to the day that was picked', async () => {
  const { log } = await renderApp();
  await openTab('Food');
  await pressButton('Choose a day');
  await pressButton('2026-06-03');

  await pressButton('Add breakfast');
  await fillField('Search or describe', '450');
  await pressButton('Add to breakfast');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ date: '2026-06-03' }]);
});

test('offers dinner on a past day that ends with lunch', async () => {
  await openYesterday();

  expect(screen.getByRole('button', { name: 'Add dinner' })).toBeOnTheScreen();
});

test('returns to today when its tab is pressed', async () => {
  await openYesterday();

  await openTab('Food');

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('returns to today when the app resumes on the next day', async () => {
  const { device } = await openYesterday();

  await setDeviceState(device, { isInForeground: false });
  await setDeviceState(device, { isInForeground: true, clockOffsetMs: MS_PER_DAY });

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('copies yesterday into an empty day', async () => {
  await renderApp({ drafts: yesterdayDrafts });
  await openTab('Food');

  await pressButton('Copy yesterday');

  expect(await screen.findByText('1,660 left')).toBeOnTheScreen();
});

test('keeps the meals of a copied day', async () => {
  const { log } = await openYesterday();

  await pressButton('Copy this day');
  await pressButton(/^Copy 2\sfoods$/);

  expect(readFoodEntries(log.database, '2026-06-10')).toMatchObject([
    { meal: 'breakfast' },
    { meal: 'lunch' },
  ]);
});

test('copies one meal to another meal', async () => {
  const { log } = await openYesterday();

  await pressButton('Lunch');
  await selectOption('Dinner');
  await pressButton('Copy to dinner');

  expect(readFoodEntries(log.database, '2026-06-10')).toMatchObject([
    { meal: 'dinner', description: 'Lentil soup' },
  ]);
});

test('saves a logged meal under a name', async () => {
  const { log } = await openYesterday();

  await pressButton('Lunch');
  await pressButton('Save as a meal');
  await fillField('Name', 'Desk lunch');
  await pressButton('Save meal');

  expect(readAllRows(log, 'savedFood')).toMatchObject([
    { kind: 'meal', name: 'Desk lunch', items: [{ name: 'Lentil soup' }] },
  ]);
});
