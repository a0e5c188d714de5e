import type { SegmentPatches } from '../Body';

export const ARM_PATCHES = {
  shoulders: {
    upperArm: [
      [
        { distance: -7, angleDeg: 50 },
        { distance: -7, angleDeg: 130 },
        { distance: 2, angleDeg: 134 },
        { distance: 10, angleDeg: 122 },
        { distance: 18, angleDeg: 90 },
        { distance: 10, angleDeg: 58 },
        { distance: 2, angleDeg: 46 },
      ],
      [
        { distance: -7, angleDeg: 70 },
        { distance: -6, angleDeg: -60 },
        { distance: 3, angleDeg: -70 },
        { distance: 10, angleDeg: -10 },
        { distance: 16, angleDeg: 72 },
        { distance: 9, angleDeg: 70 },
        { distance: 2, angleDeg: 70 },
      ],
      [
        { distance: -7, angleDeg: 110 },
        { distance: -6, angleDeg: 220 },
        { distance: 3, angleDeg: 232 },
        { distance: 10, angleDeg: 185 },
        { distance: 16, angleDeg: 108 },
        { distance: 9, angleDeg: 110 },
        { distance: 2, angleDeg: 110 },
      ],
    ],
  },
  biceps: {
    upperArm: [
      [
        { distance: 9, angleDeg: 0 },
        { distance: 13, angleDeg: 52 },
        { distance: 21, angleDeg: 66 },
        { distance: 27, angleDeg: 25 },
        { distance: 28, angleDeg: -10 },
        { distance: 22, angleDeg: -70 },
        { distance: 13, angleDeg: -60 },
      ],
    ],
  },
  triceps: {
    upperArm: [
      [
        { distance: 7, angleDeg: 180 },
        { distance: 11, angleDeg: 120 },
        { distance: 19, angleDeg: 104 },
        { distance: 26, angleDeg: 150 },
        { distance: 28, angleDeg: 190 },
        { distance: 21, angleDeg: 255 },
        { distance: 11, angleDeg: 245 },
      ],
    ],
  },
  forearms: {
    forearm: [
      [
        { distance: 0, angleDeg: 30 },
        { distance: 3, angleDeg: 100 },
        { distance: 11, angleDeg: 100 },
        { distance: 22, angleDeg: 45 },
        { distance: 11, angleDeg: -10 },
        { distance: 3, angleDeg: -20 },
      ],
      [
        { distance: 2, angleDeg: -70 },
        { distance: 5, angleDeg: -25 },
        { distance: 12, angleDeg: -25 },
        { distance: 21, angleDeg: -70 },
        { distance: 12, angleDeg: -130 },
        { distance: 5, angleDeg: -130 },
      ],
    ],
  },
} satisfies Record<string, SegmentPatches>;
