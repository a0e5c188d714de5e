import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { buildFoodEntry, buildSavedFood } from '@workout-meal-log/test/builders/food';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { doubleTapButton } from '@workout-meal-log/test/support/screens/doubleTapButton';
import { typeFoodText } from '@workout-meal-log/test/support/screens/food';
import {
  fillField,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { openTestCatalog } from '@workout-meal-log/test/support/screens/testCatalog';
import { disableWrites, readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { noop } from 'es-toolkit';

const yesterdayLunch = ['Salmon', 'Rice'].map((description) =>
  draftCreate('foodEntry', buildFoodEntry({ description, date: '2026-06-09' })),
);

async function addManualFood(name: string, kcal: string) {
  await pressButton('Manual');
  await fillField('Name', name);
  await fillField('Calories', kcal);
  await pressButton('Add to plate');
}

test('logs a searched food with the actor user', async () => {
  const { log } = await renderApp();
  await typeFoodText('banana');

  await toggleCheckbox('Banana');
  await pressButton('Add to lunch');

  expect(readAllChanges(log).at(-1)).toMatchObject({
    actor: 'user',
    after: { description: 'Banana', source: 'search' },
  });
});

test('lists own foods before catalog foods', async () => {
  await renderApp({
    drafts: [draftCreate('savedFood', buildSavedFood({ name: 'Mum’s banana loaf' }))],
  });

  await typeFoodText('banana');
  await screen.findByRole('checkbox', { name: 'Banana' });

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Mum’s banana loaf');
});

test('logs a searched food by weight', async () => {
  const { log } = await renderApp();
  await typeFoodText('banana');
  await pressButton('Banana');

  await pressButton(/^Unit:/);
  await selectOption('Grams');
  await fillField('Amount', '200');
  await pressButton('Add to plate');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')[0]?.kcal).toBeCloseTo(178);
});

test('logs a manual entry with empty macros as 0', async () => {
  const { log } = await renderApp();
  await typeFoodText('plum cake');

  await pressButton('Manual');
  await fillField('Calories', '310');
  await fillField('Fat', '12,5');
  await pressButton('Add to plate');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Plum cake', kcal: 310, proteinG: 0, fatG: 12.5 },
  ]);
});

test('logs two manual entries that have the same name', async () => {
  const { log } = await renderApp();
  await pressButton('Add meal');

  await addManualFood('Pizza', '300');
  await addManualFood('Pizza', '400');
  await pressButton('Add to lunch');

  expect(readAllChanges(log).slice(-2)).toMatchObject([
    { after: { kcal: 300 } },
    { after: { kcal: 400 } },
  ]);
});

test('edits one of two foods on the plate that have the same name', async () => {
  const { log } = await renderApp();
  await pressButton('Add meal');
  await addManualFood('Pizza', '300');
  await addManualFood('Pizza', '400');

  await pressButton(/^400\s*kcal/);
  await fillField('Calories', '450');
  await pressButton('Update plate');
  await pressButton('Add to lunch');

  expect(readAllChanges(log).slice(-2)).toMatchObject([
    { after: { kcal: 300 } },
    { after: { kcal: 450 } },
  ]);
});

test('dates an entry by the local day, not the UTC day', async () => {
  const { log } = await renderApp({
    now: '2026-06-11T03:30:00.000Z',
    timeZone: 'America/Los_Angeles',
  });
  await typeFoodText('450');

  await pressButton('Add to dinner');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ date: '2026-06-10' }]);
});

test('uses the new date after the app resumes on the next morning', async () => {
  const { log, device } = await renderApp({ now: '2026-06-10T21:50:00.000Z' });
  await setDeviceState(device, { isInForeground: false });
  await setDeviceState(device, { isInForeground: true, clockOffsetMs: 430 * MS_PER_MINUTE });

  await typeFoodText('450');
  await pressButton('Add to breakfast');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ date: '2026-06-11' }]);
});

test('backdates food to another day and meal', async () => {
  const { log } = await renderApp();
  await typeFoodText('450');

  await pressButton('Meal: Lunch, Today');
  await pressButton('Date: Today');
  await pressButton('2026-06-08');
  await selectOption('Dinner');
  await pressButton('Add to dinner');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { date: '2026-06-08', meal: 'dinner', eatenAt: '2026-06-08T17:00:00.000Z' },
  ]);
});

test('logs a dish with the calories and protein from its menu', async () => {
  const { log } = await renderApp();
  await typeFoodText('burrito bowl 900 kcal 55g protein');

  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Burrito bowl', kcal: 900, proteinG: 55 },
  ]);
});

test('leaves calories that follow several foods unmatched', async () => {
  await renderApp();

  await typeFoodText('two eggs and a cookie 120 kcal');

  expect(await screen.findByText('“120 kcal”')).toBeOnTheScreen();
});

test('clears the search once the amount of a food is chosen', async () => {
  await renderApp();
  await typeFoodText('banana');

  await pressButton('Banana');
  await pressButton('Add to plate');

  expect(screen.getByLabelText('Search or describe')).toHaveDisplayValue('');
});

test('does not repeat a food of yesterday’s meal that is already on the plate', async () => {
  await renderApp({ drafts: yesterdayLunch });
  await pressButton('Add meal');
  await toggleCheckbox('Salmon');

  await toggleCheckbox('Same as yesterday');

  expect(screen.getByText('On your plate · 2 items')).toBeOnTheScreen();
});

test('removes yesterday’s meal from the plate on a second tap', async () => {
  await renderApp({ drafts: yesterdayLunch });
  await pressButton('Add meal');
  await toggleCheckbox('Same as yesterday');

  await toggleCheckbox('Same as yesterday');

  expect(screen.queryByText(/On your plate/)).toBeNull();
});

test('refuses more calories than an entry can hold', async () => {
  await renderApp();

  await typeFoodText('50001');

  expect(screen.getByRole('alert')).toHaveTextContent(/more than one entry can hold/);
  expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeDisabled();
});

test('keeps the input and shows a message when the write fails', async () => {
  const { log } = await renderApp();
  await typeFoodText('450');
  disableWrites(log);

  await pressButton('Add to lunch');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Search or describe')).toHaveDisplayValue('450');
});

test('logs once on a double tap', async () => {
  const { log } = await renderApp();
  await typeFoodText('450');

  await doubleTapButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toHaveLength(1);
});

test('asks before it discards the plate', async () => {
  await renderApp();
  await typeFoodText('450');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows that it is loading while the catalog opens', async () => {
  await renderApp({ services: { openFoodCatalog: () => new Promise(noop) } });

  await typeFoodText('banana');

  expect(screen.getByRole('progressbar', { name: 'Loading foods' })).toBeOnTheScreen();
});

test('opens the catalog again after a failure', async () => {
  const openFoodCatalog = jest.fn(openTestCatalog).mockRejectedValueOnce(new Error('ENOSPC'));
  await renderApp({ services: { openFoodCatalog } });
  await typeFoodText('banana');

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox', { name: 'Banana' })).toBeOnTheScreen();
});
