import type { Transform } from '../math/transform';
import type { Vector } from '../math/vector';
import type { HandShape, LimbLayers } from '../pose/channels';

export const RIGHT = 1;
export const LEFT = -1;
/** The sign of a limb's offset along the trunk's lateral axis. */
export type Side = typeof RIGHT | typeof LEFT;
export type SideName = 'right' | 'left';
export const SIDES_BY_NAME: Record<SideName, Side> = { right: RIGHT, left: LEFT };

/** In `upper` and `lower`, y runs down the bone, x is anterior and z points away from the midline. */
export interface LimbBones {
  /** Starts at the shoulder or hip. */
  upper: Transform;
  /** Starts at the elbow or knee. */
  lower: Transform;
  /**
   * A hand starts at the wrist: x is the thumb side, y the fingers and z the back of the hand.
   * A foot starts at the ankle: x points to the toes, y up and z to the figure's right.
   */
  end: Transform;
  /** The distance by which the limb falls short of its target. */
  targetError: number;
}

export interface Limb extends LimbBones, LimbLayers {
  side: Side;
}

export interface Arm extends Limb {
  /** The centre of a held handle. */
  grip: Vector;
  handShape: HandShape;
}

export interface Leg extends Limb {
  /** Starts at the ball of the foot. */
  toes: Transform;
}

export interface Trunk {
  /** Starts between the hip joints. */
  pelvis: Transform;
  lumbar: Transform;
  /** Starts between the shoulder joints. */
  chest: Transform;
  /** Starts on the neck's axis, at the height of the chin. */
  head: Transform;
}

export interface Skeleton extends Trunk {
  rightArm: Arm;
  leftArm: Arm;
  rightLeg: Leg;
  leftLeg: Leg;
}
