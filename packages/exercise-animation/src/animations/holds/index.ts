import type { AnimationDefinitions } from '../authoring';
import { PLANKS } from './planks';
import { STATIC_HOLDS } from './staticHolds';

export const HOLD_ANIMATIONS: AnimationDefinitions = {
  ...PLANKS,
  ...STATIC_HOLDS,
};
