import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { PlayerStep } from '@workout-meal-log/domain/player';
import type { PersonalRecord } from '@workout-meal-log/domain/records';
import type { SetLog } from '@workout-meal-log/domain/workouts';

import { useLogQuery } from '../../../account/useLogQuery';
import { readExerciseBest, readExerciseRecords, RECORD_DEPENDENCIES } from '../../records';
import { listRecordSets } from '../listRecordSets';
import { readLastSets } from '../store/startWorkout';

export interface ExerciseHistory {
  previousSets: SetLog[];
  /** The stored record in the step's main metric. */
  record: PersonalRecord | undefined;
  /** The sets of the step that beat a stored record. */
  recordSetIndexes: number[];
  isRecordBeaten: boolean;
}

/** Compares a step with the finished workouts. */
export function useExerciseHistory(step: PlayerStep, exercise: Exercise): ExerciseHistory {
  const { previousSets, records, best } = useLogQuery({
    key: ['playerExerciseHistory', exercise.id],
    dependsOn: RECORD_DEPENDENCIES,
    read: (database) => ({
      previousSets: readLastSets(database, exercise.id),
      records: readExerciseRecords(database, exercise.id),
      best: readExerciseBest(database, exercise.id),
    }),
  });
  const mainMetric = step.kind === 'time' ? 'longest' : 'heaviest';
  const recordSets = listRecordSets(step, exercise, best);

  return {
    previousSets,
    record: records.find(({ metric }) => metric === mainMetric),
    recordSetIndexes: recordSets.map(({ setIndex }) => setIndex),
    isRecordBeaten: recordSets.some(({ metric }) => metric === mainMetric),
  };
}
