import type { AnimationDefinitions } from '../authoring';
import { KETTLEBELL_CARRIES } from './carries';
import { KETTLEBELL_PRESSES } from './presses';
import { KETTLEBELL_PULLS } from './pulls';
import { KETTLEBELL_SQUATS } from './squats';
import { KETTLEBELL_SWINGS } from './swings';

export const KETTLEBELL_ANIMATIONS: AnimationDefinitions = {
  ...KETTLEBELL_CARRIES,
  ...KETTLEBELL_PRESSES,
  ...KETTLEBELL_PULLS,
  ...KETTLEBELL_SQUATS,
  ...KETTLEBELL_SWINGS,
};
