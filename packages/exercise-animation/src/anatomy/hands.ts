import type { Vector } from '../math/vector';
import type { HandShape } from '../pose/channels';
import type { Sphere } from './Body';

/** In hand space: x is the thumb side, y runs toward the fingers and z is the back of the hand. */
interface HandModel {
  /** The palm is the convex hull of these spheres. */
  palm: Sphere[];
  /** Each digit is a polyline from its base to its tip. */
  fingers: Vector[][];
  thumb: Vector[];
  length: number;
}

const KNUCKLE_DISTANCE = 8.3;
const FINGERS = [
  { x: 2.85, lengthScale: 0.92 },
  { x: 0.95, lengthScale: 1 },
  { x: -0.95, lengthScale: 0.93 },
  { x: -2.8, lengthScale: 0.72 },
];

/** Derives four fingers from the middle finger. `spread` is their divergence per centimetre. */
function createFingers(middleFinger: Omit<Vector, 'x'>[], spread: number): Vector[][] {
  return FINGERS.map(({ x, lengthScale }) =>
    middleFinger.map(({ y, z }) => {
      const extension = (y - KNUCKLE_DISTANCE) * lengthScale;
      return { x: x * (1 + spread * extension), y: KNUCKLE_DISTANCE + extension, z };
    }),
  );
}

function createPalm(knuckleZ: number): Sphere[] {
  return [
    { x: 0, y: 0, z: 0, radius: 2.45 },
    { x: 1.8, y: 3.4, z: -0.3, radius: 2.1 },
    { x: -2, y: 3.8, z: 0, radius: 1.8 },
    { x: 2.5, y: 7.8, z: knuckleZ, radius: 1.4 },
    { x: -2.5, y: 7.6, z: knuckleZ, radius: 1.3 },
  ];
}

const CLOSED_HAND: HandModel = {
  palm: createPalm(1.8),
  fingers: createFingers(
    [
      { y: KNUCKLE_DISTANCE, z: 2.1 },
      { y: 9.7, z: -0.7 },
      { y: 7.8, z: -2.4 },
      { y: 5.8, z: -1.8 },
      { y: 7.8, z: -0.4 },
    ],
    0,
  ),
  thumb: [
    { x: 2.2, y: 2.6, z: -0.8 },
    { x: 3.9, y: 5.2, z: -1.6 },
    { x: 2.8, y: 7.2, z: -3.1 },
  ],
  length: 8,
};

const RELAXED_HAND: HandModel = {
  palm: createPalm(0.4),
  fingers: createFingers(
    [
      { y: KNUCKLE_DISTANCE, z: 0.6 },
      { y: 12.4, z: -0.4 },
      { y: 14.4, z: -1.8 },
      { y: 15.4, z: -3.3 },
    ],
    0,
  ),
  thumb: [
    { x: 2.2, y: 2.6, z: -0.8 },
    { x: 4.3, y: 6, z: -1.9 },
    { x: 4.3, y: 9.4, z: -2.6 },
  ],
  length: 14,
};

const OPEN_HAND: HandModel = {
  palm: createPalm(0),
  fingers: createFingers(
    [
      { y: KNUCKLE_DISTANCE, z: 0.2 },
      { y: 16.8, z: 0 },
    ],
    0,
  ),
  thumb: [
    { x: 2.2, y: 2.6, z: -0.6 },
    { x: 4.7, y: 5.8, z: -1.2 },
    { x: 5.6, y: 9, z: -1.4 },
  ],
  length: 16,
};

const FLAT_HAND: HandModel = {
  ...OPEN_HAND,
  fingers: createFingers(
    [
      { y: KNUCKLE_DISTANCE, z: 0.2 },
      { y: 16.6, z: 0 },
    ],
    0.06,
  ),
  thumb: [
    { x: 2.2, y: 2.6, z: -0.6 },
    { x: 5.4, y: 5, z: -1 },
    { x: 7.6, y: 7.4, z: -1 },
  ],
};

export const HAND_MODELS: Record<HandShape, HandModel> = {
  closed: CLOSED_HAND,
  relaxed: RELAXED_HAND,
  open: OPEN_HAND,
  flat: FLAT_HAND,
};
