import {
  createPalette,
  createScene,
  type ExerciseAnimation,
  type Figure,
  type Scene,
} from '@workout-meal-log/exercise-animation';
import { COLORS_BY_SCHEME } from '@workout-meal-log/mobile/src/theme/colors';

const STANDING_ANIMATION: ExerciseAnimation = {
  exerciseId: 'standing',
  camera: { yawDeg: 0, pitchDeg: 0 },
  equipment: [],
  motion: { peakPhase: 0, keyframes: [{ phase: 0, stepIndex: 0 }] },
  primaryMuscles: [],
  secondaryMuscles: [],
  durationSec: 3,
  stillPhase: 0,
};

/** By default the figure stands still and is seen from its right. */
export function buildScene(
  overrides: Partial<ExerciseAnimation> = {},
  figure: Figure = 'male',
): Scene {
  const palette = createPalette(COLORS_BY_SCHEME.dark, 'dark');
  return createScene({ ...STANDING_ANIMATION, ...overrides }, figure, palette);
}
