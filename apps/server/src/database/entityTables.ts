import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';

import { bodyMetrics } from './tables/body';
import { customExercises } from './tables/exercises';
import { foodEntries, savedFoods } from './tables/food';
import { importBatches } from './tables/importBatches';
import { plannedWorkouts, routines } from './tables/plans';
import { profiles } from './tables/profiles';
import { sleepNights } from './tables/sleep';
import { dailyTargets } from './tables/targets';
import { workouts, workoutSamples } from './tables/workouts';

/** The `satisfies` clause fails to compile when a table lacks a field of its entity. */
export const ENTITY_TABLES = {
  profile: profiles,
  dailyTarget: dailyTargets,
  bodyMetric: bodyMetrics,
  foodEntry: foodEntries,
  savedFood: savedFoods,
  sleepNight: sleepNights,
  workout: workouts,
  workoutSamples,
  routine: routines,
  plannedWorkout: plannedWorkouts,
  customExercise: customExercises,
  importBatch: importBatches,
} satisfies { [Entity in EntityName]: { $inferSelect: RowByEntity[Entity] } };
