// JSON columns that store each set as an array. As objects, the field names of its sets would be
// most of a workout's bytes, and most of the time that an import takes to write it.
import type { Row } from '@workout-meal-log/domain/changes';
import type { SetKind, SetLog, Workout } from '@workout-meal-log/domain/workouts';
import { customType } from 'drizzle-orm/sqlite-core';
import { invariant } from 'es-toolkit';

/** This order is a storage format: add a field only at the end. */
type StoredSet = [
  /** `null` stands for the exercise of the preceding set. */
  exerciseId: string | null,
  /** `null` stands for `normal`. */
  kind: SetKind | null,
  reps: number | null,
  weightKg: number | null,
  durationSec?: number | null,
  distanceM?: number | null,
  rpe?: number | null,
  notes?: string,
  done?: boolean,
];

type StoredRow = Exclude<Row, Workout> | (Omit<Workout, 'sets'> & { sets: StoredSet[] });

function encodeSet(set: SetLog, previousExerciseId: string | undefined): StoredSet {
  const { reps, weightKg, durationSec, distanceM, rpe, notes, done } = set;
  const exerciseId = set.exerciseId === previousExerciseId ? null : set.exerciseId;
  const kind = set.kind === 'normal' ? null : set.kind;
  const isPlainSet = (durationSec ?? distanceM ?? rpe) === null && notes === '' && done;
  if (isPlainSet) return [exerciseId, kind, reps, weightKg];
  return [exerciseId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done];
}

function decodeSet(storedSet: StoredSet, previousExerciseId: string | undefined): SetLog {
  const [storedId, kind, reps, weightKg, durationSec, distanceM, rpe, notes, done] = storedSet;
  const exerciseId = storedId ?? previousExerciseId;
  invariant(exerciseId !== undefined, 'The first stored set has no exerciseId');
  return {
    kind: kind ?? 'normal',
    reps,
    weightKg,
    durationSec: durationSec ?? null,
    distanceM: distanceM ?? null,
    exerciseId,
    rpe: rpe ?? null,
    notes: notes ?? '',
    done: done ?? true,
  };
}

function encodeSets(sets: SetLog[]): StoredSet[] {
  return sets.map((set, index) => encodeSet(set, sets[index - 1]?.exerciseId));
}

function decodeSets(storedSets: StoredSet[]): SetLog[] {
  const sets: SetLog[] = [];
  for (const storedSet of storedSets) sets.push(decodeSet(storedSet, sets.at(-1)?.exerciseId));
  return sets;
}

function encodeRow(row: Row | null): StoredRow | null {
  return row && 'sets' in row ? { ...row, sets: encodeSets(row.sets) } : row;
}

function decodeRow(row: StoredRow | null): Row | null {
  return row && 'sets' in row ? { ...row, sets: decodeSets(row.sets) } : row;
}

// The casts below hold because only `toDriver` writes these columns.

export const setListColumn = customType<{ data: SetLog[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (sets) => JSON.stringify(encodeSets(sets)),
  fromDriver: (json) => decodeSets(JSON.parse(json) as StoredSet[]),
});

export const rowColumn = customType<{ data: Row | null; driverData: string }>({
  dataType: () => 'text',
  toDriver: (row) => JSON.stringify(encodeRow(row)),
  fromDriver: (json) => decodeRow(JSON.parse(json) as StoredRow | null),
});
