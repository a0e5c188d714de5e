import type { AnimationDefinitions } from '../authoring';
import { LEG_EXTENSION } from './legExtension';
import { LEG_PRESS } from './legPress';
import { SMITH_SQUAT } from './smithSquat';

export const MACHINE_ANIMATIONS: AnimationDefinitions = {
  ...LEG_EXTENSION,
  ...LEG_PRESS,
  ...SMITH_SQUAT,
};
