import { importRows, parseLines, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

const CRONOMETER_HEADER =
  'Day,Time,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Fat (g),Protein (g)';
const LOSE_IT_HEADER =
  'Date,Name,Icon,Meal,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g)';
const MY_FITNESS_PAL_LINES = [
  'Date,Meal,Calories,Saturated Fat,Fat (g),Trans Fat,Carbohydrates (g),Protein (g),Note',
  '2026-02-10,Breakfast,455.5,4.0,15.0,0.0,60.5,20.0,',
];

test('names a MyFitnessPal row after its meal', () => {
  expect(importRows('foodEntry', MY_FITNESS_PAL_LINES)).toMatchObject([
    { description: 'Breakfast', meal: 'breakfast' },
  ]);
});

test('gives a row without a time the typical time of its meal', () => {
  expect(importRows('foodEntry', MY_FITNESS_PAL_LINES)).toMatchObject([
    { eatenAt: '2026-02-10T08:00:00.000Z' },
  ]);
});

test('takes the total of each nutrient from MyFitnessPal', () => {
  expect(importRows('foodEntry', MY_FITNESS_PAL_LINES)).toMatchObject([
    { kcal: 455.5, fatG: 15, carbsG: 60.5, proteinG: 20 },
  ]);
});

test('takes total carbs, not net carbs, from Cronometer', () => {
  const lines = [CRONOMETER_HEADER, '2026-02-10,,Lunch,Pear,1 whole,100,21,27,0,1'];

  expect(importRows('foodEntry', lines)).toMatchObject([{ carbsG: 27 }]);
});

test('keeps a Cronometer amount as a label that scales nothing', () => {
  const lines = [CRONOMETER_HEADER, '2026-02-10,,Lunch,Wrap,"2 x 8"" wide",280,44,48,6,8'];

  expect(importRows('foodEntry', lines)).toMatchObject([
    { portionLabel: '2 x 8" wide', portionFactor: 1, kcal: 280 },
  ]);
});

test('combines the date and time columns', () => {
  const lines = [CRONOMETER_HEADER, '2026-02-10,1:15 PM,Lunch,Pear,1 whole,100,21,27,0,1'];

  expect(importRows('foodEntry', lines)).toMatchObject([{ eatenAt: '2026-02-10T13:15:00.000Z' }]);
});

test('chooses the meal by the time when the user named it', () => {
  const lines = [CRONOMETER_HEADER, '2026-02-10,7:30 PM,Post workout,Rice,1 cup,205,44,45,0,4'];

  expect(importRows('foodEntry', lines)).toMatchObject([{ meal: 'dinner' }]);
});

test('imports blank energy as 0', () => {
  const lines = ['Day,Group,Food Name,Amount,Energy (kcal)', '2026-02-10,Lunch,Water,1 cup,'];

  expect(importRows('foodEntry', lines)).toMatchObject([{ description: 'Water', kcal: 0 }]);
});

test.each([
  ['the date month first', { date: '2026-03-02' }],
  ['the quantity with its unit', { portionLabel: '4 Slices' }],
  ['a comma as grouping thousands', { kcal: 1240 }],
  ['a missing nutrient as 0', { fatG: 0 }],
])('reads %s from Lose It', (_, expectedEntry) => {
  const lines = [LOSE_IT_HEADER, '03/02/2026,Pizza,Pizza,Dinner,4,Slices,"1,240",0,n/a,50,130'];

  expect(importRows('foodEntry', lines)).toMatchObject([expectedEntry]);
});

test.each([
  ['Deleted entries', '03/02/2026,Cake,Cake,Snacks,1,Slice,400,1,20,4,50'],
  ['Exercise and daily totals', '03/02/2026,Running,Run,Exercise,30,Minutes,-300,0,n/a,n/a,n/a'],
])('ignores a Lose It row with the reason "%s"', (reason, line) => {
  expect(previewLines([LOSE_IT_HEADER, line])).toMatchObject({
    drafts: [],
    ignoredRows: [{ reason, rowCount: 1 }],
  });
});

test('leaves out a day with no values', () => {
  expect(previewLines(['Date,Calories,Protein', '2026-02-10,,'])).toMatchObject({
    drafts: [],
    ignoredRows: [{ reason: 'Rows with no food', rowCount: 1 }],
  });
});

test.each([
  ['Day total', 'Date,Energy (kcal),Carbs (g),Fat (g),Protein (g),Completed'],
  ['Day total', 'Date,Calories (kcal),Carbs (g),Fat (g),Protein (g),Expenditure'],
  ['Day total', 'Date,Calories,Carbs,Fat,Protein,Comment'],
  ['Meal total', 'Date,Energy (kcal),Carbs (g),Fat (g),Protein (g),Group,Completed'],
])('sets the portion %s under %s', (portionLabel, header) => {
  const entries = importRows('foodEntry', [header, '2026-02-10,640,80,20,35']);

  expect(entries).toMatchObject([{ portionLabel }]);
});

test('converts kilojoules', () => {
  const entries = importRows('foodEntry', ['Date,Food,Energy (kJ)', '2026-02-10,Toast,1046']);

  expect(entries[0]?.kcal).toBeCloseTo(250);
});

test.each([
  ['MyFitnessPal', 'Date,Meal,Time,Calories,Fat (g),Carbohydrates (g),Protein (g),Note'],
  ['MyFitnessPal', 'Datum,Mahlzeit,Kalorien,Fett (g),Kohlenhydrate (g),Eiweiß (g)'],
  ['Cronometer', CRONOMETER_HEADER],
  ['Cronometer', 'Date,Energy (kcal),Carbs (g),Fat (g),Protein (g),Completed'],
  [
    'MacroFactor',
    'Date,Expenditure,Weight (kg),Calories (kcal),Protein (g),Target Calories (kcal)',
  ],
  ['Lose It', LOSE_IT_HEADER],
  [
    'MacroFactor',
    'Date,Time,Food Name,Serving Size,Serving Qty,Calories (kcal),Fat (g),Carbs (g),Protein (g)',
  ],
])('recognizes %s by %s', (formatName, header) => {
  expect(parseLines([header, '2026-02-10,1']).formatName).toBe(formatName);
});
