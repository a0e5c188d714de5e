import { BARBELL_LOWER_BODY_EXERCISES } from './catalog/barbellLowerBody';
import { BARBELL_UPPER_BODY_EXERCISES } from './catalog/barbellUpperBody';
import { BODYWEIGHT_CORE_EXERCISES } from './catalog/bodyweightCore';
import { BODYWEIGHT_LOWER_BODY_EXERCISES } from './catalog/bodyweightLowerBody';
import { BODYWEIGHT_UPPER_BODY_EXERCISES } from './catalog/bodyweightUpperBody';
import { CABLE_EXERCISES } from './catalog/cable';
import { CARDIO_EXERCISES } from './catalog/cardio';
import { DUMBBELL_LIMB_EXERCISES } from './catalog/dumbbellLimbs';
import { DUMBBELL_TORSO_EXERCISES } from './catalog/dumbbellTorso';
import { HOLD_EXERCISES } from './catalog/holds';
import { KETTLEBELL_EXERCISES } from './catalog/kettlebell';
import { MACHINE_LOWER_BODY_EXERCISES } from './catalog/machineLowerBody';
import { MACHINE_UPPER_BODY_EXERCISES } from './catalog/machineUpperBody';
import { YOGA_FLOOR_EXERCISES } from './catalog/yogaFloor';
import { YOGA_STANDING_EXERCISES } from './catalog/yogaStanding';
import type { Exercise } from './exercise';

const DEFINITIONS = [
  ...BARBELL_UPPER_BODY_EXERCISES,
  ...BARBELL_LOWER_BODY_EXERCISES,
  ...DUMBBELL_TORSO_EXERCISES,
  ...DUMBBELL_LIMB_EXERCISES,
  ...KETTLEBELL_EXERCISES,
  ...MACHINE_UPPER_BODY_EXERCISES,
  ...MACHINE_LOWER_BODY_EXERCISES,
  ...CABLE_EXERCISES,
  ...BODYWEIGHT_UPPER_BODY_EXERCISES,
  ...BODYWEIGHT_LOWER_BODY_EXERCISES,
  ...BODYWEIGHT_CORE_EXERCISES,
  ...HOLD_EXERCISES,
  ...YOGA_STANDING_EXERCISES,
  ...YOGA_FLOOR_EXERCISES,
  ...CARDIO_EXERCISES,
];

/** Ids are stored in workouts and plans, so an id is never changed or reused. */
export const BUILT_IN_EXERCISES: readonly Exercise[] = DEFINITIONS.map((definition) => ({
  ...definition,
  animationId: definition.id,
  origin: 'builtIn',
}));

const EXERCISES_BY_ID = new Map(BUILT_IN_EXERCISES.map((exercise) => [exercise.id, exercise]));

export function findBuiltInExercise(id: string): Exercise | undefined {
  return EXERCISES_BY_ID.get(id);
}
