import type { StrengthFocus } from './planRequest';

/** Interchangeable exercises, in order of preference. */
export interface Movement {
  exerciseIds: string[];
  reps: number;
  restSec: number;
}

function defineCompound(...exerciseIds: string[]): Movement {
  return { exerciseIds, reps: 8, restSec: 120 };
}

function defineAccessory(...exerciseIds: string[]): Movement {
  return { exerciseIds, reps: 12, restSec: 60 };
}

const SQUAT = defineCompound(
  'back-squat',
  'leg-press',
  'front-squat',
  'goblet-squat',
  'bulgarian-split-squat',
  'hack-squat',
  'smith-squat',
  'seated-leg-press',
  'air-squat',
);
const HINGE = defineCompound(
  'romanian-deadlift',
  'deadlift',
  'sumo-deadlift',
  'dumbbell-romanian-deadlift',
  'kettlebell-deadlift',
  'glute-bridge',
);
const CHEST_PRESS = defineCompound(
  'bench-press',
  'dumbbell-bench-press',
  'machine-chest-press',
  'push-up',
);
const SHOULDER_PRESS = defineCompound(
  'overhead-press',
  'dumbbell-shoulder-press',
  'standing-dumbbell-press',
  'arnold-press',
  'machine-shoulder-press',
  'kettlebell-press',
  'pike-push-up',
);
const ROW = defineCompound(
  'barbell-row',
  'seated-cable-row',
  'dumbbell-row',
  't-bar-row',
  'bent-over-dumbbell-row',
  'chest-supported-row',
  'machine-row',
  'kettlebell-high-pull',
  'inverted-row',
);
const PULLDOWN = defineCompound(
  'lat-pulldown',
  'dumbbell-pullover',
  'superman',
  'pull-up',
  'chin-up',
  'assisted-pull-up',
);
const INCLINE_PRESS = defineAccessory(
  'incline-dumbbell-press',
  'incline-bench-press',
  'cable-crossover',
  'decline-push-up',
  'dip',
  'dumbbell-fly',
  'pec-deck',
);
const LUNGE = defineAccessory(
  'dumbbell-lunge',
  'lunge',
  'barbell-lunge',
  'bulgarian-split-squat',
  'step-up',
  'leg-press',
  'leg-extension',
);
const LEG_CURL = defineAccessory(
  'seated-leg-curl',
  'lying-leg-curl',
  'hip-thrust',
  'kettlebell-swing',
  'glute-kickback',
);
const CALF_RAISE = defineAccessory('seated-calf-raise', 'dumbbell-calf-raise', 'calf-raise');
const LATERAL_RAISE = defineAccessory(
  'lateral-raise',
  'machine-lateral-raise',
  'upright-row',
  'cable-lateral-raise',
);
const REAR_RAISE = defineAccessory('face-pull', 'reverse-fly', 'reverse-pec-deck', 'bird-dog');
const CURL = defineAccessory(
  'dumbbell-curl',
  'cable-curl',
  'barbell-curl',
  'hammer-curl',
  'preacher-curl',
  'incline-curl',
);
const TRICEPS_EXTENSION = defineAccessory(
  'triceps-pushdown',
  'overhead-triceps-extension',
  'bench-dip',
  'skull-crusher',
  'cable-overhead-extension',
);
const PLANK = defineAccessory('plank', 'hollow-hold');
const CRUNCH = defineAccessory('crunch', 'cable-crunch', 'sit-up');
const LEG_RAISE = defineAccessory('lying-leg-raise', 'hanging-leg-raise', 'hanging-knee-raise');
const TWIST = defineAccessory('russian-twist', 'cable-woodchop');
const STABILIZATION = defineAccessory('dead-bug', 'mountain-climber');

/** The movements are in order of importance: a short workout drops the last ones. */
export const STRENGTH_PROGRAMS: Record<StrengthFocus, { title: string; movements: Movement[] }> = {
  fullBody: {
    title: 'Full body',
    movements: [SQUAT, CHEST_PRESS, ROW, HINGE, PLANK, SHOULDER_PRESS, PULLDOWN, LUNGE, CURL],
  },
  upperBody: {
    title: 'Upper body',
    movements: [
      CHEST_PRESS,
      ROW,
      SHOULDER_PRESS,
      PULLDOWN,
      CURL,
      TRICEPS_EXTENSION,
      LATERAL_RAISE,
      REAR_RAISE,
    ],
  },
  lowerBody: {
    title: 'Lower body',
    movements: [SQUAT, HINGE, LUNGE, LEG_CURL, CALF_RAISE, PLANK, LEG_RAISE],
  },
  push: {
    title: 'Push',
    movements: [
      CHEST_PRESS,
      SHOULDER_PRESS,
      INCLINE_PRESS,
      TRICEPS_EXTENSION,
      LATERAL_RAISE,
      PLANK,
    ],
  },
  pull: {
    title: 'Pull',
    movements: [ROW, PULLDOWN, REAR_RAISE, CURL, LEG_RAISE, TWIST, STABILIZATION],
  },
  core: { title: 'Core', movements: [PLANK, STABILIZATION, CRUNCH, TWIST, LEG_RAISE] },
};
