import type { AnimationDefinitions } from '../authoring';
import { DUMBBELL_CURLS } from './curls';
import { DUMBBELL_LUNGES } from './lunges';
import { DUMBBELL_PRESSES } from './presses';
import { DUMBBELL_RAISES } from './raises';

export const DUMBBELL_ANIMATIONS: AnimationDefinitions = {
  ...DUMBBELL_CURLS,
  ...DUMBBELL_LUNGES,
  ...DUMBBELL_PRESSES,
  ...DUMBBELL_RAISES,
};
