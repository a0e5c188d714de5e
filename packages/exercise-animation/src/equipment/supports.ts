import type { PoseContext } from '../figure/FigureContext';
import { type Transform, transformPoint } from '../math/transform';
import { addScaled, offsetPoint, type Point, type Vector } from '../math/vector';
import { SEAT_CLEARANCE } from './benches';
import type { Equipment, Part } from './Equipment';
import { createHandle, listArms } from './grips';
import { createPad, PAD_THICKNESS } from './primitives/machineParts';
import { createPost, createTube } from './primitives/tubes';

const HALF_HANDLE_LENGTH = 7;

/** Converts `offset` from a bone's space to the world and moves it to the plane z = 0. */
export function getMidlinePoint(bone: Transform, offset: Point): Vector {
  return { ...transformPoint(bone, { ...offset, z: 0 }), z: 0 };
}

/** A handle in each hand, on a bracket from under the seat. The hands must not move. */
export function createSeatHandles(): Equipment {
  return (context) => {
    const { skeleton } = context;
    const mount = offsetPoint(skeleton.pelvis.origin, { x: 6, y: -SEAT_CLEARANCE - PAD_THICKNESS });
    return listArms(skeleton).flatMap((arm) => {
      const handleEnd = addScaled(arm.grip, arm.end.forward, -HALF_HANDLE_LENGTH);
      const layer = arm === skeleton.rightArm ? 'support' : 'background';
      return [
        createTube([mount, { ...handleEnd, y: mount.y }, handleEnd], { diameter: 3, layer }),
        createHandle(context, arm),
      ];
    });
  };
}

/** A pad on a post, fitted to the chest of the start pose. It is layered for a view from behind. */
export function createChestPad(): Equipment {
  return ({ startSkeleton: { chest } }: PoseContext): Part[] => [
    ...createPost(getMidlinePoint(chest, { x: 22, y: -16 }), { footWidth: 12, layer: 'support' }),
    createPad(getMidlinePoint(chest, { x: 17, y: -30 }), getMidlinePoint(chest, { x: 17, y: 0 }), {
      layer: 'support',
    }),
  ];
}
