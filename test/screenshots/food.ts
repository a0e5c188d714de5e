import { MENUS } from '@workout-meal-log/dev/demo/foodMenus';
import { DEFAULT_DEVICE_STATE } from '@workout-meal-log/dev/fakeDevice';
import { draftCreate } from '@workout-meal-log/domain/changes';
import {
  combineFoods,
  createSavedFood,
  type Meal,
  MEALS,
} from '@workout-meal-log/domain/nutrition';
import { noop } from 'es-toolkit';
import type { Page, Route } from 'playwright-core';

import { buildFoodEntry, buildSavedFood } from '../builders/food';
import {
  fillField,
  findVisibleText,
  openTab,
  pressButton,
  pressButtons,
  selectOption,
  setDeviceState,
} from '../support/browser/appPage';
import { restartWithTier } from '../support/browser/coach';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const SENTENCE = 'a third of a margherita pizza, side salad and half a glass of milk';
const UNMATCHED_SENTENCE = 'two eggs, toast and zwetschgendatschi';
const LONG_NAME = 'Grandma’s walnut and apple strudel with vanilla sauce';

function draftMeals(date: string, meals: readonly Meal[], menuIndex = 0) {
  return meals.flatMap((meal) =>
    (MENUS[meal][menuIndex] ?? []).map((food) =>
      draftCreate('foodEntry', buildFoodEntry({ ...food, date, meal })),
    ),
  );
}

const savedMeal = combineFoods(MENUS.breakfast[0] ?? [], {
  description: 'Weekday breakfast',
  source: 'manual',
});
const drafts = [
  ...draftMeals('2026-10-13', MEALS, 1),
  ...draftMeals('2026-10-14', MEALS),
  ...draftMeals('2026-10-15', ['breakfast', 'lunch', 'snack']),
  draftCreate('savedFood', buildSavedFood()),
  draftCreate('savedFood', buildSavedFood({ name: LONG_NAME, kcal: 410 })),
  draftCreate('savedFood', createSavedFood(savedMeal, buildSavedFood({ kind: 'meal' }))),
];
const longNamedEntry = buildFoodEntry({
  date: '2026-10-15',
  meal: 'breakfast',
  description: LONG_NAME,
  portionLabel: '1 large piece, with sauce',
  portionWeightG: 210,
  portionFactor: 4.5,
  kcal: 2845,
  proteinG: 41.5,
  carbsG: 388.4,
  fatG: 124.6,
});
const loggedAccount = { account: 'empty', drafts } as const;

async function openFoodTab(page: Page, ...buttonNames: (string | RegExp)[]) {
  await openTab(page, 'Food');
  await pressButtons(page, ...buttonNames);
}

function createScannerPreparation(...buttonNames: string[]): ScreenshotScenario['prepare'] {
  return async (page, user) => {
    await restartWithTier(page, user, 'connect');
    await openFoodTab(page, 'Scan barcode', ...buttonNames);
  };
}

async function typeFoodText(page: Page, text: string, ...buttonNames: (string | RegExp)[]) {
  await pressButton(page, 'Add meal');
  await fillField(page, 'Search or describe', text);
  await pressButtons(page, ...buttonNames);
}

/** Restarts the app and returns its unanswered request for the catalog. */
async function searchWithPendingCatalog(page: Page) {
  await openTab(page, 'Today');
  const catalogRoute = new Promise<Route>((resolve) => void page.route('**/*.db', resolve));
  await page.reload();
  await typeFoodText(page, 'banana');
  return catalogRoute;
}

