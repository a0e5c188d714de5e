import type { Vector } from '../math/vector';

export interface BoneLengths {
  upper: number;
  lower: number;
}

export const ARM_LENGTHS: BoneLengths = { upper: 30, lower: 26 };
export const LEG_LENGTHS: BoneLengths = { upper: 43, lower: 43 };
export const WRIST_TO_GRIP = 7;

/** In foot space. */
export const ANKLE_TO_BALL: Vector = { x: 13, y: -5.5, z: 0 };
/** The height of the ball joint above the underside of the foot. */
export const SOLE_THICKNESS = 3;

/** Heights above the hip joints when the spine is straight. */
export const SPINE_HEIGHTS = { lumbar: 12, thoracic: 28, shoulders: 49, neck: 53.5, chin: 61.5 };
