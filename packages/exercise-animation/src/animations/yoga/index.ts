import type { AnimationDefinitions } from '../authoring';
import { FLOOR_YOGA_POSES } from './floorPoses';
import { KNEELING_YOGA_POSES } from './kneelingPoses';
import { STANDING_YOGA_POSES } from './standingPoses';

export const YOGA_ANIMATIONS: AnimationDefinitions = {
  ...FLOOR_YOGA_POSES,
  ...KNEELING_YOGA_POSES,
  ...STANDING_YOGA_POSES,
};
