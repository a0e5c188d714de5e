import type { Hair, Outfit } from '../Body';
import { createStraightHem, mirrorHem } from '../hems';

export const FEMALE_OUTFIT: Outfit = {
  top: {
    startHem: createStraightHem(30.5),
    endHem: mirrorHem([
      { distance: 45, angleDeg: 0 },
      { distance: 45.5, angleDeg: 15 },
      { distance: 48, angleDeg: 30 },
      { distance: 47, angleDeg: 44 },
      { distance: 42, angleDeg: 60 },
      { distance: 39.5, angleDeg: 78 },
      { distance: 39, angleDeg: 92 },
      { distance: 39.5, angleDeg: 112 },
      { distance: 42, angleDeg: 138 },
      { distance: 49, angleDeg: 156 },
      { distance: 50, angleDeg: 168 },
      { distance: 49.5, angleDeg: 180 },
    ]),
  },
  straps: [
    [
      { distance: 43, angleDeg: 20 },
      { distance: 49.5, angleDeg: 25 },
      { distance: 53, angleDeg: 31 },
      { distance: 55.2, angleDeg: 58 },
      { distance: 55.8, angleDeg: 85 },
      { distance: 55.5, angleDeg: 115 },
      { distance: 54, angleDeg: 115 },
      { distance: 54.2, angleDeg: 85 },
      { distance: 53.8, angleDeg: 54 },
      { distance: 49.5, angleDeg: 42 },
      { distance: 44, angleDeg: 50 },
      { distance: 41, angleDeg: 58 },
    ],
    [
      { distance: 46, angleDeg: 176 },
      { distance: 52, angleDeg: 162 },
      { distance: 55.2, angleDeg: 128 },
      { distance: 55.8, angleDeg: 85 },
      { distance: 54.2, angleDeg: 85 },
      { distance: 53.8, angleDeg: 128 },
      { distance: 49.5, angleDeg: 152 },
      { distance: 42, angleDeg: 146 },
    ],
  ],
  clothedSegments: ['thigh', 'shin'],
  skinBands: {
    torso: { startHem: createStraightHem(20, 21), endHem: createStraightHem(72) },
    shin: { startHem: createStraightHem(31), endHem: createStraightHem(54) },
  },
};

export const FEMALE_HAIR: Hair = {
  hairline: mirrorHem([
    { distance: 19, angleDeg: 0 },
    { distance: 18.4, angleDeg: 20 },
    { distance: 16.6, angleDeg: 44 },
    { distance: 13.6, angleDeg: 64 },
    { distance: 11, angleDeg: 78 },
    { distance: 12.6, angleDeg: 90 },
    { distance: 12, angleDeg: 106 },
    { distance: 7.5, angleDeg: 120 },
    { distance: 6, angleDeg: 150 },
    { distance: 6, angleDeg: 180 },
  ]),
  spheres: [
    { x: -0.8, y: 14.8, z: 0, radius: 8.7 },
    { x: 2.6, y: 15.6, z: 0, radius: 8 },
    { x: -1, y: 10, z: 0, radius: 5.6 },
  ],
  hasPonytail: true,
};
