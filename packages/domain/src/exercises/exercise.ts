import { z } from 'zod';

import { idSchema, nameSchema } from '../fields';
import { exerciseIdSchema, WORKOUT_TYPES, type WorkoutType } from '../workouts';

export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'traps',
  'lats',
  'lowerBack',
  'abs',
  'obliques',
  'glutes',
  'hipFlexors',
  'adductors',
  'quadriceps',
  'hamstrings',
  'calves',
  'shins',
] as const;
export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'bodyweight',
  'other',
] as const;
export const LOAD_TYPES = ['external', 'bodyweight', 'assisted'] as const;
export const EXERCISE_MEASURES = ['reps', 'time', 'distance'] as const;

export const customExerciseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(WORKOUT_TYPES),
  equipment: z.enum(EQUIPMENT_TYPES),
  loadType: z.enum(LOAD_TYPES),
  /** The quantity in which a set is counted. */
  measure: z.enum(EXERCISE_MEASURES),
  primaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length),
  /** The id of the built-in exercise whose animation is shown. */
  animationId: exerciseIdSchema.nullable(),
  /** A removed exercise keeps its row, so that past workouts keep its name. */
  isArchived: z.boolean(),
});

export type Muscle = (typeof MUSCLES)[number];
export type CustomExercise = z.infer<typeof customExerciseSchema>;
export type Equipment = (typeof EQUIPMENT_TYPES)[number];
export type LoadType = (typeof LOAD_TYPES)[number];
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];

interface ExerciseProperties {
  id: string;
  name: string;
  category: WorkoutType;
  equipment: Equipment;
  /** The meaning of a set's `weightKg`: the load, an addition to body weight, or assistance. */
  loadType: LoadType;
  measure: ExerciseMeasure;
  primaryMuscles: readonly Muscle[];
  secondaryMuscles: readonly Muscle[];
  /** The duration of one repetition, stride cycle or breath. */
  tempoSec: number;
  /** Other names of the same movement, including those in other apps' exports. */
  aliases: readonly string[];
}

/** An entry of the built-in catalog. */
export interface ExerciseDefinition extends ExerciseProperties {
  steps: readonly [setUp: string, firstHalf: string, secondHalf: string];
}

/** A built-in or custom exercise, as screens and rules use it. */
export interface Exercise extends ExerciseProperties {
  /** `unknown` stands for an id that matches neither the catalog nor a custom exercise. */
  origin: 'builtIn' | 'custom' | 'unknown';
  /** The three steps of the animated movement; empty when `animationId` is `null`. */
  steps: readonly string[];
  /** The id of the built-in exercise whose animation is shown. */
  animationId: string | null;
}
