import { expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildFoodEntry, buildSentenceEntry } from '@workout-meal-log/test/builders/food';
import {
  fillField,
  pressButton,
  selectOption,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function openEntry(entry = buildFoodEntry()) {
  const { log } = await renderApp({ drafts: [draftCreate('foodEntry', entry)] });
  await openRoute('FoodEntry', { entryId: entry.id });
  return { log, entry };
}

async function changeRiceWeight(text: string) {
  await pressButton('Rice');
  await fireEventAsync.changeText(screen.getByDisplayValue('100'), text);
  await pressButton('Done');
}

test('saves half the calories for half a portion', async () => {
  const { log } = await openEntry(buildFoodEntry({ kcal: 240 }));

  await selectOption('½');
  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ kcal: 120, portionFactor: 0.5 }]);
});

test('applies a new portion to the serving, not to the saved total', async () => {
  const { log } = await openEntry(buildFoodEntry({ kcal: 120, portionFactor: 0.5 }));

  await selectOption('1½');
  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ kcal: 360 }]);
});

test('scales typed calories with the portion', async () => {
  await openEntry();

  await fillField('Calories', '300');
  await selectOption('2');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('600');
});

test('loses no precision while an amount is typed digit by digit', async () => {
  await openEntry(buildFoodEntry({ kcal: 52, portionWeightG: 100 }));

  for (const text of ['1', '15', '150']) await fillField('Amount', text);

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('78');
});

test('keeps unrounded values when it is saved unchanged', async () => {
  const { log, entry } = await openEntry(buildFoodEntry({ kcal: 105.02, portionFactor: 1 / 3 }));

  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toEqual([entry]);
});

test('closes when it is saved unchanged', async () => {
  await openEntry(buildFoodEntry({ kcal: 105.02, portionFactor: 1 / 3 }));

  await pressButton('Save');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('refuses an amount of zero', async () => {
  await openEntry();

  await fillField('Amount', '0');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.01 to 1000');
});

test('moves an entry to another day and meal', async () => {
  const { log } = await openEntry();

  await selectOption('Dinner');
  await pressButton('Date: Today');
  await pressButton('2026-06-08');
  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { meal: 'dinner', date: '2026-06-08', eatenAt: '2026-06-08T10:00:00.000Z' },
  ]);
});

test('renames an entry', async () => {
  const { log } = await openEntry();

  await pressButton('Rename');
  await fillField('Name', 'Dal');
  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Dal' }]);
});

test('deletes an entry', async () => {
  const { log } = await openEntry();

  await pressButton('Delete');

  expect(readAllRows(log, 'foodEntry')).toEqual([]);
});

test('saves a favourite', async () => {
  const { log } = await openEntry();

  await pressButton('Add to favourites');

  expect(readAllRows(log, 'savedFood')).toMatchObject([
    { kind: 'favorite', name: 'Lentil soup', kcal: 240 },
  ]);
});

test('removes a favourite', async () => {
  const { log } = await openEntry();
  await pressButton('Add to favourites');

  await pressButton('Remove from favourites');

  expect(readAllRows(log, 'savedFood')).toEqual([]);
});

test('shows a message when the entry no longer exists', async () => {
  await renderApp();

  await openRoute('FoodEntry', { entryId: buildFoodEntry().id });

  expect(screen.getByText('This entry was deleted')).toBeOnTheScreen();
});

test('moves an entry by one day after travel', async () => {
  const entry = buildFoodEntry({ date: '2026-06-10', eatenAt: '2026-06-10T06:00:00.000Z' });
  const { log } = await renderApp({
    timeZone: 'America/Los_Angeles',
    drafts: [draftCreate('foodEntry', entry)],
  });
  await openRoute('FoodEntry', { entryId: entry.id });

  await pressButton('Date: Today');
  await pressButton('2026-06-09');
  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { date: '2026-06-09', eatenAt: '2026-06-09T06:00:00.000Z' },
  ]);
});

test('recomputes an entry when the weight of one item changes', async () => {
  const { log } = await openEntry(buildSentenceEntry());

  await changeRiceWeight('200');
  await pressButton('Save');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { kcal: 590, items: [{ weightG: 200 }, { weightG: 200 }] },
  ]);
});

test.each([
  ['200 g chicken and 100 g rice', 'Chicken + Rice'],
  ['Desk lunch', 'Desk lunch'],
])('renames "%s" to "%s" when an item changes', async (description, expectedDescription) => {
  await openEntry(buildSentenceEntry({ description }));

  await changeRiceWeight('200');

  expect(screen.getByRole('heading', { name: expectedDescription })).toBeOnTheScreen();
});

test('does not offer to remove the only item', async () => {
  await openEntry(buildSentenceEntry());
  await pressButton('Rice');
  await pressButton('Remove');

  await pressButton('Chicken');

  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});
