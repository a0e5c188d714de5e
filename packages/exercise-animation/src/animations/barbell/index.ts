import type { AnimationDefinitions } from '../authoring';
import { BARBELL_CURLS } from './curls';
import { BARBELL_HINGES } from './hinges';
import { BARBELL_PRESSES } from './presses';
import { BARBELL_SQUATS } from './squats';

export const BARBELL_ANIMATIONS: AnimationDefinitions = {
  ...BARBELL_CURLS,
  ...BARBELL_HINGES,
  ...BARBELL_PRESSES,
  ...BARBELL_SQUATS,
};
