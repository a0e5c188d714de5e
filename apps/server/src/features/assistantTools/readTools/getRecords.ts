import { MILE_M } from '@workout-meal-log/domain/records';
import { computePace } from '@workout-meal-log/domain/routes';
import { UNITS, type UnitSystem } from '@workout-meal-log/domain/units';
import { z } from 'zod';

import type { SourcedRecord } from '../../../database/tables/records';
import { describeAttribution, type UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { resolveTrainingFilter, trainingFilterShape } from '../inputs/exerciseInput';
import { getPageByIndex, indexCursorSchema } from '../pages';
import { readRecords } from '../records/readRecords';
import { createPaceView, formatDistance, formatQuantity, formatWeight } from '../views/quantities';

function createValueView(
  { metric, value, segmentM, workoutType }: SourcedRecord,
  units: UnitSystem,
): object {
  switch (metric) {
    case 'heaviest':
      return { weight: formatWeight(value, units) };
    case 'farthest':
      return { distance: formatDistance(value, units) };
    case 'longest':
      return { durationSec: Math.round(value) };
    case 'fastest':
      return {
        distance: formatQuantity(segmentM, segmentM === MILE_M ? UNITS.mile : UNITS.kilometre),
        durationSec: Math.round(value),
        ...createPaceView(workoutType, computePace(value, segmentM), units),
      };
  }
}

function createRecordView(record: SourcedRecord, { getExercise, units }: UserLog): object {
  return {
    record: record.metric,
    exercise: record.exerciseId && getExercise(record.exerciseId).name,
    type: record.workoutType,
    ...createValueView(record, units),
    date: record.date,
    workoutId: record.workoutId,
    attribution: describeAttribution([record]),
  };
}

function getRecordType({ exerciseId, workoutType }: SourcedRecord, log: UserLog): string | null {
  return exerciseId === null ? workoutType : log.getExercise(exerciseId).category;
}

export const getRecordsTool = defineReadTool({
  name: 'get_records',
  title: 'Get personal records',
  description:
    'Returns the all-time personal records, newest first: the heaviest set and the longest hold of each exercise, the farthest and longest workout of each type, and the fastest times over standard run and ride distances (1 km to marathon). get_workout has the reps of a record set.',
  inputSchema: z.strictObject({ ...trainingFilterShape, cursor: indexCursorSchema }),
  async read({ cursor, ...filter }, log) {
    const { exercise, type } = resolveTrainingFilter(filter, log);
    const records = (await readRecords(log))
      .filter((record) => !exercise || record.exerciseId === exercise.id)
      .filter((record) => !type || getRecordType(record, log) === type);
    const { views, nextCursor } = getPageByIndex(records, cursor, (record) =>
      createRecordView(record, log),
    );
    return { records: views, nextCursor };
  },
});
