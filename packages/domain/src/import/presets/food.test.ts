import { importRows, parseLines, previewLines } from '@workout-meal-log/test/support/importPreview';
import { expect, test } from 'vitest';

const CRONOMETER_HEADER =
  'Day,Time,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Fat (g),Protein (g)';
const LOSE_IT_HEADER =
  'Date,Name,Icon,Meal,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g)';

test('names a MyFitnessPal row after its meal', () => {
  const lines = [
    'Date,Meal,Calories,Saturated Fat,Fat (g),Trans Fat,Carbohydrates (g),Protein (g),Note',
    '2018-10-15,Breakfast,1003.5,6.7,24.0,0.0,49.8,23.0,',
  ];

  expect(importRows('foodEntry', lines)).toMatchObject([
    {
      description: 'Breakfast',
      meal: 'breakfast',
      eatenAt: '2018-10-15T08:00:00.000Z',
      kcal: 1003.5,
      fatG: 24,
      carbsG: 49.8,
      proteinG: 23,
    },
  ]);
});

test('takes total carbs and the amount from Cronometer', () => {
  const lines = [
    CRONOMETER_HEADER,
    '2022-11-03,1:51 PM,Lunch,Banana,"1 - 7"" long",105,24,27,0.4,1.3',
  ];

  expect(importRows('foodEntry', lines)).toMatchObject([
    {
      eatenAt: '2022-11-03T13:51:00.000Z',
      portionLabel: '1 - 7" long',
      portionFactor: 1,
      carbsG: 27,
    },
  ]);
});

test('chooses the meal by the time when the user named it', () => {
  const lines = [CRONOMETER_HEADER, '2022-11-03,7:30 PM,Post workout,Rice,1 cup,205,44,45,0,4'];

  expect(importRows('foodEntry', lines)).toMatchObject([{ meal: 'dinner' }]);
});

test('imports blank energy as 0', () => {
  const lines = ['Day,Group,Food Name,Amount,Energy (kcal)', '2022-11-03,Lunch,Water,1 cup,'];

  expect(importRows('foodEntry', lines)).toMatchObject([{ description: 'Water', kcal: 0 }]);
});

test('reads Lose It dates month first, with thousands commas and missing macros', () => {
  const lines = [LOSE_IT_HEADER, '03/02/2026,Pizza,Pizza,Dinner,4,Slices,"1,240",0,n/a,50,130'];

  expect(importRows('foodEntry', lines)).toMatchObject([
    { date: '2026-03-02', portionLabel: '4 Slices', kcal: 1240, fatG: 0 },
  ]);
});

test('leaves out deleted food and exercise from Lose It', () => {
  const preview = previewLines([
    LOSE_IT_HEADER,
    '03/02/2026,Cake,Cake,Snacks,1,Slice,400,1,20,4,50',
    '03/02/2026,Running,Run,Exercise,30,Minutes,-300,0,n/a,n/a,n/a',
  ]);

  expect(preview).toMatchObject({
    drafts: [],
    ignoredRows: [
      { reason: 'Deleted entries', rowCount: 1 },
      { reason: 'Exercise and daily totals', rowCount: 1 },
    ],
  });
});

test('converts kilojoules', () => {
  const entries = importRows('foodEntry', ['Date,Food,Energy (kJ)', '2026-02-10,Toast,1046']);

  expect(entries[0]?.kcal).toBeCloseTo(250);
});

test.each([
  ['MyFitnessPal', 'Date,Meal,Time,Calories,Fat (g),Carbohydrates (g),Protein (g),Note'],
  ['MyFitnessPal', 'Datum,Mahlzeit,Kalorien,Fett (g),Kohlenhydrate (g),Eiweiß (g)'],
  ['Cronometer', CRONOMETER_HEADER],
  ['Lose It', LOSE_IT_HEADER],
  [
    'MacroFactor',
    'Date,Time,Food Name,Serving Size,Serving Qty,Calories (kcal),Fat (g),Carbs (g),Protein (g)',
  ],
])('recognizes %s by %s', (formatName, header) => {
  expect(parseLines([header, '2026-02-10,1']).formatName).toBe(formatName);
});
