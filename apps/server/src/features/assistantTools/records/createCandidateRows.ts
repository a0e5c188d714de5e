import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import {
  getCategoryKey,
  listExerciseCandidates,
  listWorkoutCandidates,
  TIE_TOLERANCES,
  toSortValue,
} from '@workout-meal-log/domain/records';
import {
  groupSetsByExercise,
  type RoutePoint,
  type Workout,
  type WorkoutSamples,
} from '@workout-meal-log/domain/workouts';
import { pick } from 'es-toolkit';

import type { recordCandidates, SourcedRecord } from '../../../database/tables/records';

type CandidateRow = Omit<typeof recordCandidates.$inferInsert, 'userId'>;

function listRecords(
  workout: Workout,
  route: RoutePoint[],
  { getExercise }: ExerciseCatalog,
): SourcedRecord[] {
  const exerciseCandidates = groupSetsByExercise(workout.sets).flatMap(({ exerciseId, sets }) => {
    const exercise = getExercise(exerciseId);
    // Its weight may be assistance, so it sets no record until its row arrives.
    return exercise.origin === 'unknown' ? [] : listExerciseCandidates(sets, exercise);
  });
  return [...listWorkoutCandidates(workout, route), ...exerciseCandidates].map((candidate) => ({
    ...candidate,
    ...pick(workout, ['date', 'source', 'sourceName']),
    workoutId: workout.id,
    achievedAt: workout.startedAt,
  }));
}

function createRows(
  records: SourcedRecord[],
  visibility: CandidateRow['visibility'],
): CandidateRow[] {
  return records.map((record) => {
    const sortValue = toSortValue(record.metric, record.value);
    return {
      ...pick(record, ['workoutId', 'achievedAt']),
      categoryKey: getCategoryKey(record),
      sortValue,
      maxTiedSortValue: sortValue + TIE_TOLERANCES[record.metric],
      visibility,
      record,
    };
  });
}

export function createCandidateRows(
  workout: Workout,
  samples: WorkoutSamples | undefined,
  catalog: ExerciseCatalog,
): CandidateRow[] {
  const records = listRecords(workout, samples?.route ?? [], catalog);
  if (workout.source === 'garmin') return createRows(records, 'withConsent');
  const hasGarminRoute = samples?.source === 'garmin' && samples.route.length > 0;
  if (!hasGarminRoute) return createRows(records, 'always');

  // A time from a Garmin route is Garmin data, whatever logged the workout.
  const garminSource = pick(samples, ['source', 'sourceName']);
  const garminRecords = records.map((record) => ({ ...record, ...garminSource }));
  return [
    ...createRows(garminRecords, 'withConsent'),
    ...createRows(listRecords(workout, [], catalog), 'withoutConsent'),
  ];
}
