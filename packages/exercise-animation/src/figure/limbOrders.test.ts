import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { expect, test } from 'vitest';

import { LAYER_ORDERS } from '../drawing/layers';
import type { Pose } from '../pose/Pose';
import { solveScene } from '../scene/scene';
import { getArmOrders } from './limbOrders';

function getLeftArmOrders(yawDeg: number, startPose?: Pose) {
  const context = solveScene(buildScene({ camera: { yawDeg, pitchDeg: 0 }, startPose }), 0);
  return getArmOrders(context, context.skeleton.leftArm);
}

test('draws the far arm behind the torso in a side view', () => {
  expect(getLeftArmOrders(10).upper).toBeLessThan(LAYER_ORDERS.torso);
});

test('draws the far arm over the torso in a front view', () => {
  expect(getLeftArmOrders(80).upper).toBeGreaterThan(LAYER_ORDERS.torso);
});

test('treats the left arm as the near one when the figure has turned around', () => {
  expect(getLeftArmOrders(10, { pelvis: { yawDeg: 180 } }).upper).toBe(LAYER_ORDERS.nearArm);
});

test('draws a far forearm that crosses the chest over the torso', () => {
  const orders = getLeftArmOrders(45, { leftArm: { hand: { x: 20, y: 130, z: 0 } } });

  expect(orders).toEqual({ upper: LAYER_ORDERS.farArm, lower: LAYER_ORDERS.overTorso });
});

test('uses the layer that the pose sets', () => {
  const orders = getLeftArmOrders(10, { leftArm: { lowerLayer: 'overLegs' } });

  expect(orders.lower).toBe(LAYER_ORDERS.overLegs);
});
