import { findBuiltInExercise } from '@workout-meal-log/domain/exercises';

import type {
  AnimationDefinition,
  AnimationDefinitions,
  ExerciseAnimation,
} from '../scene/AnimationDefinition';
import { BARBELL_ANIMATIONS } from './barbell';
import { BODYWEIGHT_ANIMATIONS } from './bodyweight';
import { CABLE_ANIMATIONS } from './cable';
import { CARDIO_ANIMATIONS } from './cardio';
import { DUMBBELL_ANIMATIONS } from './dumbbell';
import { HOLD_ANIMATIONS } from './holds';
import { KETTLEBELL_ANIMATIONS } from './kettlebell';
import { MACHINE_ANIMATIONS } from './machine';
import { YOGA_ANIMATIONS } from './yoga';

export const DEFINITIONS_BY_GROUP: Record<string, AnimationDefinitions> = {
  barbell: BARBELL_ANIMATIONS,
  dumbbell: DUMBBELL_ANIMATIONS,
  kettlebell: KETTLEBELL_ANIMATIONS,
  machine: MACHINE_ANIMATIONS,
  cable: CABLE_ANIMATIONS,
  bodyweight: BODYWEIGHT_ANIMATIONS,
  holds: HOLD_ANIMATIONS,
  yoga: YOGA_ANIMATIONS,
  cardio: CARDIO_ANIMATIONS,
};

function createAnimation(exerciseId: string, definition: AnimationDefinition): ExerciseAnimation {
  const exercise = findBuiltInExercise(exerciseId);
  if (!exercise) throw new Error(`Animation id ${exerciseId} is not in BUILT_IN_EXERCISES`);
  const { motion, stillPhase = motion.peakPhase } = definition;
  return {
    ...definition,
    exerciseId,
    primaryMuscles: exercise.primaryMuscles,
    secondaryMuscles: exercise.secondaryMuscles,
    durationSec: exercise.tempoSec * (motion.repetitionCount ?? 1),
    stillPhase,
  };
}

export const ANIMATIONS = Object.values(DEFINITIONS_BY_GROUP)
  .flatMap((definitions) => Object.entries(definitions))
  .map(([exerciseId, definition]) => createAnimation(exerciseId, definition));

const ANIMATIONS_BY_ID = new Map(ANIMATIONS.map((animation) => [animation.exerciseId, animation]));

/** `exerciseId` is the id of a built-in exercise, which an exercise's `animationId` holds. */
export function findAnimation(exerciseId: string): ExerciseAnimation | undefined {
  return ANIMATIONS_BY_ID.get(exerciseId);
}
