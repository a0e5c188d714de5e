import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  saveQuantitySample,
  saveWorkoutSample,
} from '@kingstinct/react-native-healthkit';
import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import {
  createSyncIdentifier,
  getEntryInstant,
  type WriteBackEntry,
} from '@workout-meal-log/domain/health';
import type { Workout } from '@workout-meal-log/domain/workouts';

import { ACTIVITY_TYPES } from './activityTypes';
import { ROW_ID_METADATA_KEY } from './changePages';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const PERCENT_PER_WHOLE = 100;

const FOOD_QUANTITIES = [
  { field: 'kcal', type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  { field: 'proteinG', type: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  { field: 'carbsG', type: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  { field: 'fatG', type: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
] as const;

const BODY_QUANTITIES = [
  { field: 'weightKg', type: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  { field: 'waistCm', type: 'HKQuantityTypeIdentifierWaistCircumference', unit: 'cm' },
  { field: 'bodyFatPct', type: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%' },
] as const;

const QUANTITIES = [...FOOD_QUANTITIES, ...BODY_QUANTITIES];

type Quantity = (typeof QUANTITIES)[number];
type WriteType = Quantity['type'] | typeof WORKOUT_TYPE;
type QuantityValues = Partial<Record<Quantity['field'], number | null>>;
type Metadata = Record<string, string | number> & { HKSyncIdentifier: string };

export const WRITE_TYPES_BY_ENTITY: Record<WriteBackEntry['entity'], WriteType[]> = {
  workout: [WORKOUT_TYPE],
  foodEntry: FOOD_QUANTITIES.map(({ type }) => type),
  bodyMetric: BODY_QUANTITIES.map(({ type }) => type),
};

export const WRITE_TYPES = Object.values(WRITE_TYPES_BY_ENTITY).flat();

export function canWrite(type: WriteType): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function writeWorkout(workout: Workout, metadata: Metadata): Promise<WriteType[]> {
  if (!canWrite(WORKOUT_TYPE)) return [];
  const start = new Date(workout.startedAt);
  const end = new Date(start.getTime() + workout.durationSec * MS_PER_SECOND);
  const totals = {
    distance: workout.distanceM ?? undefined,
    energyBurned: workout.kcal ?? undefined,
  };
  // No quantity samples: the library would give each of them the workout's sync identifier.
  const proxy = await saveWorkoutSample(
    ACTIVITY_TYPES[workout.type],
    [],
    start,
    end,
    totals,
    metadata,
  );
  proxy.dispose();
  return [WORKOUT_TYPE];
}

async function writeQuantities(
  values: QuantityValues,
  date: Date,
  metadata: Metadata,
): Promise<WriteType[]> {
  const writtenTypes: WriteType[] = [];
  for (const { field, type, unit } of QUANTITIES) {
    const value = values[field] ?? null;
    if (value === null || !canWrite(type)) continue;
    // HealthKit's `%` is a fraction of 1.
    const quantity = unit === '%' ? value / PERCENT_PER_WHOLE : value;
    // Samples with the same sync identifier replace each other, so each has its own.
    const HKSyncIdentifier = `${metadata.HKSyncIdentifier}/${field}`;
    await saveQuantitySample(type, unit, quantity, date, date, { ...metadata, HKSyncIdentifier });
    writtenTypes.push(type);
  }
  return writtenTypes;
}

export function writeEntry(entry: WriteBackEntry, version: number): Promise<string[]> {
  const metadata = {
    HKSyncIdentifier: createSyncIdentifier(entry.row.id),
    HKSyncVersion: version,
    [ROW_ID_METADATA_KEY]: entry.row.id,
  };
  if (entry.entity === 'workout') return writeWorkout(entry.row, metadata);
  return writeQuantities(entry.row, new Date(getEntryInstant(entry)), metadata);
}

export async function deleteEntry(rowId: string, recordTypes: string[]): Promise<void> {
  const types = WRITE_TYPES.filter((type) => recordTypes.includes(type) && canWrite(type));
  for (const type of types) {
    await deleteObjects(type, { metadata: { withMetadataKey: ROW_ID_METADATA_KEY, value: rowId } });
  }
}
