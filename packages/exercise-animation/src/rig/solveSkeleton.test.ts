import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { describe, expect, test } from 'vitest';

import type { Figure } from '../anatomy/bodies';
import type { Pose } from '../pose/Pose';
import { formatPosition, getFlexionDeg } from '../validation/describeJoints';

// With the pelvis here the shoulder joints are at (0, 139, ±18.5).
const BASE_POSE: Pose = { position: { x: 1, y: 90 } };

function solvePose(startPose: Pose, figure?: Figure) {
  return buildScene({ basePose: BASE_POSE, startPose }, figure).startSkeleton;
}

describe('trunk', () => {
  test('bends the chest to the right', () => {
    const { chest } = solvePose({ spine: { sideBendDeg: 60 } });

    expect(formatPosition(chest.origin)).toBe('(1, 126, 26)');
  });

  test('moves the right shoulder back in a twist to the right', () => {
    const { rightArm } = solvePose({ spine: { twistDeg: 90 } });

    expect(rightArm.upper.origin.x).toBeCloseTo(-17.5);
  });

  test('pivots about the shoulders when they are the anchor', () => {
    const { pelvis } = solvePose({ anchor: 'shoulders', pelvis: { pitchDeg: -90 } });

    expect(formatPosition(pelvis.origin)).toBe('(50, 90, 0)');
  });

  test('derives the pelvis from the feet and the knee flexion', () => {
    const scene = buildScene({ startPose: { stance: { leanDeg: -10, kneeFlexionDeg: 30 } } });

    expect(getFlexionDeg(scene.startSkeleton.rightLeg)).toBeCloseTo(30);
  });

  test('rejects a pose that has neither a foot target nor a position', () => {
    expect(() => buildScene({ startPose: { legs: { kneeFlexionDeg: 90 } } })).toThrow(
      'needs a position',
    );
  });
});

describe('arms', () => {
  test.each(['male', 'female'] as const)('puts the %s grip on its target', (figure) => {
    const { rightArm } = solvePose({ arms: { hand: { x: 40, y: 120, z: 30 } } }, figure);

    expect(formatPosition(rightArm.grip)).toBe('(40, 120, 30)');
  });

  test('mirrors a shared target to the left arm', () => {
    const { leftArm } = solvePose({ arms: { hand: { x: 40, y: 120, z: 30 } } });

    expect(formatPosition(leftArm.grip)).toBe('(40, 120, -30)');
  });

  test("does not mirror the left arm's own target", () => {
    const { leftArm } = solvePose({ leftArm: { hand: { x: 30, y: 120, z: 10 } } });

    expect(formatPosition(leftArm.grip)).toBe('(30, 120, 10)');
  });

  test('keeps a hanging arm straight', () => {
    const { rightArm } = solvePose({ arms: { hand: { x: 15, z: 25 }, isHanging: true } });

    expect(getFlexionDeg(rightArm)).toBeCloseTo(0);
  });

  test('points the thumb inward in an overhand grip', () => {
    const { rightArm } = solvePose({ arms: { elevationDeg: 0, grip: 'overhand' } });

    expect(rightArm.end.forward.z).toBeCloseTo(-1);
  });

  test('rejects a target together with joint angles', () => {
    expect(() => solvePose({ arms: { hand: { x: 20 }, elevationDeg: 90 } })).toThrow(
      'received a target and elevationDeg',
    );
  });
});

describe('legs', () => {
  test('poses a leg by its joint angles', () => {
    const { rightLeg } = solvePose({ rightLeg: { hipFlexionDeg: 90, kneeFlexionDeg: 90 } });

    expect(formatPosition(rightLeg.end.origin)).toBe('(44, 47, 9)');
  });

  test('keeps the ball of the foot in place when the heel rises', () => {
    const { rightLeg } = solvePose({ legs: { foot: { pitchDeg: 40 } } });

    expect(formatPosition(rightLeg.toes.origin)).toBe('(13, 3, 15)');
  });

  test('keeps the toes flat under a raised heel', () => {
    const { rightLeg } = solvePose({ legs: { foot: { pitchDeg: 40 } } });

    expect(rightLeg.toes.forward.y).toBeCloseTo(0);
  });

  test('points the knee in the requested direction', () => {
    const { leftLeg } = solvePose({
      position: { y: 60 },
      legs: { kneeDirection: { forward: 0, up: 0, out: 1 } },
    });

    expect(leftLeg.lower.origin.z).toBeLessThan(-40);
  });
});
