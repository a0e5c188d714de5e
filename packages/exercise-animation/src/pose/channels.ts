import type { LayerName } from '../drawing/layers';
import type { Vector } from '../math/vector';

/** Rotations of the whole figure, applied in the order of the fields. */
export interface PelvisChannels {
  /** Turns to the right about the vertical. */
  yawDeg: number;
  /** Leans forward: 90 is prone and -90 supine. */
  pitchDeg: number;
  /** Tilts to the figure's right. */
  rollDeg: number;
  /** Turns to the right about the spine. */
  twistDeg: number;
}

/** Positive angles bend forward, bend to the right and turn to the right. */
export interface BendChannels {
  flexionDeg: number;
  sideBendDeg: number;
  twistDeg: number;
}

/** Positions the pelvis from the foot targets when `anchor` is 'stance'. */
export interface StanceChannels {
  /** The angle of the line from the ankles to the hips, from vertical toward world x. */
  leanDeg: number;
  kneeFlexionDeg: number;
}

/** A direction relative to the chest or pelvis. `out` points away from the midline. */
export interface BodyDirection {
  forward: number;
  up: number;
  out: number;
}

export interface LimbLayers {
  layer: LayerName | 'auto';
  /** The layer of the forearm or shin, where it differs from `layer`. */
  lowerLayer: LayerName | 'auto';
}

export type Solver = 'angles' | 'target';
export type HandShape = 'closed' | 'relaxed' | 'open' | 'flat';

export interface ArmChannels extends LimbLayers {
  solver: Solver;
  /** 0 is beside the torso, 90 perpendicular to it and 180 overhead. */
  elevationDeg: number;
  /** The direction of the elevation: 0 is forward and 90 sideways. */
  azimuthDeg: number;
  /** Internal rotation of the upper arm. */
  rotationDeg: number;
  elbowFlexionDeg: number;
  /** The target of the grip's centre, or of the wrist when `handShape` is 'flat'. */
  hand: Vector;
  space: 'world' | 'shoulders' | 'chest' | 'pelvis' | 'head';
  /** Replaces the target's height with the one at which the arm hangs straight. */
  isHanging: boolean;
  elbowDirection: BodyDirection;
  /** The distances by which the shoulder joint moves up and forward. */
  shrug: number;
  protraction: number;
  handShape: HandShape;
  grip: 'free' | 'overhand' | 'underhand' | 'neutral';
  supinationDeg: number;
  wristFlexionDeg: number;
  /** The heading of a flat hand: 0 is world x and 90 is the limb's own side. */
  fingersOutDeg: number;
}

/** The point of the sole under the ball of the foot, and the foot's world orientation. */
export interface FootTarget extends Vector {
  /** Raises the heel. A negative angle raises the toes. */
  pitchDeg: number;
  toeOutDeg: number;
  /** Rolls onto the outer edge. */
  rollDeg: number;
}

export interface LegChannels extends LimbLayers {
  solver: Solver;
  hipFlexionDeg: number;
  hipAbductionDeg: number;
  /** External rotation of the thigh. */
  hipRotationDeg: number;
  kneeFlexionDeg: number;
  /** Points the toes. A negative angle pulls them toward the shin. */
  plantarFlexionDeg: number;
  foot: FootTarget;
  /** With the zero direction the knee tracks the toes. */
  kneeDirection: BodyDirection;
  /** The height of the surface against which the toes bend. */
  groundHeight: number;
}

export interface TrunkChannels {
  /** The joint, or the midpoint of the pair of joints, that `position` places. */
  anchor: 'stance' | 'pelvis' | 'shoulders' | 'knees' | 'ankles';
  position: Vector;
  stance: StanceChannels;
  pelvis: PelvisChannels;
  spine: BendChannels;
  neck: BendChannels;
}

/** A value for every channel. */
export interface ResolvedPose {
  trunk: TrunkChannels;
  rightArm: ArmChannels;
  leftArm: ArmChannels;
  rightLeg: LegChannels;
  leftLeg: LegChannels;
}
