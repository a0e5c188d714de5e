import type { AnimationDefinitions } from '../authoring';
import { FLOOR_EXERCISES } from './floorExercises';
import { BODYWEIGHT_PULLS } from './pulls';
import { BODYWEIGHT_PUSHES } from './pushes';

export const BODYWEIGHT_ANIMATIONS: AnimationDefinitions = {
  ...FLOOR_EXERCISES,
  ...BODYWEIGHT_PULLS,
  ...BODYWEIGHT_PUSHES,
};
