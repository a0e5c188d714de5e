import { UNITS } from '../../units';
import { DISTANCE_RANGE_M, type Workout } from '../../workouts';
import { METRES_PER_YARD } from '../cells/dimensions';
import { findWorkoutType, isRestDayLabel, isSwimLabel } from '../cells/keywords';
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
 * Swims, rows and track runs are in metres or yards. They are known in every language by being
 * impossibly fast in kilometres. A ride without a duration and a faulty GPS track are too, but a
 * ride is never in metres, and only a swim has a fraction of one.
 */
function isShortUnitDistance(
  distance: number,
  { type, durationSec }: Workout,
  isSwim: boolean,
): boolean {
  if (distance < MIN_METRE_DISTANCE || type === 'ride') return false;
  if (!Number.isInteger(distance) && !isSwim) return false;
  const speedMPerSec = (distance * UNITS.kilometre.storedValuePerUnit) / durationSec;
  return speedMPerSec > MAX_PLAUSIBLE_SPEED_M_PER_SEC;
}

/** Returns `null` for a row in kilometres or miles. Of two distances, the larger is in metres. */
function findShortUnitDistanceM(
  row: RowReader,
  workout: Workout,
  { preset, answers }: CollectorContext,
): number | null {
  if (!preset?.hasMixedDistanceUnits) return null;
  const distance = row.peekNumber('distance') ?? 0;
  const repeatedDistance = row.peekNumber('repeatedDistance') ?? 0;
  if (distance > 0 && repeatedDistance > 0) return Math.max(distance, repeatedDistance);

  const isSwim = isSwimLabel(row.readLabel('activityType'));
  if (!isShortUnitDistance(distance, workout, isSwim)) return null;
  const isInYards = isSwim && preset.hasYardSwims && answers.distanceUnit === 'mi';
  return isInYards ? distance * METRES_PER_YARD : distance;
}

function readDistanceM(row: RowReader, workout: Workout, context: CollectorContext): number | null {
  const distanceM = findShortUnitDistanceM(row, workout, context);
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
    workout.type = findWorkoutType(typeLabel) ?? 'other';
    const distanceM = readDistanceM(row, workout, context);
    const kcal = readBurnedKcal(row);
    const hasMeasurement = workout.durationSec > 0 || distanceM !== null || kcal !== null;
    if (!hasMeasurement && (typeLabel === '' || isRestDayLabel(typeLabel))) return REST_DAY;
    workouts.push({ ...workout, distanceM, kcal });
    return IMPORTED;
  }

  return { addRow, finishEntries: () => draftEntries('workout', workouts) };
}
