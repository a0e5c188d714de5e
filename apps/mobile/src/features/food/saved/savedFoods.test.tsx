import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildSavedFood } from '@workout-meal-log/test/builders/food';
import { typeFoodText } from '@workout-meal-log/test/support/screens/food';
import {
  fillField,
  pressButton,
  pressSwitch,
  selectOption,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';

const toastItem = {
  name: 'Toast',
  portionLabel: '2 slices',
  weightG: 60,
  kcal: 160,
  proteinG: 6,
  carbsG: 30,
  fatG: 2,
};
const savedFoodDrafts = [
  draftCreate('savedFood', buildSavedFood({ name: 'Banana bread' })),
  draftCreate(
    'savedFood',
    buildSavedFood({ kind: 'meal', name: 'Usual', kcal: 160, items: [toastItem] }),
  ),
];

async function openCollection(name: string) {
  const { log } = await renderApp({ drafts: savedFoodDrafts });
  await pressButton('Add meal');
  await selectOption(name);
  return log;
}

test('creates a custom food', async () => {
  const log = await openCollection('My foods');

  await pressButton('New food');
  await fillField('Name', 'Chili');
  await fillField('Calories', '420');
  await fillField('Portion (optional)', 'bowl');
  await pressButton('Save');

  expect(readAllChanges(log).at(-1)?.after).toMatchObject({
    kind: 'custom',
    name: 'Chili',
    kcal: 420,
    portionLabel: '1 bowl',
  });
});

test('saves a manual entry as a custom food on request', async () => {
  const { log } = await renderApp();
  await typeFoodText('plum cake');

  await pressButton('Manual');
  await fillField('Calories', '310');
  await pressSwitch('Save to my foods');
  await pressButton('Add to plate');

  expect(readAllRows(log, 'savedFood')).toMatchObject([{ kind: 'custom', name: 'Plum cake' }]);
});

test('lists a custom food under its edited name', async () => {
  await openCollection('My foods');

  await pressButton('Edit Banana bread');
  await fillField('Name', 'Banana loaf');
  await pressButton('Save');

  expect(await screen.findByRole('checkbox', { name: 'Banana loaf' })).toBeOnTheScreen();
});

test.each([
  ['My foods', 'Banana bread', 'No foods of your own yet'],
  ['Meals', 'Usual', 'No saved meals yet'],
])('deletes from %s', async (collection, name, expectedText) => {
  await openCollection(collection);

  await pressButton(`Edit ${name}`);
  await pressButton('Delete');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('recomputes a saved meal when an item changes', async () => {
  const log = await openCollection('Meals');

  await pressButton('Edit Usual');
  await pressButton('Increase Toast');
  await pressButton('Save meal');

  expect(readAllChanges(log).at(-1)?.after).toMatchObject({
    kcal: 240,
    items: [{ portionLabel: '3 slices' }],
  });
});

test('refuses a meal without foods', async () => {
  await openCollection('Meals');

  await pressButton('New meal');
  await fillField('Name', 'Nothing');
  await pressButton('Save meal');

  expect(screen.getByRole('alert')).toHaveTextContent('Add at least one food');
});

test('logs a saved meal as one entry', async () => {
  const log = await openCollection('Meals');

  await toggleCheckbox('Usual');
  await pressButton('Add to lunch');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([
    { description: 'Usual', items: [toastItem] },
  ]);
});
