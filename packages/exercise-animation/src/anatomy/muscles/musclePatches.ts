import type { Muscle } from '@workout-meal-log/domain/exercises';

import type { SegmentPatches } from '../Body';
import { ARM_PATCHES } from './armPatches';
import { LEG_PATCHES } from './legPatches';
import { TORSO_PATCHES } from './torsoPatches';

export const MUSCLE_PATCHES: Record<Muscle, SegmentPatches> = {
  ...TORSO_PATCHES,
  ...ARM_PATCHES,
  ...LEG_PATCHES,
};
