import type { SurfaceArc } from './Body';

interface FaceLine extends SurfaceArc {
  width: number;
}

const EYEBROW: FaceLine = {
  start: { distance: 13.4, angleDeg: 11 },
  control: { distance: 14.5, angleDeg: 28 },
  end: { distance: 13.4, angleDeg: 46 },
  width: 0.7,
};

const EYE: FaceLine = {
  start: { distance: 11.4, angleDeg: 16 },
  control: { distance: 11.7, angleDeg: 26 },
  end: { distance: 11.4, angleDeg: 38 },
  width: 1.15,
};

const NOSTRIL: FaceLine = {
  start: { distance: 6.8, angleDeg: -4 },
  control: { distance: 6.6, angleDeg: 5 },
  end: { distance: 7.3, angleDeg: 12 },
  width: 0.25,
};

const MOUTH: FaceLine = {
  start: { distance: 4.3, angleDeg: -8 },
  control: { distance: 4.1, angleDeg: 8 },
  end: { distance: 4.7, angleDeg: 23 },
  width: 0.3,
};

/** The right half of the face. */
export const FACE_LINES = [EYEBROW, EYE, NOSTRIL, MOUTH];
