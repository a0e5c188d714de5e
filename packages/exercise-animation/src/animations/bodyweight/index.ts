import type { AnimationDefinitions } from '../authoring';
import { ANKLE_RAISES } from './ankleRaises';
import { BACK_EXTENSIONS } from './backExtensions';
import { CORE_STABILITY_EXERCISES } from './coreStability';
import { CRUNCHES } from './crunches';
import { DIPS } from './dips';
import { HIP_EXERCISES } from './hipExercises';
import { JUMPS } from './jumps';
import { LEG_RAISES } from './legRaises';
import { BODYWEIGHT_PULLS } from './pulls';
import { BODYWEIGHT_PUSHES } from './pushes';
import { BODYWEIGHT_SQUATS } from './squats';

export const BODYWEIGHT_ANIMATIONS: AnimationDefinitions = {
  ...ANKLE_RAISES,
  ...BACK_EXTENSIONS,
  ...CORE_STABILITY_EXERCISES,
  ...CRUNCHES,
  ...DIPS,
  ...HIP_EXERCISES,
  ...JUMPS,
  ...LEG_RAISES,
  ...BODYWEIGHT_PULLS,
  ...BODYWEIGHT_PUSHES,
  ...BODYWEIGHT_SQUATS,
};
