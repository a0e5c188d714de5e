import type { AnimationDefinitions } from '../authoring';
import { CYCLING } from './cycling';
import { RUNNING } from './running';

export const CARDIO_ANIMATIONS: AnimationDefinitions = {
  ...CYCLING,
  ...RUNNING,
};
