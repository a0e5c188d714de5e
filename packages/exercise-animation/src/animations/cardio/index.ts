import type { AnimationDefinitions } from '../authoring';
import { CYCLING } from './cycling';
import { RUNNING } from './running';
import { WALKING } from './walking';

export const CARDIO_ANIMATIONS: AnimationDefinitions = {
  ...CYCLING,
  ...RUNNING,
  ...WALKING,
};
