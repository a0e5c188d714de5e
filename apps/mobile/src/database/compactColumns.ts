// JSON columns that store each set as an array. As objects, the field names of its sets would be
// most of a workout's bytes, and most of the time that an import takes to write it.
import type { Row } from '@workout-meal-log/domain/changes';
import type { SetKind, SetLog, Workout } from '@workout-meal-log/domain/workouts';
import { customType } from 'drizzle-orm/sqlite-core';

/** This order is a storage format: add a field only at the end. */
type StoredSet = [
  exerciseId: string,
  kind: SetKind,
  reps: number | null,
  weightKg: number | null,
  durationSec?: number | null,
  distanceM?: number | null,
  rpe?: number | null,
  notes?: string,
  done?: boolean,
];

type StoredRow = Exclude<Row, Workout> | (Omit<Workout, 'sets'> & { sets: StoredSet[] });

function encodeSet(set: SetLog): StoredSet {
  const { exerciseId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done } = set;
  const isPlainSet = (durationSec ?? distanceM ?? rpe) === null && notes === '' && done;
  if (isPlainSet) return [exerciseId, kind, reps, weightKg];
  return [exerciseId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done];
}

function decodeSet(storedSet: StoredSet): SetLog {
  const [
    exerciseId,
    kind,
    reps,
    weightKg,
    durationSec = null,
    distanceM = null,
    rpe = null,
    notes = '',
    done = true,
  ] = storedSet;
  return { kind, reps, weightKg, durationSec, distanceM, exerciseId, rpe, notes, done };
}

function encodeRow(row: Row | null): StoredRow | null {
  return row && 'sets' in row ? { ...row, sets: row.sets.map(encodeSet) } : row;
}

function decodeRow(row: StoredRow | null): Row | null {
  return row && 'sets' in row ? { ...row, sets: row.sets.map(decodeSet) } : row;
}

// The casts below hold because only `toDriver` writes these columns.

export const setListColumn = customType<{ data: SetLog[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (sets) => JSON.stringify(sets.map(encodeSet)),
  fromDriver: (json) => (JSON.parse(json) as StoredSet[]).map(decodeSet),
});

export const rowColumn = customType<{ data: Row | null; driverData: string }>({
  dataType: () => 'text',
  toDriver: (row) => JSON.stringify(encodeRow(row)),
  fromDriver: (json) => decodeRow(JSON.parse(json) as StoredRow | null),
});
