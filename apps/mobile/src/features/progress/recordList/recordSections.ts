import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { type PersonalRecord, RECORD_METRICS } from '@workout-meal-log/domain/records';
import { WORKOUT_TYPES, type WorkoutType } from '@workout-meal-log/domain/workouts';
import { sortBy } from 'es-toolkit';

export interface RecordListItem {
  record: PersonalRecord;
  type: WorkoutType;
  isFirst: boolean;
  isLast: boolean;
}

/** Groups `records` by workout type. A group lists each metric by distance or exercise name. */
export function listRecordItems(
  records: PersonalRecord[],
  { getExercise }: ExerciseCatalog,
): RecordListItem[] {
  const sortedRecords = sortBy(records, [
    ({ metric }) => RECORD_METRICS.indexOf(metric),
    ({ segmentM }) => segmentM ?? 0,
    ({ exerciseId }) => (exerciseId === null ? '' : getExercise(exerciseId).name.toLowerCase()),
  ]);

  function getType({ exerciseId, workoutType }: PersonalRecord): WorkoutType | null {
    return exerciseId === null ? workoutType : getExercise(exerciseId).category;
  }

  return WORKOUT_TYPES.flatMap((type) => {
    const group = sortedRecords.filter((record) => getType(record) === type);
    return group.map((record, index) => ({
      record,
      type,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    }));
  });
}
