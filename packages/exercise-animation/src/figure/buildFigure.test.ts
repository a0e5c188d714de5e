import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { expect, test } from 'vitest';

import type { ExerciseAnimation } from '../scene/AnimationDefinition';
import { buildFrame } from '../scene/buildFrame';

/** Returns the number of shapes that `overrides` adds to a front view without highlights. */
function countHighlights(overrides: Partial<ExerciseAnimation>): number {
  const camera = { yawDeg: 90, pitchDeg: 0 };
  const plainFrame = buildFrame(buildScene({ camera }), 0);
  return buildFrame(buildScene({ camera, ...overrides }), 0).length - plainFrame.length;
}

test('highlights a muscle on both arms by default', () => {
  expect(countHighlights({ primaryMuscles: ['biceps'] })).toBe(2);
});

test('highlights one arm when the animation has a working side', () => {
  expect(countHighlights({ primaryMuscles: ['biceps'], workingSide: 'right' })).toBe(1);
});

test('highlights all of the abs when the animation has a working side', () => {
  const frontView = { camera: { yawDeg: 90, pitchDeg: 0 }, primaryMuscles: ['abs'] } as const;

  const frame = buildFrame(buildScene({ ...frontView, workingSide: 'right' }), 0);

  expect(frame).toEqual(buildFrame(buildScene(frontView), 0));
});
