import type { BodyMetric } from '@workout-meal-log/domain/body';
import { type Instant, MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import { createSyncIdentifier, type WriteBackEntry } from '@workout-meal-log/domain/health';
import type { FoodEntry, Meal } from '@workout-meal-log/domain/nutrition';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import {
  deleteRecordsByUuids,
  type HealthConnectRecord,
  insertRecords,
  MealType,
} from 'react-native-health-connect';

import { EXERCISE_TYPES } from './exerciseTypes';
import { getGrantedTypes, WRITE_TYPES } from './permissions';

// Health Connect refuses an interval that ends when it starts.
const MIN_DURATION_SEC = 1;

const MEAL_TYPES: Record<Meal, number> = {
  breakfast: MealType.BREAKFAST,
  lunch: MealType.LUNCH,
  dinner: MealType.DINNER,
  snack: MealType.SNACK,
};

function createInterval(
  startTime: Instant,
  durationSec = 0,
): { startTime: Instant; endTime: Instant } {
  const durationMs = Math.max(durationSec, MIN_DURATION_SEC) * MS_PER_SECOND;
  return { startTime, endTime: new Date(Date.parse(startTime) + durationMs).toISOString() };
}

function listWorkoutRecords(workout: Workout): HealthConnectRecord[] {
  const { type, title, distanceM, kcal } = workout;
  const interval = createInterval(workout.startedAt, workout.durationSec);
  return compact<HealthConnectRecord | false>([
    { recordType: 'ExerciseSession', ...interval, exerciseType: EXERCISE_TYPES[type], title },
    distanceM !== null && {
      recordType: 'Distance',
      ...interval,
      distance: { value: distanceM, unit: 'meters' },
    },
    kcal !== null && {
      recordType: 'ActiveCaloriesBurned',
      ...interval,
      energy: { value: kcal, unit: 'kilocalories' },
    },
  ]);
}

function createNutritionRecord(entry: FoodEntry): HealthConnectRecord {
  return {
    recordType: 'Nutrition',
    ...createInterval(entry.eatenAt),
    name: entry.description,
    mealType: MEAL_TYPES[entry.meal],
    energy: { value: entry.kcal, unit: 'kilocalories' },
    protein: { value: entry.proteinG, unit: 'grams' },
    totalCarbohydrate: { value: entry.carbsG, unit: 'grams' },
    totalFat: { value: entry.fatG, unit: 'grams' },
  };
}

/** Health Connect has no record for the waist. */
function listBodyRecords({ measuredAt, weightKg, bodyFatPct }: BodyMetric): HealthConnectRecord[] {
  return compact<HealthConnectRecord | false>([
    weightKg !== null && {
      recordType: 'Weight',
      time: measuredAt,
      weight: { value: weightKg, unit: 'kilograms' },
    },
    bodyFatPct !== null && { recordType: 'BodyFat', time: measuredAt, percentage: bodyFatPct },
  ]);
}

function listRecords({ entity, row }: WriteBackEntry): HealthConnectRecord[] {
  switch (entity) {
    case 'workout':
      return listWorkoutRecords(row);
    case 'foodEntry':
      return [createNutritionRecord(row)];
    case 'bodyMetric':
      return listBodyRecords(row);
  }
}

export async function writeEntry(entry: WriteBackEntry, version: number): Promise<string[]> {
  const grantedTypes = await getGrantedTypes('write');
  const records = listRecords(entry).filter(({ recordType }) => grantedTypes.includes(recordType));
  const metadata = {
    clientRecordId: createSyncIdentifier(entry.row.id),
    clientRecordVersion: version,
  };
  // One call cannot mix record types.
  for (const record of records) await insertRecords([{ ...record, metadata }]);
  return records.map(({ recordType }) => recordType);
}

export async function deleteEntry(rowId: string, recordTypes: string[]): Promise<void> {
  const grantedTypes = await getGrantedTypes('write');
  const types = WRITE_TYPES.filter(
    (type) => recordTypes.includes(type) && grantedTypes.includes(type),
  );
  for (const type of types) await deleteRecordsByUuids(type, [], [createSyncIdentifier(rowId)]);
}
