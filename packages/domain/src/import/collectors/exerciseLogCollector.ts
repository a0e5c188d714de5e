import type { RowReader } from '../cells/RowReader';
import type { ImportTask } from '../task';
import type { CollectedEntries, Collector, CollectorContext, RowOutcome } from './collector';
import { createSetCollector } from './setCollector';
import { createWorkoutCollector } from './workoutCollector';

const SET_FIELDS = ['reps', 'setDuration', 'setCount', 'setOrder'] as const;

/** In a file that names its workouts, the duration belongs to the workout and not to the row. */
function isCardioRow(row: RowReader): boolean {
  if (SET_FIELDS.some((field) => row.getCell(field) !== '')) return false;
  const hasOwnDuration = !row.hasColumn('title') && row.getCell('duration') !== '';
  return hasOwnDuration || row.getCell('energy') !== '';
}

/** Collects a file of sets. A row with energy or a duration in place of reps is a whole workout. */
export function createExerciseLogCollector(context: CollectorContext): Collector {
  const setCollector = createSetCollector(context);
  const cardioCollector = createWorkoutCollector(context, 'exercise');

  function addRow(row: RowReader): RowOutcome {
    return isCardioRow(row) ? cardioCollector.addRow(row) : setCollector.addRow(row);
  }

  function* finishEntries(): ImportTask<CollectedEntries> {
    const setEntries = yield* setCollector.finishEntries();
    const cardioEntries = yield* cardioCollector.finishEntries();
    return { ...setEntries, drafts: [...setEntries.drafts, ...cardioEntries.drafts] };
  }

  return { addRow, finishEntries };
}
