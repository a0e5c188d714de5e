import type { Change } from '@workout-meal-log/domain/changes';
import { createExerciseCatalog, type ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import {
  listExerciseCandidates,
  listWorkoutCandidates,
  type RecordCandidate,
} from '@workout-meal-log/domain/records';
import {
  groupSetsByExercise,
  type RoutePoint,
  type Workout,
  type WorkoutSamples,
} from '@workout-meal-log/domain/workouts';
import { and, eq, inArray, or } from 'drizzle-orm';
import { chunk, keyBy, pick, uniq } from 'es-toolkit';

import type { QueryExecutor } from '../../../database/connection';
import { recordCandidates } from '../../../database/tables/records';
import { workouts, workoutSamples } from '../../../database/tables/workouts';
import { type LogOwner, readCustomExercises } from '../../logTools';
import { matchExercise } from '../queries/conditions';

const PAGE_WORKOUT_COUNT = 500;

type CandidateRow = Omit<typeof recordCandidates.$inferInsert, 'userId'>;

function listCandidates(
  workout: Workout,
  route: RoutePoint[],
  { getExercise }: ExerciseCatalog,
): RecordCandidate[] {
  const exerciseCandidates = groupSetsByExercise(workout.sets).flatMap(({ exerciseId, sets }) => {
    const exercise = getExercise(exerciseId);
    // Its weight may be assistance, so it sets no record until its row arrives.
    return exercise.origin === 'unknown' ? [] : listExerciseCandidates(sets, exercise);
  });
  return [...listWorkoutCandidates(workout, route), ...exerciseCandidates];
}

function createRows(
  workout: Workout,
  samples: WorkoutSamples | undefined,
  catalog: ExerciseCatalog,
): CandidateRow[] {
  const row = {
    ...pick(workout, ['date', 'source', 'sourceName']),
    workoutId: workout.id,
    achievedAt: workout.startedAt,
    usesRoute: false,
    candidates: listCandidates(workout, [], catalog),
  };
  if (!samples || samples.route.length === 0) return [row];

  const routeRow = {
    ...row,
    // A time from a Garmin route is Garmin data, whatever logged the workout.
    ...(samples.source === 'garmin' && pick(samples, ['source', 'sourceName'])),
    usesRoute: true,
    candidates: listCandidates(workout, samples.route, catalog),
  };
  return [row, routeRow];
}

async function replaceCandidates(owner: LogOwner, workoutIds: string[]): Promise<void> {
  const { database, userId } = owner;
  await database
    .delete(recordCandidates)
    .where(
      and(eq(recordCandidates.userId, userId), inArray(recordCandidates.workoutId, workoutIds)),
    );

  const storedWorkouts = await database
    .select()
    .from(workouts)
    .where(and(eq(workouts.userId, userId), inArray(workouts.id, workoutIds)));
  if (storedWorkouts.length === 0) return;

  const storedSamples = await database
    .select()
    .from(workoutSamples)
    .where(and(eq(workoutSamples.userId, userId), inArray(workoutSamples.id, workoutIds)));
  const samplesById = keyBy(storedSamples, ({ id }) => id);
  const catalog = createExerciseCatalog(await readCustomExercises(owner));
  const rows = storedWorkouts.flatMap((workout) =>
    createRows(workout, samplesById[workout.id], catalog),
  );
  await database.insert(recordCandidates).values(rows.map((row) => ({ ...row, userId })));
}

/** An exercise's load type and measure decide which of its sets compete. */
async function readWorkoutIdsOfExercises(
  { database, userId }: LogOwner,
  changes: Change[],
): Promise<string[]> {
  const exerciseConditions = changes
    .filter(({ entity }) => entity === 'customExercise')
    .map(({ entityId }) => matchExercise(workouts.sets, entityId));
  if (exerciseConditions.length === 0) return [];

  const rows = await database
    .select({ id: workouts.id })
    .from(workouts)
    .where(and(eq(workouts.userId, userId), or(...exerciseConditions)));
  return rows.map(({ id }) => id);
}

/** The commit handler that keeps `recordCandidates` in step with the log. */
export async function updateRecordCandidates(
  database: QueryExecutor,
  userId: string,
  changes: Change[],
): Promise<void> {
  const owner = { database, userId };
  const changedIds = changes
    .filter(({ entity }) => entity === 'workout' || entity === 'workoutSamples')
    .map(({ entityId }) => entityId);
  const workoutIds = uniq([...changedIds, ...(await readWorkoutIdsOfExercises(owner, changes))]);
  for (const page of chunk(workoutIds, PAGE_WORKOUT_COUNT)) await replaceCandidates(owner, page);
}
