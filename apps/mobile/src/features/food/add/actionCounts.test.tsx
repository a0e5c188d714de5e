import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { createEntitlementsCache } from '@workout-meal-log/test/support/screens/cachedEntitlements';
import {
  fillField,
  pressButton,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

import { readFoodEntries } from '../foodQueries';

function draftYesterdayLunch(descriptions: string[]) {
  return descriptions.map((description) =>
    draftCreate('foodEntry', buildFoodEntry({ description, date: '2026-06-09' })),
  );
}

// Every test starts at Today. Each awaited line of its middle block is one action.

test('logs a whole meal by sentence in three actions', async () => {
  const { log } = await renderApp();

  await pressButton('Add meal');
  await fillField('Search or describe', 'two eggs and toast');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ description: 'Two eggs and toast' }]);
});

test('logs two recent foods in four actions', async () => {
  const { log } = await renderApp({ drafts: draftYesterdayLunch(['Salmon', 'Rice']) });

  await pressButton('Add meal');
  await toggleCheckbox('Salmon');
  await toggleCheckbox('Rice');
  await pressButton('Add to lunch');

  expect(readFoodEntries(log.database, '2026-06-10')).toHaveLength(2);
});

test('repeats yesterday’s meal in three actions', async () => {
  const { log } = await renderApp({ drafts: draftYesterdayLunch(['Salmon', 'Rice', 'Peas']) });

  await pressButton('Add meal');
  await toggleCheckbox('Same as yesterday');
  await pressButton('Add to lunch');

  expect(readFoodEntries(log.database, '2026-06-10')).toHaveLength(3);
});

test('logs a barcode in four actions', async () => {
  const { log } = await renderApp({ keyValueStore: createEntitlementsCache({ tier: 'connect' }) });

  await pressButton('Add meal');
  await pressButton('Scan barcode');
  await pressButton('Scan known sample');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Greek yogurt, plain', source: 'barcode' },
  ]);
});

test('logs calories only in three actions', async () => {
  const { log } = await renderApp();

  await pressButton('Add meal');
  await fillField('Search or describe', '450');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Quick add', kcal: 450, proteinG: 0 },
  ]);
});

test('focuses the field, so that typing needs no tap', async () => {
  await renderApp();

  await pressButton('Add meal');

  expect(screen.getByLabelText('Search or describe')).toHaveProp('autoFocus', true);
});
