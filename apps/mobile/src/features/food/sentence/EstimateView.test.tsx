import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildSavedFood } from '@workout-meal-log/test/builders/food';
import { typeFoodText } from '@workout-meal-log/test/support/screens/food';
import {
  fillField,
  pressButton,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';

test('logs a sentence as one entry with an item for each food', async () => {
  const { log } = await renderApp();
  await typeFoodText('100 g banana and 50 g apple');

  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    {
      source: 'text',
      items: [
        { name: 'Banana', weightG: 100 },
        { name: 'Apple', weightG: 50 },
      ],
    },
  ]);
});

test('keeps a stepped amount while more text is typed', async () => {
  const { log } = await renderApp();
  await typeFoodText('100 g banana');

  await pressButton('Increase Banana');
  await fillField('Search or describe', '100 g banana and 50 g apple');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')[0]?.items[0]?.weightG).toBeCloseTo(110);
});

test('names the entry by its foods after one is swapped', async () => {
  const { log } = await renderApp({
    drafts: [draftCreate('savedFood', buildSavedFood({ name: 'Seeded rye' }))],
  });
  await typeFoodText('100 g banana and 50 g apple');

  await pressButton('Apple');
  await pressButton('Swap');
  await fillField('Search foods', 'seeded');
  await pressButton('Seeded rye');
  await pressButton('Done');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Banana + Seeded rye', kcal: 289 },
  ]);
});

test('names the entry by its foods after an amount is changed', async () => {
  const { log } = await renderApp();
  await typeFoodText('two eggs and toast');

  await pressButton('Increase Egg');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Egg + Toast' }]);
});

test('leaves a removed item out of the entry', async () => {
  const { log } = await renderApp();
  await typeFoodText('100 g banana and 50 g apple');

  await pressButton('Apple');
  await pressButton('Remove');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ kcal: 89, items: [{ name: 'Banana' }] }]);
});

test('shows unmatched words beside Search and manual entry', async () => {
  await renderApp();

  await typeFoodText('two eggs and zwetschgendatschi');

  expect(await screen.findByText('“zwetschgendatschi”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
});

test('adds a manually entered unmatched food to the same entry', async () => {
  const { log } = await renderApp();
  await typeFoodText('100 g banana and zwetschgendatschi');
  await screen.findByText('“zwetschgendatschi”');

  await pressButton('Enter manually');
  await fillField('Calories', '300');
  await pressButton('Add to plate');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { kcal: 389, items: [{ name: 'Banana' }, { name: 'Zwetschgendatschi' }] },
  ]);
});

test('offers an own food instead of an estimate of its name', async () => {
  await renderApp({
    drafts: [draftCreate('savedFood', buildSavedFood({ name: 'Banana and apple' }))],
  });
  await typeFoodText('two eggs');
  await screen.findByText('Estimate');

  await fillField('Search or describe', 'banana and apple');

  expect(screen.getByRole('checkbox', { name: 'Banana and apple' })).toBeOnTheScreen();
});

test('records each actor when a plate holds a chosen food and a sentence', async () => {
  const { log } = await renderApp();
  await typeFoodText('banana');
  await toggleCheckbox('Banana');

  await fillField('Search or describe', 'two eggs and toast');
  await pressButton('Add to lunch');

  expect(readAllChanges(log).filter(({ entity }) => entity === 'foodEntry')).toMatchObject([
    { actor: 'user', after: { source: 'search' } },
    { actor: 'coach', after: { source: 'text' } },
  ]);
});

test('does not log an estimate above 5,000 kcal', async () => {
  await renderApp();

  await typeFoodText('80 eggs and toast');

  expect(await screen.findByRole('button', { name: 'Add to lunch' })).toBeDisabled();
});
