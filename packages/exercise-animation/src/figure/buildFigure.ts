import { type Layer, LAYER_ORDERS } from '../drawing/layers';
import type { Capsule } from '../math/capsule';
import type { Arm, Leg } from '../rig/Skeleton';
import { buildArmpit } from './buildArmpit';
import { buildFoot } from './buildFoot';
import { buildHand } from './buildHand';
import { buildHead } from './buildHead';
import { buildLimb } from './buildLimb';
import { buildPonytail } from './buildPonytail';
import { buildTorso } from './buildTorso';
import type { FigureContext } from './FigureContext';
import { getArmOrders, getLegOrders, getLimbDarkness } from './limbOrders';

function buildArm(context: FigureContext, arm: Arm): Layer[] {
  const darkness = getLimbDarkness(context, 'chest', arm);
  const orders = getArmOrders(context, arm);
  const armpit = {
    order: Math.min(orders.upper, LAYER_ORDERS.torso - 1),
    shapes: buildArmpit(context, arm, darkness),
  };
  const extremity = buildHand(context, arm, darkness);
  return [
    armpit,
    ...buildLimb(context, arm, {
      upperSegment: 'upperArm',
      lowerSegment: 'forearm',
      orders,
      darkness,
      extremity,
    }),
  ];
}

function buildLeg(context: FigureContext, leg: Leg): Layer[] {
  const darkness = getLimbDarkness(context, 'pelvis', leg);
  const orders = getLegOrders(context, leg);
  const extremity = buildFoot(context, leg, darkness);
  return buildLimb(context, leg, {
    upperSegment: 'thigh',
    lowerSegment: 'shin',
    orders,
    darkness,
    extremity,
  });
}

export function buildFigure(context: FigureContext, colliders: Capsule[]): Layer[] {
  const { skeleton } = context;
  const layers = [
    { order: LAYER_ORDERS.torso, shapes: buildTorso(context) },
    { order: LAYER_ORDERS.head, shapes: buildHead(context) },
    ...buildLeg(context, skeleton.leftLeg),
    ...buildLeg(context, skeleton.rightLeg),
    ...buildArm(context, skeleton.leftArm),
    ...buildArm(context, skeleton.rightArm),
  ];
  if (context.body.hair.hasPonytail) layers.push(buildPonytail(context, colliders));
  return layers;
}
