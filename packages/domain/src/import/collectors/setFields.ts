import type { SetKind, SetLog } from '../../workouts';
import { findSetKind } from '../cells/keywords';
import type { RowReader } from '../cells/RowReader';
import { isAssistedExerciseName } from '../exercises/createCustomExercise';
import { QUANTITY_RULES } from './quantityRules';

/** A spreadsheet may have the time of a hold in its column of reps. */
type DurationField = 'setDuration' | 'reps';

/** A set number can be a letter in any language. A longer word names another kind of row. */
const MAX_SET_LETTER_COUNT = 2;

/** Strong writes `Rest Timer` or `Note`, translated, in place of the set number. */
export function isRestOrNoteRow(row: RowReader): boolean {
  const label = row.readLabel('setOrder');
  const isOtherWord = label.length > MAX_SET_LETTER_COUNT && findSetKind(label) === undefined;
  return isOtherWord && !row.peekNumber('reps');
}

function readSetKind(row: RowReader): SetKind {
  if (row.readBoolean('isWarmUp')) return 'warmUp';
  return findSetKind(row.readLabel('setKind') || row.readLabel('setOrder')) ?? 'normal';
}

function readWeightKg(row: RowReader): number | null {
  const field = row.selectField('weight', 'repeatedWeight');
  const weightKg = row.readQuantity(field, QUANTITY_RULES.signedLoad);
  if (weightKg === null || weightKg > 0) return weightKg;
  return isAssistedExerciseName(row.readLabel('exercise'))
    ? -weightKg
    : row.rejectCell(field, 'is below zero');
}

function roundToCount(value: number | null): number | null {
  return Math.round(value ?? 0) || null;
}

function readSet(row: RowReader, durationField: DurationField): SetLog | null {
  const reps =
    durationField === 'reps' ? null : roundToCount(row.readQuantity('reps', QUANTITY_RULES.reps));
  const durationSec = roundToCount(row.readQuantity(durationField, QUANTITY_RULES.duration));
  const distanceField = row.selectField('distance', 'repeatedDistance');
  const distanceM = row.readQuantity(distanceField, QUANTITY_RULES.distance);
  if (reps === null && durationSec === null && distanceM === null) return null;
  return {
    kind: readSetKind(row),
    reps,
    weightKg: readWeightKg(row),
    durationSec,
    distanceM,
    exerciseId: '',
    rpe: row.readQuantity('rpe', QUANTITY_RULES.rpe),
    notes: '',
    done: true,
  };
}

/** Returns no set for a row with no reps, time or distance. `exerciseId` is assigned later. */
export function readSets(row: RowReader, durationField: DurationField = 'setDuration'): SetLog[] {
  const set = readSet(row, durationField);
  if (!set) return [];
  const setCount = roundToCount(row.readQuantity('setCount', QUANTITY_RULES.setCount));
  return setCount === null ? [set] : Array.from({ length: setCount }, () => ({ ...set }));
}
