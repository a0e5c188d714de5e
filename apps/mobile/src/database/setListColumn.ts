import type { SetKind, SetLog } from '@workout-meal-log/domain/workouts';
import { customType } from 'drizzle-orm/sqlite-core';

/** This order is a storage format: add a field only at the end. */
type StoredSet = [
  exerciseId: string,
  kind: SetKind,
  reps: number | null,
  weightKg: number | null,
  durationSec: number | null,
  distanceM: number | null,
  rpe: number | null,
  notes: string,
  done: boolean,
];

function encodeSet(set: SetLog): StoredSet {
  const { exerciseId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done } = set;
  return [exerciseId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done];
}

function decodeSet(storedSet: StoredSet): SetLog {
  const [exerciseId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done] = storedSet;
  return { kind, reps, weightKg, durationSec, distanceM, exerciseId, rpe, notes, done };
}

/** Stores each set as a JSON array. As objects, the field names would be most of a workout's bytes. */
export const setListColumn = customType<{ data: SetLog[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (sets) => JSON.stringify(sets.map(encodeSet)),
  // Only `toDriver` writes this column.
  fromDriver: (json) => (JSON.parse(json) as StoredSet[]).map(decodeSet),
});
