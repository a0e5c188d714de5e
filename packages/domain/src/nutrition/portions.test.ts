import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { expect, test } from 'vitest';

import { measureFood } from './portionLabel';
import { setAmount, setPortion, setPortionFactor, stepAmount, swapFood } from './portions';

test('scales the nutrients by the portion factor', () => {
  expect(setPortionFactor(buildFoodEntry({ kcal: 240 }), 0.5).kcal).toBe(120);
});

test('replaces the portion factor instead of applying it twice', () => {
  const halfServing = setPortionFactor(buildFoodEntry({ kcal: 240 }), 0.5);

  expect(setPortionFactor(halfServing, 1.5).kcal).toBe(360);
});

test('scales the nutrients by weight when the portion changes', () => {
  const food = buildFoodEntry({ kcal: 200, portionWeightG: 50, portionFactor: 2 });

  expect(setPortion(food, { label: '1 cup', weightG: 150 })).toMatchObject({
    kcal: 300,
    portionFactor: 1,
    portionLabel: '1 cup',
  });
});

test('reads an amount in the unit of the label', () => {
  const food = buildFoodEntry({ kcal: 190, portionLabel: '2 tbsp' });

  expect(setAmount(food, 3).kcal).toBe(285);
});

test.each([
  ['1 slice', 2, 2, 'slices'],
  ['2 slices', 0.5, 1, 'slice'],
  ['1 large glass', 3, 3, 'large glasses'],
  ['1 cup, chopped', 2, 2, 'cups, chopped'],
  ['1 strawberry', 5, 5, 'strawberries'],
  ['1 fl oz', 8, 8, 'fl oz'],
  ['1 medium', 2, 2, 'medium'],
  ['355 ml', 2, 710, 'ml'],
  ['1/2 fruit', 3, 3, '× 1/2 fruit'],
  ['0 g', 2, 2, '× 0 g'],
  [null, 1.5, 1.5, 'portions'],
])('measures %s times %d as %d %s', (portionLabel, portionFactor, amount, unit) => {
  expect(measureFood(buildFoodEntry({ portionLabel, portionFactor }))).toEqual({ amount, unit });
});

test.each([
  ['1 slice', 1, 1.5],
  ['2 slices', 1, 3],
  ['3 slices', -1, 2],
  ['0.33 pizza', 1, 0.5],
  ['45 g', 1, 50],
  ['50 g', 1, 60],
  ['50 g', -1, 45],
  ['125 ml', -1, 120],
] as const)('steps %s in direction %d to %d', (portionLabel, direction, expectedAmount) => {
  const steppedFood = stepAmount(buildFoodEntry({ portionLabel }), direction);

  expect(steppedFood && measureFood(steppedFood).amount).toBe(expectedAmount);
});

test.each(['0.25 slice', '5 g'])('has no step below %s', (portionLabel) => {
  expect(stepAmount(buildFoodEntry({ portionLabel }), -1)).toBeNull();
});

test('keeps the amount in a swap between foods with the same unit', () => {
  const toast = buildFoodEntry({ portionLabel: '1 slice', portionFactor: 2 });
  const ryeBread = buildFoodEntry({ portionLabel: '1 slice', kcal: 80 });

  expect(swapFood(toast, ryeBread).kcal).toBe(160);
});

test('uses the portion of the replacement in a swap between different units', () => {
  const rice = buildFoodEntry({ portionWeightG: 200 });
  const bread = buildFoodEntry({ portionLabel: '1 slice', kcal: 80 });

  expect(swapFood(rice, bread).kcal).toBe(80);
});
