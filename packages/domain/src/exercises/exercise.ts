import { z } from 'zod';

import { idSchema, nameSchema } from '../fields';
import { exerciseIdSchema, WORKOUT_TYPES } from '../workouts';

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
});

export type Muscle = (typeof MUSCLES)[number];
export type CustomExercise = z.infer<typeof customExerciseSchema>;
