import type { AnimationDefinitions } from '../authoring';
import { CABLE_ARM_EXERCISES } from './arms';
import { CABLE_CORE_EXERCISES } from './core';
import { CABLE_FLIES } from './flies';
import { CABLE_HIP_EXERCISES } from './hips';
import { CABLE_PULLDOWNS } from './pulldowns';
import { CABLE_PUSHDOWNS } from './pushdowns';
import { CABLE_ROWS } from './rows';
import { CABLE_SHOULDER_EXERCISES } from './shoulders';

export const CABLE_ANIMATIONS: AnimationDefinitions = {
  ...CABLE_ARM_EXERCISES,
  ...CABLE_CORE_EXERCISES,
  ...CABLE_FLIES,
  ...CABLE_HIP_EXERCISES,
  ...CABLE_PULLDOWNS,
  ...CABLE_PUSHDOWNS,
  ...CABLE_ROWS,
  ...CABLE_SHOULDER_EXERCISES,
};
