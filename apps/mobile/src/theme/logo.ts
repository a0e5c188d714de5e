/** Four arcs of one ring, one for each kind of entry. The app icons are rendered from this. */
export const LOGO = {
  viewBox: '-50 -50 100 100',
  strokeWidth: 17,
  arcs: [
    { color: 'calories', path: 'M13 -37.8A40 40 0 0 1 37.8 -13' },
    { color: 'body', path: 'M37.8 13A40 40 0 0 1 13 37.8' },
    { color: 'sleep', path: 'M-13 37.8A40 40 0 0 1 -37.8 13' },
    { color: 'training', path: 'M-37.8 -13A40 40 0 0 1 -13 -37.8' },
  ],
} as const;