async function openCollection(page: Page, collection: string, ...buttonNames: string[]) {
  await pressButton(page, 'Add meal');
  await selectOption(page, collection);
  await pressButtons(page, ...buttonNames);
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'food.filled', account: 'demo', prepare: (page) => openFoodTab(page) },
  {
    name: 'food.empty',
    account: 'empty',
    drafts: draftMeals('2026-10-14', MEALS),
    prepare: (page) => openFoodTab(page),
  },
  {
    name: 'food.offline',
    ...loggedAccount,
    async prepare(page) {
      await openFoodTab(page, 'Previous day');
      await setDeviceState(page, { isOnline: false });
    },
  },
  {
    name: 'food.long-names',
    account: 'empty',
    drafts: [draftCreate('foodEntry', longNamedEntry)],
    prepare: (page) => openFoodTab(page),
  },
  {
    name: 'food-entry.long-names',
    account: 'empty',
    drafts: [draftCreate('foodEntry', longNamedEntry)],
    prepare: (page) => openFoodTab(page, /^Grandma/),
  },
  {
    name: 'food.meal-actions',
    ...loggedAccount,
    prepare: (page) => openFoodTab(page, 'Previous day', /^Lunch/),
  },
  {
    name: 'food.copy-day',
    ...loggedAccount,
    prepare: (page) => openFoodTab(page, 'Previous day', 'Copy this day'),
  },
  {
    name: 'food-entry.filled',
    ...loggedAccount,
    prepare: (page) => openFoodTab(page, /^Chicken rice bowl/),
  },
  {
    name: 'food-entry.sentence',
    account: 'empty',
    async prepare(page) {
      await typeFoodText(page, SENTENCE, 'Add to dinner');
      await openFoodTab(page, /^A third of/);
    },
  },
  {
    name: 'food-rings.over-target',
    account: 'empty',
    drafts: draftMeals('2026-10-15', [...MEALS, 'snack']),
    prepare: (page) => findVisibleText(page, 'kcal over').waitFor(),
  },
  { name: 'add-food.empty', account: 'empty', prepare: (page) => pressButton(page, 'Add meal') },
  {
    name: 'add-food.recents',
    ...loggedAccount,
    async prepare(page) {
      await pressButton(page, 'Add meal');
      await page.getByRole('checkbox', { name: 'Salmon fillet', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Roast potatoes', exact: true }).click();
    },
  },
  { name: 'add-food.search', ...loggedAccount, prepare: (page) => typeFoodText(page, 'banana') },
  {
    name: 'add-food.no-results',
    account: 'empty',
    prepare: (page) => typeFoodText(page, 'zwetschgendatschi'),
  },
  {
    name: 'add-food.loading',
    ...loggedAccount,
    async prepare(page) {
      await searchWithPendingCatalog(page);
    },
  },
  {
    name: 'add-food.catalog-failed',
    ...loggedAccount,
    async prepare(page) {
      const catalogRoute = await searchWithPendingCatalog(page);
      await catalogRoute.abort('aborted');
      await findVisibleText(page, 'Try again').waitFor();
    },
  },
  {
    name: 'add-food.portion',
    account: 'empty',
    prepare: (page) => typeFoodText(page, 'banana', /^Banana\s*1\s/),
  },
  { name: 'add-food.sentence', ...loggedAccount, prepare: (page) => typeFoodText(page, SENTENCE) },
  {
    name: 'add-food.unmatched',
    ...loggedAccount,
    async prepare(page) {
      await pressButton(page, 'Add meal');
      // Online, the AI parser would replace this state.
      await setDeviceState(page, { isOnline: false });
      await fillField(page, 'Search or describe', UNMATCHED_SENTENCE);
      await findVisibleText(page, 'Not recognised').waitFor();
    },
  },
  {
    name: 'add-food.asking-ai',
    ...loggedAccount,
    async prepare(page) {
      await page.route('**/api/coach/meal-text', noop);
      await typeFoodText(page, UNMATCHED_SENTENCE);
      await findVisibleText(page, 'Asking AI').waitFor();
    },
  },
  {
    name: 'add-food.ai-estimate',
    account: 'empty',
    async prepare(page) {
      await typeFoodText(page, UNMATCHED_SENTENCE);
      await findVisibleText(page, /3\sfoods found/).waitFor();
    },
  },
  {
    name: 'add-food.item',
    account: 'empty',
    prepare: (page) => typeFoodText(page, 'two eggs and toast', /^Egg/),
  },
  {
    name: 'add-food.swap',
    account: 'empty',
    prepare: (page) => typeFoodText(page, 'two eggs and toast', /^Egg/, 'Swap'),
  },
  {
    name: 'add-food.quick-add',
    ...loggedAccount,
    prepare: (page) => typeFoodText(page, 'ramen 650 kcal 35g protein'),
  },
  {
    name: 'add-food.manual',
    account: 'empty',
    prepare: (page) => typeFoodText(page, 'plum cake', 'Manual', 'Add to plate'),
  },
  {
    name: 'add-food.meal-and-day',
    account: 'empty',
    prepare: (page) => typeFoodText(page, '', /^Meal:/),
  },
  {
    name: 'saved-food.list',
    ...loggedAccount,
    prepare: (page) => openCollection(page, 'My foods'),
  },
  {
    name: 'saved-food.edit',
    ...loggedAccount,
    prepare: (page) => openCollection(page, 'My foods', 'Edit Banana bread'),
  },
  {
    name: 'saved-food.meal',
    ...loggedAccount,
    prepare: (page) => openCollection(page, 'Meals', 'Edit Weekday breakfast'),
  },
  {
    name: 'barcode.scanning',
    account: 'empty',
    prepare: createScannerPreparation(),
  },
  {
    name: 'barcode.match',
    account: 'empty',
    prepare: createScannerPreparation('Scan known sample'),
  },
  {
    name: 'barcode.suspect',
    account: 'empty',
    prepare: createScannerPreparation('Scan suspect sample'),
  },
  {
    name: 'barcode.no-match',
    account: 'empty',
    prepare: createScannerPreparation('Scan unknown sample'),
  },
  {
    name: 'barcode.denied',
    account: 'empty',
    device: { permissions: { ...DEFAULT_DEVICE_STATE.permissions, camera: 'denied' } },
    prepare: createScannerPreparation(),
  },
  {
    name: 'barcode.offline',
    account: 'empty',
    async prepare(page, user) {
      await createScannerPreparation()(page, user);
      await setDeviceState(page, { isOnline: false });
    },
  },
];
