import type { Hair, Outfit } from '../Body';
import { createStraightHem, mirrorHem } from '../hems';

export const MALE_OUTFIT: Outfit = {
  top: {
    startHem: createStraightHem(10, 11),
    endHem: mirrorHem([
      { distance: 47, angleDeg: 0 },
      { distance: 47.5, angleDeg: 14 },
      { distance: 50, angleDeg: 28 },
      { distance: 48, angleDeg: 42 },
      { distance: 40, angleDeg: 56 },
      { distance: 36, angleDeg: 75 },
      { distance: 35, angleDeg: 90 },
      { distance: 36, angleDeg: 108 },
      { distance: 42, angleDeg: 130 },
      { distance: 51, angleDeg: 146 },
      { distance: 53, angleDeg: 160 },
      { distance: 52, angleDeg: 180 },
    ]),
  },
  straps: [
    [
      { distance: 45, angleDeg: 18 },
      { distance: 50, angleDeg: 21 },
      { distance: 54, angleDeg: 29 },
      { distance: 57, angleDeg: 52 },
      { distance: 58, angleDeg: 85 },
      { distance: 57.6, angleDeg: 115 },
      { distance: 54.9, angleDeg: 115 },
      { distance: 55.2, angleDeg: 85 },
      { distance: 54.6, angleDeg: 56 },
      { distance: 50, angleDeg: 42 },
      { distance: 44, angleDeg: 46 },
      { distance: 40, angleDeg: 52 },
    ],
    [
      { distance: 47, angleDeg: 166 },
      { distance: 53, angleDeg: 158 },
      { distance: 57, angleDeg: 132 },
      { distance: 58, angleDeg: 85 },
      { distance: 55.2, angleDeg: 85 },
      { distance: 54.6, angleDeg: 126 },
      { distance: 50, angleDeg: 139 },
      { distance: 42, angleDeg: 130 },
    ],
  ],
  clothedSegments: ['thigh'],
  skinBands: {
    torso: { startHem: createStraightHem(24), endHem: createStraightHem(72) },
    thigh: { startHem: createStraightHem(27), endHem: createStraightHem(60) },
  },
};

export const MALE_HAIR: Hair = {
  hairline: mirrorHem([
    { distance: 18.6, angleDeg: 0 },
    { distance: 18.8, angleDeg: 25 },
    { distance: 19.2, angleDeg: 46 },
    { distance: 16, angleDeg: 54 },
    { distance: 14, angleDeg: 68 },
    { distance: 9.5, angleDeg: 74 },
    { distance: 9.5, angleDeg: 84 },
    { distance: 13, angleDeg: 88 },
    { distance: 12.5, angleDeg: 106 },
    { distance: 7, angleDeg: 120 },
    { distance: 5, angleDeg: 150 },
    { distance: 5, angleDeg: 180 },
  ]),
  spheres: [
    { x: -0.8, y: 15.2, z: 0, radius: 8.6 },
    { x: 3, y: 16.4, z: 0, radius: 7.9 },
    { x: 7.6, y: 21.4, z: 2, radius: 3.8 },
    { x: 7.6, y: 21.4, z: -2, radius: 3.8 },
    { x: 0, y: 20.4, z: 3, radius: 4 },
    { x: 0, y: 20.4, z: -3, radius: 4 },
    { x: -1, y: 9.5, z: 0, radius: 5.6 },
  ],
  hasPonytail: false,
};
