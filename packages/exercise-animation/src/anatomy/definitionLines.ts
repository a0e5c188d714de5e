import type { Segment, SurfaceArc } from './Body';

/** Creases between muscles. Torso lines are drawn on both sides. */
export const DEFINITION_LINES: Record<Segment, SurfaceArc[]> = {
  torso: [
    {
      start: { distance: 52.3, angleDeg: 5 },
      control: { distance: 52.6, angleDeg: 16 },
      end: { distance: 53.4, angleDeg: 29 },
    },
    {
      start: { distance: 14, angleDeg: 180 },
      control: { distance: 28, angleDeg: 180 },
      end: { distance: 48, angleDeg: 180 },
    },
    {
      start: { distance: 48, angleDeg: 158 },
      control: { distance: 39, angleDeg: 160 },
      end: { distance: 40, angleDeg: 128 },
    },
    {
      start: { distance: 63, angleDeg: 75 },
      control: { distance: 58, angleDeg: 35 },
      end: { distance: 54, angleDeg: 8 },
    },
  ],
  upperArm: [
    {
      start: { distance: 6, angleDeg: 10 },
      control: { distance: 11, angleDeg: 45 },
      end: { distance: 14, angleDeg: 88 },
    },
    {
      start: { distance: 6, angleDeg: 170 },
      control: { distance: 11, angleDeg: 135 },
      end: { distance: 14, angleDeg: 92 },
    },
    {
      start: { distance: 15, angleDeg: 88 },
      control: { distance: 21, angleDeg: 92 },
      end: { distance: 27, angleDeg: 60 },
    },
    {
      start: { distance: 9, angleDeg: -85 },
      control: { distance: 18, angleDeg: -95 },
      end: { distance: 26, angleDeg: -70 },
    },
  ],
  forearm: [],
  thigh: [
    {
      start: { distance: 27, angleDeg: 104 },
      control: { distance: 33, angleDeg: 104 },
      end: { distance: 38, angleDeg: 88 },
    },
    {
      start: { distance: 31, angleDeg: -8 },
      control: { distance: 40, angleDeg: -6 },
      end: { distance: 40, angleDeg: -60 },
    },
  ],
  shin: [
    {
      start: { distance: 7, angleDeg: 88 },
      control: { distance: 19, angleDeg: 85 },
      end: { distance: 26, angleDeg: 135 },
    },
    {
      start: { distance: 8, angleDeg: -70 },
      control: { distance: 20, angleDeg: -65 },
      end: { distance: 26, angleDeg: -130 },
    },
    {
      start: { distance: 2, angleDeg: -32 },
      control: { distance: 6, angleDeg: 0 },
      end: { distance: 2, angleDeg: 32 },
    },
  ],
};
