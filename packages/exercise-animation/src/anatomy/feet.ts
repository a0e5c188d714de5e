/** A horizontal ellipse, positioned from the ball of the foot. */
export interface FootSection {
  bone: 'foot' | 'toes';
  x: number;
  y: number;
  halfLength: number;
  halfWidth: number;
}

/** A shape that bends at the ball of the foot: the union of two convex hulls. */
export interface FootModel {
  rear: FootSection[];
  front: FootSection[];
}

const FOREFOOT: FootSection = { bone: 'toes', x: 0, y: -2.4, halfLength: 3, halfWidth: 4.2 };

export const BARE_FOOT: FootModel = {
  rear: [
    { bone: 'foot', x: -13.5, y: -2.4, halfLength: 3, halfWidth: 2.8 },
    { bone: 'foot', x: -13.6, y: 0, halfLength: 4.2, halfWidth: 3.2 },
    { bone: 'foot', x: -13, y: 6, halfLength: 3.3, halfWidth: 3 },
    { bone: 'toes', x: 0, y: 0, halfLength: 2, halfWidth: 3 },
    FOREFOOT,
  ],
  front: [
    FOREFOOT,
    { bone: 'toes', x: 2, y: -2.4, halfLength: 4.6, halfWidth: 4 },
    { bone: 'toes', x: 1.6, y: -0.8, halfLength: 4.6, halfWidth: 3.6 },
  ],
};

const HEEL: FootSection = { bone: 'foot', x: -13.6, y: 0.2, halfLength: 4.6, halfWidth: 3.8 };
const BALL: FootSection = { bone: 'foot', x: -1.5, y: -1, halfLength: 3, halfWidth: 4.8 };
const TIP: FootSection = { bone: 'toes', x: 2, y: -0.9, halfLength: 5.6, halfWidth: 4.6 };

export const SHOE_SOLE: FootModel = {
  rear: [
    HEEL,
    BALL,
    { bone: 'foot', x: -13.6, y: -2.8, halfLength: 5, halfWidth: 4.1 },
    { bone: 'foot', x: -1.5, y: -2.8, halfLength: 3, halfWidth: 5 },
  ],
  front: [TIP, { bone: 'toes', x: 1.6, y: -2.8, halfLength: 5.6, halfWidth: 4.8 }],
};

export const SHOE_UPPER: FootModel = {
  rear: [
    HEEL,
    BALL,
    { bone: 'foot', x: -12.6, y: 6.2, halfLength: 4, halfWidth: 3.5 },
    { bone: 'toes', x: 2.4, y: 1.2, halfLength: 3.8, halfWidth: 3.4 },
  ],
  front: [TIP, { bone: 'toes', x: 1.8, y: 1.2, halfLength: 4.8, halfWidth: 3.6 }],
};

export const SHOE_TREAD: FootModel = {
  rear: [{ bone: 'foot', x: -13.4, y: -2.8, halfLength: 4, halfWidth: 3 }],
  front: [
    { bone: 'foot', x: -3, y: -2.8, halfLength: 3, halfWidth: 3.6 },
    { bone: 'foot', x: 0, y: -2.8, halfLength: 3, halfWidth: 3.8 },
  ],
};

/** Each lace crosses the instep at this point, measured from the ball of the foot. */
const LACE_CENTERS = [
  { x: -6.6, y: 5.1 },
  { x: -4.2, y: 4.3 },
  { x: -1.8, y: 3.5 },
];

export const SHOE_LACES = LACE_CENTERS.map(({ x, y }) => [
  { x: x - 0.4, y: y - 1.1, z: -2.2 },
  { x, y, z: 0 },
  { x: x - 0.4, y: y - 1.1, z: 2.2 },
]);
