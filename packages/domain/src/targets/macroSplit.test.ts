import { buildDailyTarget } from '@workout-meal-log/test/builders/targets';
import { expect, test } from 'vitest';

import { computeMacroSplit } from './macroSplit';

test('takes protein from the weight after a formula target', () => {
  expect(computeMacroSplit(2000, 70, buildDailyTarget()).proteinG).toBe(126);
});

test('keeps the protein and the ratio of carbs to fat of a manual target', () => {
  const baseTarget = buildDailyTarget({
    reason: 'manual',
    kcal: 2100,
    proteinG: 200,
    carbsG: 100,
    fatG: 100,
  });

  expect(computeMacroSplit(1970, 80, baseTarget)).toEqual({
    kcal: 1970,
    proteinG: 200,
    carbsG: 90,
    fatG: 90,
  });
});

test('uses the default split when the manual protein exceeds the calories', () => {
  const baseTarget = buildDailyTarget({ reason: 'manual', proteinG: 400 });

  expect(computeMacroSplit(1500, 80, baseTarget).proteinG).toBe(144);
});
