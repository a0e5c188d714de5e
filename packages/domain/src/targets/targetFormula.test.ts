import { buildProfile } from '@workout-meal-log/test/builders/profile';
import { expect, test } from 'vitest';

import { computeDefaultMacros, computeFormulaTarget } from './targetFormula';

const date = '2026-06-10';

test.each([
  ['lose', 1877],
  ['maintain', 2427],
  ['gain', 2977],
] as const)('computes the target to %s at 0.5 kg a week', (goal, expectedKcal) => {
  const profile = buildProfile({ goal, heightCm: 180, birthYear: 1993, activity: 'light' });

  expect(computeFormulaTarget({ profile, weightKg: 80, date }).kcal).toBe(expectedKcal);
});

test.each([
  ['female', 1200],
  ['male', 1500],
] as const)('does not go below the %s floor', (sex, expectedKcal) => {
  const profile = buildProfile({ sex, heightCm: 155, paceKgPerWeek: 1 });

  expect(computeFormulaTarget({ profile, weightKg: 55, date }).kcal).toBe(expectedKcal);
});

test('computes no deficit under age 18', () => {
  const profile = buildProfile({ goal: 'lose', birthYear: 2010 });

  expect(computeFormulaTarget({ profile, weightKg: 80, date }).kcal).toBe(2544);
});

test('computes no deficit below a BMI of 18.5', () => {
  const profile = buildProfile({ goal: 'lose', heightCm: 180 });

  expect(computeFormulaTarget({ profile, weightKg: 59, date }).kcal).toBe(2138);
});

test('gives carbs the calories that protein and fat leave', () => {
  expect(computeDefaultMacros(2200, 80)).toMatchObject({ proteinG: 144, carbsG: 242, fatG: 73 });
});

test('shrinks protein when protein and fat exceed the calories', () => {
  expect(computeDefaultMacros(1200, 150)).toMatchObject({ proteinG: 210, carbsG: 0, fatG: 40 });
});
