import { BUILT_IN_EXERCISES } from '@workout-meal-log/domain/exercises';
import { SEXES } from '@workout-meal-log/domain/profile';
import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { findViolations } from '../validation';
import { ANIMATIONS, DEFINITIONS_BY_GROUP, findAnimation } from './registry';

describe.each(Object.entries(DEFINITIONS_BY_GROUP))('%s', (_group, definitions) => {
  describe.each(Object.entries(definitions))('%s', (exerciseId, { motion }) => {
    test.each(SEXES)('keeps the %s figure within the geometric limits', (figure) => {
      const scene = buildScene(findAnimation(exerciseId), figure);

      expect(findViolations(scene)).toEqual([]);
    });

    test('shows the three steps in order', () => {
      expect(uniq(motion.keyframes.map(({ stepIndex }) => stepIndex))).toEqual([0, 1, 2]);
    });
  });
});

test('animates every exercise of the catalog', () => {
  const exerciseIds = BUILT_IN_EXERCISES.map(({ id }) => id);

  expect(exerciseIds.filter((id) => !findAnimation(id))).toEqual([]);
});

test('defines each exercise in one group only', () => {
  const exerciseIds = ANIMATIONS.map(({ exerciseId }) => exerciseId);

  expect(exerciseIds).toEqual(uniq(exerciseIds));
});

test('takes the muscles and tempo from the catalog', () => {
  expect(findAnimation('bench-press')).toMatchObject({ primaryMuscles: ['chest'], durationSec: 3 });
});

test('gives an alternating exercise one tempo for each side', () => {
  expect(findAnimation('bird-dog')?.durationSec).toBe(8);
});

test('finds no animation for an unknown id', () => {
  expect(findAnimation('constructor')).toBeUndefined();
});
