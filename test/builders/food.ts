import { randomUUID } from 'node:crypto';

import type { FoodEntry, SavedFood } from '@workout-meal-log/domain/nutrition';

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
