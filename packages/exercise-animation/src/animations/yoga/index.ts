import type { AnimationDefinitions } from '../authoring';
import { BALANCE_YOGA_POSES } from './balancePoses';
import { FLOOR_YOGA_POSES } from './floorPoses';
import { KNEELING_YOGA_POSES } from './kneelingPoses';
import { SEATED_YOGA_POSES } from './seatedPoses';
import { STANDING_YOGA_POSES } from './standingPoses';
import { WIDE_STANCE_YOGA_POSES } from './wideStancePoses';

export const YOGA_ANIMATIONS: AnimationDefinitions = {
  ...BALANCE_YOGA_POSES,
  ...FLOOR_YOGA_POSES,
  ...KNEELING_YOGA_POSES,
  ...SEATED_YOGA_POSES,
  ...STANDING_YOGA_POSES,
  ...WIDE_STANCE_YOGA_POSES,
};
