import { z } from 'zod';

import { bodyMetricSchema } from '../body';
import { customExerciseSchema } from '../exercises';
import { importBatchSchema } from '../importBatches';
import { foodEntrySchema, savedFoodSchema } from '../nutrition';
import { plannedWorkoutSchema, routineSchema } from '../plans';
import { profileSchema } from '../profile';
import { sleepNightSchema } from '../sleep';
import { dailyTargetSchema } from '../targets';
import { workoutSamplesSchema, workoutSchema } from '../workouts';

/**
 * Every synced entity. Fields are nullable, never optional, so that a row is equal to itself after
 * a round trip through JSON, SQLite or PostgreSQL.
 */
const entitiesSchema = z.object({
  profile: profileSchema,
  dailyTarget: dailyTargetSchema,
  bodyMetric: bodyMetricSchema,
  foodEntry: foodEntrySchema,
  savedFood: savedFoodSchema,
  sleepNight: sleepNightSchema,
  workout: workoutSchema,
  workoutSamples: workoutSamplesSchema,
  plannedWorkout: plannedWorkoutSchema,
  routine: routineSchema,
  customExercise: customExerciseSchema,
  importBatch: importBatchSchema,
});

export const ROW_SCHEMAS = entitiesSchema.shape;
export const entityNameSchema = entitiesSchema.keyof();

export type RowByEntity = z.infer<typeof entitiesSchema>;
export type EntityName = keyof RowByEntity;
export type Row = RowByEntity[EntityName];
