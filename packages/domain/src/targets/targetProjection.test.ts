import { buildProfile } from '@workout-meal-log/test/builders/profile';
import { expect, test } from 'vitest';

import { projectWeightAtTarget } from './targetProjection';

// Maintenance is 2427 kcal.
const INPUTS = { profile: buildProfile(), weightKg: 80, date: '2026-06-10' };

test('projects a loss of 0.5 kg in the first week of a 550 kcal deficit', () => {
  const { weights } = projectWeightAtTarget(INPUTS, { kcal: 1877, adjustment: null });

  expect(weights[1]?.weightKg).toBeCloseTo(79.5);
});

test('slows the loss as the weight falls', () => {
  const { weights } = projectWeightAtTarget(INPUTS, { kcal: 1877, adjustment: null });

  expect(weights[6]?.weightKg).toBeCloseTo(77.09);
});

test('prefers the rate that an adjustment observed to the formula', () => {
  const adjustment = { previousKcal: 2610, paceKgPerWeek: -0.5, observedKgPerWeek: -0.4 };

  const { weights } = projectWeightAtTarget(INPUTS, { kcal: 2500, adjustment });

  expect(weights[1]?.weightKg).toBeCloseTo(79.5);
});

test('levels off at a BMI of 18.5', () => {
  const projection = projectWeightAtTarget(
    { ...INPUTS, weightKg: 61 },
    { kcal: 1500, adjustment: null },
  );

  expect(projection.weights[6]?.weightKg).toBeCloseTo(59.94);
  expect(projection.restriction).toBe('underweight');
});

test('projects no loss under the age of 18', () => {
  const inputs = { ...INPUTS, profile: buildProfile({ birthYear: 2010 }) };

  const projection = projectWeightAtTarget(inputs, { kcal: 1500, adjustment: null });

  expect(projection.weights[6]?.weightKg).toBe(80);
  expect(projection.restriction).toBe('underage');
});
