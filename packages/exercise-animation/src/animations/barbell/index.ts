import type { AnimationDefinitions } from '../authoring';
import { BARBELL_BENCH_PRESSES } from './benchPresses';
import { BARBELL_CLEANS } from './cleans';
import { BARBELL_CURLS } from './curls';
import { BARBELL_EXTENSIONS } from './extensions';
import { BARBELL_HINGES } from './hinges';
import { BARBELL_HIP_THRUSTS } from './hipThrusts';
import { BARBELL_PRESSES } from './presses';
import { BARBELL_ROWS } from './rows';
import { BARBELL_SQUATS } from './squats';

export const BARBELL_ANIMATIONS: AnimationDefinitions = {
  ...BARBELL_BENCH_PRESSES,
  ...BARBELL_CLEANS,
  ...BARBELL_CURLS,
  ...BARBELL_EXTENSIONS,
  ...BARBELL_HINGES,
  ...BARBELL_HIP_THRUSTS,
  ...BARBELL_PRESSES,
  ...BARBELL_ROWS,
  ...BARBELL_SQUATS,
};
