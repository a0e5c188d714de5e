import { MS_PER_SECOND } from '../../dates';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../fields';
import { DURATION_RANGE_SEC, type Workout } from '../../workouts';
import type { RowReader } from '../cells/RowReader';
import { type TimestampParts, toTimeMs } from '../cells/timestamps';
import type { ImportField } from '../mapping/fields';
import { type CollectorContext } from './collector';
import { createOccurrenceCounter, deriveImportedId } from './importedIds';
import { QUANTITY_RULES } from './quantityRules';
import { readTimestampParts } from './timestampFields';

const DEFAULT_START_TIME_MS = toTimeMs('12:00');
const DEFAULT_TITLE = 'Workout';

export function readNotes(
  row: RowReader,
  field: 'workoutNotes' | 'setNotes',
  { preset }: CollectorContext,
): string {
  const notes = row.readText(field, MAX_TEXT_LENGTH);
  return notes !== '' && preset?.hasEscapedLineBreaks ? notes.replaceAll('\\n', '\n') : notes;
}

function readElapsedSec(
  row: RowReader,
  start: TimestampParts,
  startMs: number,
  { resolveEpochMs }: CollectorContext,
): number | null {
  const end = row.readDateTime('endTime');
  if (!end || end.timeMs === null) return null;
  const endsAfterMidnight = end.timeMs < start.timeMs;
  const endMs = resolveEpochMs({
    epochDay: end.epochDay ?? start.epochDay + Number(endsAfterMidnight),
    timeMs: end.timeMs,
    offsetMin: end.offsetMin ?? start.offsetMin,
  });
  const elapsedSec = (endMs - startMs) / MS_PER_SECOND;
  if (elapsedSec < 0) return row.rejectCell('endTime', 'is before the start');
  if (elapsedSec > DURATION_RANGE_SEC.max) {
    return row.rejectCell('endTime', 'is too long after the start');
  }
  return elapsedSec;
}

/**
 * Returns a function that reads what a row per set and a row per workout have in common. Call it
 * once for each workout; it returns `null` for a row without a date. `typeField` names a workout
 * that has no title.
 */
export function createWorkoutReader(
  context: CollectorContext,
  typeField: ImportField = 'activityType',
): (row: RowReader) => Workout | null {
  const countOccurrence = createOccurrenceCounter();

  return (row) => {
    const startParts = readTimestampParts(row, DEFAULT_START_TIME_MS, context);
    if (!startParts) return null;
    const start = context.resolveTimestamp(startParts);
    const titleField = row.getCell('title') === '' ? typeField : 'title';
    const name = row.readLabel(titleField);
    const durationSec =
      row.readQuantity('movingDuration', QUANTITY_RULES.duration) ??
      row.readQuantity('duration', QUANTITY_RULES.duration) ??
      readElapsedSec(row, startParts, start.epochMs, context);
    return {
      id: deriveImportedId('workout', start, name, countOccurrence(start, name)),
      plannedId: null,
      type: 'other',
      title: row.readText(titleField, MAX_NAME_LENGTH) || DEFAULT_TITLE,
      notes: readNotes(row, 'workoutNotes', context),
      date: start.date,
      startedAt: start.instant,
      durationSec: Math.round(durationSec ?? 0),
      distanceM: null,
      kcal: null,
      sets: [],
      source: 'import',
      sourceName: context.preset?.name ?? null,
    };
  };
}
