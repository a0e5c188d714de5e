import type { AnimationDefinitions } from '../authoring';
import { CABLE_PULLDOWNS } from './pulldowns';
import { CABLE_PUSHDOWNS } from './pushdowns';

export const CABLE_ANIMATIONS: AnimationDefinitions = {
  ...CABLE_PULLDOWNS,
  ...CABLE_PUSHDOWNS,
};
