import type { SegmentPatches } from '../Body';

export const LEG_PATCHES = {
  hipFlexors: {
    thigh: [
      [
        { distance: -3, angleDeg: 10 },
        { distance: -3, angleDeg: 62 },
        { distance: 5, angleDeg: 60 },
        { distance: 13, angleDeg: 25 },
        { distance: 18, angleDeg: -12 },
        { distance: 8, angleDeg: -22 },
      ],
    ],
  },
  adductors: {
    thigh: [
      [
        { distance: 5, angleDeg: -45 },
        { distance: 16, angleDeg: -38 },
        { distance: 28, angleDeg: -68 },
        { distance: 33, angleDeg: -92 },
        { distance: 24, angleDeg: -125 },
        { distance: 7, angleDeg: -130 },
      ],
    ],
  },
  quadriceps: {
    thigh: [
      [
        { distance: 3, angleDeg: 10 },
        { distance: 11, angleDeg: 36 },
        { distance: 24, angleDeg: 30 },
        { distance: 37, angleDeg: 4 },
        { distance: 25, angleDeg: -22 },
        { distance: 12, angleDeg: -20 },
      ],
      [
        { distance: 5, angleDeg: 62 },
        { distance: 13, angleDeg: 100 },
        { distance: 27, angleDeg: 98 },
        { distance: 39, angleDeg: 45 },
        { distance: 35, angleDeg: 22 },
        { distance: 24, angleDeg: 36 },
        { distance: 13, angleDeg: 42 },
      ],
      [
        { distance: 17, angleDeg: -32 },
        { distance: 28, angleDeg: -22 },
        { distance: 37, angleDeg: -4 },
        { distance: 41, angleDeg: -40 },
        { distance: 34, angleDeg: -80 },
        { distance: 24, angleDeg: -62 },
      ],
    ],
  },
  hamstrings: {
    thigh: [
      [
        { distance: 7, angleDeg: 140 },
        { distance: 13, angleDeg: 99 },
        { distance: 27, angleDeg: 98 },
        { distance: 40, angleDeg: 125 },
        { distance: 28, angleDeg: 174 },
        { distance: 14, angleDeg: 176 },
      ],
      [
        { distance: 8, angleDeg: 205 },
        { distance: 14, angleDeg: 182 },
        { distance: 28, angleDeg: 182 },
        { distance: 39, angleDeg: 220 },
        { distance: 27, angleDeg: 250 },
        { distance: 14, angleDeg: 245 },
      ],
    ],
  },
  calves: {
    shin: [
      [
        { distance: 3, angleDeg: 150 },
        { distance: 8, angleDeg: 92 },
        { distance: 18, angleDeg: 88 },
        { distance: 27, angleDeg: 150 },
        { distance: 18, angleDeg: 177 },
        { distance: 8, angleDeg: 177 },
      ],
      [
        { distance: 3, angleDeg: 210 },
        { distance: 8, angleDeg: 183 },
        { distance: 18, angleDeg: 183 },
        { distance: 28, angleDeg: 210 },
        { distance: 19, angleDeg: 275 },
        { distance: 8, angleDeg: 268 },
      ],
    ],
  },
  shins: {
    shin: [
      [
        { distance: 4, angleDeg: 30 },
        { distance: 9, angleDeg: 72 },
        { distance: 20, angleDeg: 66 },
        { distance: 35, angleDeg: 12 },
        { distance: 21, angleDeg: -12 },
        { distance: 9, angleDeg: -10 },
      ],
    ],
  },
} satisfies Record<string, SegmentPatches>;
