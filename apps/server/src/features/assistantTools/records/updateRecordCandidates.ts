import type { Change } from '@workout-meal-log/domain/changes';
import { createExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { and, eq, inArray, or } from 'drizzle-orm';
import { chunk, keyBy, uniq } from 'es-toolkit';

import type { QueryExecutor } from '../../../database/connection';
import { cacheStatement, selectJsonRows } from '../../../database/statements';
import { recordCandidates } from '../../../database/tables/records';
import { workouts, workoutSamples } from '../../../database/tables/workouts';
import { type LogOwner, readCustomExercises } from '../../logTools';
import { matchExercise } from '../queries/conditions';
import { createCandidateRows } from './createCandidateRows';

const PAGE_WORKOUT_COUNT = 500;

const getCandidatesInsert = cacheStatement((executor) =>
  executor.insert(recordCandidates).select(selectJsonRows(recordCandidates)),
);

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
    createCandidateRows(workout, samplesById[workout.id], catalog),
  );
  const rowsJson = JSON.stringify(rows.map((row) => ({ ...row, userId })));
  await getCandidatesInsert(database).execute({ rowsJson });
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
