import type { AnimationDefinitions } from '../authoring';
import { ASSISTED_EXERCISES } from './assisted';
import { CALF_MACHINE_EXERCISES } from './calfMachines';
import { MACHINE_CRUNCH } from './crunch';
import { HACK_SQUAT } from './hackSquat';
import { HIP_MACHINE_EXERCISES } from './hipMachines';
import { KNEE_MACHINE_EXERCISES } from './kneeMachines';
import { MACHINE_LATERAL_RAISE } from './lateralRaise';
import { LEG_PRESS } from './legPress';
import { LEVER_MACHINE_EXERCISES } from './leverMachines';
import { PEC_DECK_EXERCISES } from './pecDeck';
import { MACHINE_PREACHER_CURL } from './preacherCurl';
import { SEATED_LEG_PRESS } from './seatedLegPress';
import { SMITH_MACHINE_EXERCISES } from './smithMachine';

export const MACHINE_ANIMATIONS: AnimationDefinitions = {
  ...ASSISTED_EXERCISES,
  ...CALF_MACHINE_EXERCISES,
  ...MACHINE_CRUNCH,
  ...HACK_SQUAT,
  ...HIP_MACHINE_EXERCISES,
  ...KNEE_MACHINE_EXERCISES,
  ...MACHINE_LATERAL_RAISE,
  ...LEG_PRESS,
  ...LEVER_MACHINE_EXERCISES,
  ...PEC_DECK_EXERCISES,
  ...MACHINE_PREACHER_CURL,
  ...SEATED_LEG_PRESS,
  ...SMITH_MACHINE_EXERCISES,
};
