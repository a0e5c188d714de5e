import type { SegmentPatches } from '../Body';

export const TORSO_PATCHES = {
  chest: {
    torso: [
      [
        { distance: 50, angleDeg: 2 },
        { distance: 50.5, angleDeg: 25 },
        { distance: 50, angleDeg: 62 },
        { distance: 47, angleDeg: 72 },
        { distance: 42, angleDeg: 52 },
        { distance: 39, angleDeg: 25 },
        { distance: 39, angleDeg: 2 },
        { distance: 39.5, angleDeg: 1.5 },
        { distance: 49.5, angleDeg: 1.5 },
      ],
    ],
  },
  abs: {
    torso: [
      [
        { distance: 32.5, angleDeg: 2 },
        { distance: 32.5, angleDeg: 27 },
        { distance: 26.5, angleDeg: 28 },
        { distance: 26.5, angleDeg: 2 },
      ],
      [
        { distance: 26, angleDeg: 2 },
        { distance: 26, angleDeg: 30 },
        { distance: 19.5, angleDeg: 30 },
        { distance: 19.5, angleDeg: 2 },
      ],
      [
        { distance: 19, angleDeg: 2 },
        { distance: 19, angleDeg: 29 },
        { distance: 14, angleDeg: 26 },
        { distance: 10, angleDeg: 14 },
        { distance: 10, angleDeg: 2 },
      ],
    ],
  },
  obliques: {
    torso: [
      [
        { distance: 31, angleDeg: 36 },
        { distance: 32, angleDeg: 70 },
        { distance: 23, angleDeg: 95 },
        { distance: 13, angleDeg: 90 },
        { distance: 9, angleDeg: 38 },
        { distance: 20, angleDeg: 35 },
      ],
    ],
  },
  lats: {
    torso: [
      [
        { distance: 45, angleDeg: 92 },
        { distance: 42, angleDeg: 125 },
        { distance: 40, angleDeg: 155 },
        { distance: 32, angleDeg: 176 },
        { distance: 16, angleDeg: 174 },
        { distance: 21, angleDeg: 140 },
        { distance: 28, angleDeg: 100 },
        { distance: 37, angleDeg: 80 },
      ],
    ],
  },
  traps: {
    torso: [
      [
        { distance: 60, angleDeg: 177 },
        { distance: 58, angleDeg: 125 },
        { distance: 54, angleDeg: 105 },
        { distance: 50, angleDeg: 135 },
        { distance: 43, angleDeg: 160 },
        { distance: 34, angleDeg: 178 },
        { distance: 48, angleDeg: 178 },
      ],
    ],
  },
  lowerBack: {
    torso: [
      [
        { distance: 34, angleDeg: 176 },
        { distance: 30, angleDeg: 158 },
        { distance: 18, angleDeg: 146 },
        { distance: 10, angleDeg: 158 },
        { distance: 8, angleDeg: 177 },
        { distance: 20, angleDeg: 177 },
      ],
    ],
  },
  glutes: {
    torso: [
      [
        { distance: 9, angleDeg: 172 },
        { distance: 11, angleDeg: 135 },
        { distance: 11, angleDeg: 92 },
        { distance: 9, angleDeg: 52 },
        { distance: 2, angleDeg: 56 },
        { distance: -3, angleDeg: 92 },
        { distance: -7.5, angleDeg: 130 },
        { distance: -7, angleDeg: 174 },
        { distance: 1, angleDeg: 178 },
      ],
    ],
    // The thigh covers the side of the hip, so it continues the torso's patch.
    thigh: [
      [
        { distance: -7, angleDeg: 70 },
        { distance: -8, angleDeg: 120 },
        { distance: -7, angleDeg: 175 },
        { distance: 2, angleDeg: 190 },
        { distance: 7, angleDeg: 160 },
        { distance: 5, angleDeg: 110 },
        { distance: 1, angleDeg: 66 },
      ],
    ],
  },
} satisfies Record<string, SegmentPatches>;
