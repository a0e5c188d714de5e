import { UNITS } from '../../units';
import { DISTANCE_RANGE_M, type Workout } from '../../workouts';
import { findWorkoutType, isRestDayLabel } from '../cells/keywords';
import type { RowReader } from '../cells/RowReader';
import type { ImportField } from '../mapping/fields';
import {
  type Collector,
  type CollectorContext,
  DELETED,
  draftEntries,
  IMPORTED,
  MISSING_DATE,
  type RowOutcome,
} from './collector';
import { QUANTITY_RULES } from './quantityRules';
import { createWorkoutReader } from './workoutFields';

const MIN_METRE_DISTANCE = 50;
const MAX_PLAUSIBLE_SPEED_M_PER_SEC = 35;

const DAILY_ACTIVITY: RowOutcome = { status: 'ignored', reason: 'Daily calorie adjustments' };
const REST_DAY: RowOutcome = { status: 'ignored', reason: 'Days with no workout' };

/**
 * Returns the distance if the row states it in metres. Of two distance columns, the one in metres
 * has the larger number. A single number is in metres when kilometres would be impossibly fast,
 * which identifies swims, rows and track runs in every language.
 */
function findMetreDistance(row: RowReader, durationSec: number): number | null {
  const distance = row.peekNumber('distance') ?? 0;
  const repeatedDistance = row.peekNumber('repeatedDistance') ?? 0;
  if (distance > 0 && repeatedDistance > 0) return Math.max(distance, repeatedDistance);

  const speedMPerSec = (distance * UNITS.kilometre.storedValuePerUnit) / durationSec;
  const isInMetres = distance >= MIN_METRE_DISTANCE && speedMPerSec > MAX_PLAUSIBLE_SPEED_M_PER_SEC;
  return isInMetres ? distance : null;
}

function readDistanceM(
  row: RowReader,
  durationSec: number,
  { preset }: CollectorContext,
): number | null {
  const distanceM = preset?.hasMixedDistanceUnits ? findMetreDistance(row, durationSec) : null;
  if (distanceM !== null && distanceM <= DISTANCE_RANGE_M.max) return distanceM;
  return (
    row.readQuantity('distance', QUANTITY_RULES.distance) ??
    row.readQuantity('repeatedDistance', QUANTITY_RULES.distance)
  );
}

function readBurnedKcal(row: RowReader): number | null {
  const kcal = row.readQuantity('energy', QUANTITY_RULES.signedEnergy);
  return kcal === null ? null : Math.abs(kcal);
}

/** Collects rows that are each one workout. `typeField` names the activity. */
export function createWorkoutCollector(
  context: CollectorContext,
  typeField: ImportField = 'activityType',
): Collector {
  const readWorkout = createWorkoutReader(context, typeField);
  const workouts: Workout[] = [];

  function addRow(row: RowReader): RowOutcome {
    if (row.readBoolean('isDeleted')) return DELETED;
    const typeLabel = row.readLabel(typeField) || row.readLabel('title');
    if (context.preset?.dailyActivityPattern?.test(typeLabel)) return DAILY_ACTIVITY;
    const workout = readWorkout(row);
    if (!workout) return MISSING_DATE;
    const distanceM = readDistanceM(row, workout.durationSec, context);
    const kcal = readBurnedKcal(row);
    const hasMeasurement = workout.durationSec > 0 || distanceM !== null || kcal !== null;
    if (!hasMeasurement && (typeLabel === '' || isRestDayLabel(typeLabel))) return REST_DAY;
    workouts.push({ ...workout, type: findWorkoutType(typeLabel) ?? 'other', distanceM, kcal });
    return IMPORTED;
  }

  return { addRow, finishEntries: () => draftEntries('workout', workouts) };
}
