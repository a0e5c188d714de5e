import type { Exercise } from '@workout-meal-log/domain/exercises';
import { createSetLog, type PlayerStep } from '@workout-meal-log/domain/player';
import {
  type ExerciseBest,
  findRecordSets,
  type RecordMetric,
} from '@workout-meal-log/domain/records';

/** Returns the completed sets of `step` that beat `best`. */
export function listRecordSets(
  step: PlayerStep,
  exercise: Exercise,
  best: ExerciseBest,
): { metric: RecordMetric; setIndex: number }[] {
  const setLogs = step.sets.flatMap((set, setIndex) => createSetLog({ step, set, setIndex }) ?? []);
  return findRecordSets(setLogs, exercise, best).map(({ metric, set }) => ({
    metric,
    setIndex: setLogs.indexOf(set),
  }));
}
