import type { AnimationDefinitions } from '../authoring';
import { KETTLEBELL_SWINGS } from './swings';

export const KETTLEBELL_ANIMATIONS: AnimationDefinitions = {
  ...KETTLEBELL_SWINGS,
};
