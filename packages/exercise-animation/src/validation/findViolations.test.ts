import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { expect, test } from 'vitest';

import { createPlate } from '../equipment/primitives/machineParts';
import { createTube } from '../equipment/primitives/tubes';
import { findViolations } from './findViolations';

test('accepts the standing pose', () => {
  expect(findViolations(buildScene())).toEqual([]);
});

test('tells the author where to move a hand that is out of reach', () => {
  const scene = buildScene({
    startPose: { position: { x: 1, y: 94 }, rightArm: { hand: { x: 76.5, y: 143, z: 18.5 } } },
  });

  expect(findViolations(scene)).toEqual([
    'rightArm distance from its target in cm is 10.0 at phase 0.00 (limit 0.5). Move hand toward the shoulder at (4, 143, 19), or the trunk toward hand.',
  ]);
});

test('reports a foot that is out of reach', () => {
  const scene = buildScene({ startPose: { position: { y: 110 } } });

  expect(findViolations(scene)).toContainEqual(expect.stringContaining('rightLeg distance'));
});

test('reports an overflexed knee', () => {
  const scene = buildScene({ startPose: { leftLeg: { kneeFlexionDeg: 170 } } });

  expect(findViolations(scene)).toEqual([
    expect.stringContaining('leftLeg knee flexion in degrees is 170.0'),
  ]);
});

test('reports a joint below the floor', () => {
  const scene = buildScene({
    startPose: { anchor: 'knees', position: { y: 1 }, legs: { kneeFlexionDeg: 120 } },
  });

  expect(findViolations(scene)).toContainEqual(
    expect.stringContaining('right knee depth below the floor in cm is 4.0'),
  );
});

test('reports a plate below the floor', () => {
  const scene = buildScene({ equipment: [() => [createPlate({ x: 0, y: 12, z: 0 })]] });

  expect(findViolations(scene)).toEqual([
    expect.stringContaining('weight depth below the floor in cm is 10.0'),
  ]);
});

test('reports a jump at the loop point', () => {
  const keyframes = [
    { phase: 0, stepIndex: 0 },
    { phase: 0.999, stepIndex: 1, pose: { rightArm: { elevationDeg: 90 } } },
  ];
  const scene = buildScene({ motion: { peakPhase: 0.5, keyframes } });

  expect(findViolations(scene)).toContainEqual(expect.stringContaining('right wrist jump'));
});

test('reports non-finite coordinates', () => {
  const scene = buildScene({ equipment: [() => [createTube([{ x: NaN, y: 0, z: 0 }])]] });

  expect(findViolations(scene)).toEqual([expect.stringContaining('non-finite')]);
});
