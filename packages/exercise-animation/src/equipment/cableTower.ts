import { addScaled, getDirection, getDistance, type Vector, X_AXIS, Z_AXIS } from '../math/vector';
import type { CableAttachment } from './cableAttachments';
import type { Equipment, PartStyle } from './Equipment';
import { createPulley, PULLEY_RADIUS } from './primitives/machineParts';
import { createCable, createTube } from './primitives/tubes';
import { createWeightTower, HALF_TOWER_WIDTH, LIFT_RATIO, MIN_LIFT } from './weightTower';

const MIN_TOWER_HEIGHT = 195;

interface CableTowerOptions {
  /** The point at which the cable leaves the machine. */
  pulley: Vector;
  attachment: CableAttachment;
  /** The distance from the pulley to the tower, away from the origin along x or z. */
  boomLength?: number;
  /** The tower's height, unless the pulley is higher. A lower tower enlarges a seated figure. */
  minHeight?: number;
  /** The layer of the cable, where the attachment's own is wrong. */
  cableLayer?: PartStyle['layer'];
}

/** A weight tower whose stack rises as the cable is drawn out. */
export function createCableTower({
  pulley,
  attachment,
  boomLength = 16,
  minHeight = MIN_TOWER_HEIGHT,
  cableLayer,
}: CableTowerOptions): Equipment {
  const isBeside = Math.abs(pulley.z) > Math.abs(pulley.x);
  const widthAxis = isBeside ? X_AXIS : Z_AXIS;
  const mount = isBeside
    ? addScaled(pulley, Z_AXIS, Math.sign(pulley.z) * boomLength)
    : addScaled(pulley, X_AXIS, Math.sign(pulley.x) * boomLength);
  const wheel = addScaled(pulley, getDirection(pulley, mount), PULLEY_RADIUS - 1);
  const crossbar = [
    addScaled(mount, widthAxis, -HALF_TOWER_WIDTH),
    addScaled(mount, widthAxis, HALF_TOWER_WIDTH),
  ];
  const height = Math.max(minHeight, pulley.y);

  return (context) => {
    const { clip, order, parts } = attachment(context, pulley);
    const extremeLengths = [context.startSkeleton, context.peakSkeleton].map((skeleton) =>
      getDistance(pulley, attachment({ ...context, skeleton }, pulley).clip),
    );
    const lift = MIN_LIFT + LIFT_RATIO * (getDistance(pulley, clip) - Math.min(...extremeLengths));
    return [
      ...createWeightTower({ x: mount.x, z: mount.z, height, lift, widthAxis }),
      createTube(crossbar),
      createTube([mount, wheel]),
      createPulley(wheel, { axis: widthAxis }),
      createCable([pulley, clip], { layer: cableLayer ?? order }),
      ...parts,
    ];
  };
}
