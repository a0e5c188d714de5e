import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { describe, expect, test } from 'vitest';

import type { Pose } from '../pose/Pose';
import type { Motion } from './Motion';
import { createAlternation, createCycle, createRepetition, createSideSwitch } from './motions';
import { samplePose } from './samplePose';
import { listStepIntervals } from './steps';

const RESTING_ELEVATION_DEG = 9;

function sampleMotion(motion: Motion, phase: number, startPose?: Pose) {
  return samplePose(buildScene({ motion, startPose }).timeline, phase);
}

describe('a repetition', () => {
  const motion = createRepetition(
    { arms: { elevationDeg: 89 } },
    { waypoint: { arms: { elbowFlexionDeg: 70 } } },
  );

  test('reaches the end pose at its peak', () => {
    expect(sampleMotion(motion, motion.peakPhase).rightArm.channels.elevationDeg).toBe(89);
  });

  test('passes through its waypoint halfway', () => {
    expect(sampleMotion(motion, 0.8).rightArm.channels.elbowFlexionDeg).toBeCloseTo(70);
  });

  test('is back in the start pose at phase 1', () => {
    expect(sampleMotion(motion, 1).rightArm.channels.elevationDeg).toBe(RESTING_ELEVATION_DEG);
  });

  test('has one interval for each step', () => {
    expect(listStepIntervals(motion)).toEqual([
      { stepIndex: 0, startPhase: 0, endPhase: 0.16 },
      { stepIndex: 1, startPhase: 0.16, endPhase: 0.6 },
      { stepIndex: 2, startPhase: 0.6, endPhase: 1 },
    ]);
  });

  test('rejects a phase that is not a number', () => {
    expect(() => sampleMotion(motion, NaN)).toThrow('received NaN');
  });
});

test('an alternation repeats the movement on the other side', () => {
  const motion = createAlternation({ rightArm: { elevationDeg: 90 } });

  expect(sampleMotion(motion, 0.77)).toMatchObject({
    rightArm: { channels: { elevationDeg: RESTING_ELEVATION_DEG } },
    leftArm: { channels: { elevationDeg: 90 } },
  });
});

test('a side switch reverses the twist of the start pose', () => {
  const pose = sampleMotion(createSideSwitch(), 0.5, { spine: { twistDeg: 40 } });

  expect(pose.trunk.spine.twistDeg).toBe(-40);
});

test('a cycle keeps the left limbs half a cycle from the right', () => {
  const motion = createCycle([30, 0, -30, 0].map((elevationDeg) => ({ arms: { elevationDeg } })));

  expect(sampleMotion(motion, 0).leftArm.channels.elevationDeg).toBe(-30);
});

test('rejects a keyframe that changes the anchor', () => {
  const motion = createRepetition({ position: { y: 50 } });

  expect(() => sampleMotion(motion, 0)).toThrow('set position in startPose too');
});
