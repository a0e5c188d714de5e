import { buildCustomExercise } from '@workout-meal-log/test/builders/exercises';
import { buildSavedFood } from '@workout-meal-log/test/builders/food';
import { test } from '@workout-meal-log/test/support/assistant/toolTest';
import { expect } from 'vitest';

test('search_exercises returns the best match first', async ({ callTool }) => {
  const result = await callTool('search_exercises', { query: 'bench press' });

  expect(result).toHaveProperty('exercises.0.name', 'Bench press');
});

test('search_exercises includes custom exercises', async ({ callTool, log }) => {
  await log.addRows('customExercise', [buildCustomExercise({ name: 'Atlas stone' })]);

  const { exercises } = await callTool('search_exercises', { query: 'atlas' });

  expect(exercises).toMatchObject([{ name: 'Atlas stone', measure: 'reps', loadType: 'external' }]);
});

test('search_foods returns a catalog food with its nutrients', async ({ callTool }) => {
  const { catalogFoods } = await callTool('search_foods', { query: 'banana', limit: 1 });

  expect(catalogFoods).toMatchObject([{ name: 'Banana', nutrientsPer100G: { kcal: 89 } }]);
});

test('search_foods includes the user’s saved foods', async ({ callTool, log }) => {
  await log.addRows('savedFood', [buildSavedFood({ name: 'Banana bread', kcal: 200 })]);

  const { savedFoods } = await callTool('search_foods', { query: 'bread banana' });

  expect(savedFoods).toMatchObject([{ name: 'Banana bread', nutrientsPerPortion: { kcal: 200 } }]);
});
