import type { AnimationDefinitions } from '../authoring';
import { DUMBBELL_BENCH_PRESSES } from './benchPresses';
import { DUMBBELL_CURLS } from './curls';
import { DUMBBELL_EXTENSIONS } from './extensions';
import { DUMBBELL_FLIES } from './flies';
import { DUMBBELL_HINGES } from './hinges';
import { DUMBBELL_LUNGES } from './lunges';
import { DUMBBELL_PRESSES } from './presses';
import { DUMBBELL_RAISES } from './raises';
import { DUMBBELL_ROWS } from './rows';
import { DUMBBELL_SIDE_BENDS } from './sideBends';

export const DUMBBELL_ANIMATIONS: AnimationDefinitions = {
  ...DUMBBELL_BENCH_PRESSES,
  ...DUMBBELL_CURLS,
  ...DUMBBELL_EXTENSIONS,
  ...DUMBBELL_FLIES,
  ...DUMBBELL_HINGES,
  ...DUMBBELL_LUNGES,
  ...DUMBBELL_PRESSES,
  ...DUMBBELL_RAISES,
  ...DUMBBELL_ROWS,
  ...DUMBBELL_SIDE_BENDS,
};
