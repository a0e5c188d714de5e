import { randomUUID } from 'node:crypto';

import { type FoodEntry, type SavedFood, sumNutrients } from '@workout-meal-log/domain/nutrition';

export function buildFoodEntry(overrides: Partial<FoodEntry> = {}): FoodEntry {
  const { date = '2026-06-10' } = overrides;
  return {
    id: randomUUID(),
    date,
    eatenAt: `${date}T10:00:00.000Z`,
    meal: 'lunch',
    description: 'Lentil soup',
    kcal: 240,
    proteinG: 16,
    carbsG: 34,
    fatG: 4,
    portionFactor: 1,
    portionLabel: null,
    portionWeightG: null,
    items: [],
    source: 'manual',
    catalogFoodId: null,
    barcode: null,
    ...overrides,
  };
}

export function buildSentenceEntry(overrides: Partial<FoodEntry> = {}): FoodEntry {
  const items = [
    { name: 'Chicken', weightG: 200, kcal: 330, proteinG: 62, carbsG: 0, fatG: 7 },
    { name: 'Rice', weightG: 100, kcal: 130, proteinG: 3, carbsG: 28, fatG: 0 },
  ].map((item) => ({ ...item, portionLabel: null }));
  return buildFoodEntry({
    ...sumNutrients(items),
    description: '200 g chicken and 100 g rice',
    source: 'text',
    items,
    ...overrides,
  });
}

export function buildSavedFood(overrides: Partial<SavedFood> = {}): SavedFood {
  return {
    id: randomUUID(),
    kind: 'custom',
    name: 'Banana bread',
    kcal: 200,
    proteinG: 3,
    carbsG: 33,
    fatG: 6,
    portionLabel: '1 slice',
    portionWeightG: 60,
    items: [],
    catalogFoodId: null,
    barcode: null,
    ...overrides,
  };
}
