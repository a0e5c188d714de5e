export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screenMargin: 16,
  cardPadding: 16,
  cardGap: 12,
  /** Stays visible below the focused field, for an error message of two lines. */
  focusedFieldMargin: 52,
} as const;

export const radius = {
  chartBar: 4,
  badge: 8,
  control: 12,
  messageBubble: 20,
  card: 22,
  bottomSheet: 30,
  full: 999,
} as const;

export const size = {
  minTouchTarget: 44,
  buttonLarge: 54,
  buttonMedium: 44,
  navigationBar: 44,
  tabBar: 49,
  listRow: 48,
  listRowTwoLine: 60,
  setRow: 48,
  iconBadge: 36,
  avatar: 40,
  icon: { tiny: 12, small: 16, medium: 20, large: 24, strokeWidth: 2 },
  progressRing: {
    calories: { diameter: 152, strokeWidth: 14 },
    macro: { diameter: 38, strokeWidth: 6 },
  },
  chart: {
    lineWidth: 2.5,
    gridLineWidth: 1,
    pointRadius: 2.5,
    selectedPointRadius: 5,
    projectionDash: [1, 6],
  },
} as const;

export const opacity = {
  tint: 0.13,
  ringTrack: 0.18,
  chartArea: 0.1,
  pressed: 0.7,
  disabled: 0.4,
} as const;

export const motion = {
  durationMs: {
    press: 100,
    fade: 180,
    transition: 280,
    chartEnter: 450,
    ringFill: 700,
    skeletonPulse: 1200,
    confetti: 1600,
    toast: 5000,
  },
  staggerMs: 60,
  pressScale: 0.97,
  easing: { standard: [0.2, 0, 0, 1] },
  spring: {
    control: { damping: 22, stiffness: 320, mass: 1 },
    bottomSheet: { damping: 30, stiffness: 260, mass: 1 },
    recordBadge: { damping: 12, stiffness: 180, mass: 1 },
  },
} as const;
