import type { AnimationDefinitions } from '../authoring';
import { PLANKS } from './planks';

export const HOLD_ANIMATIONS: AnimationDefinitions = {
  ...PLANKS,
};
