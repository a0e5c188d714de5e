import { getRowKey } from '@workout-meal-log/domain/changes';
import {
  type ExternalWorkout,
  findStoredWorkout,
  getExternalWorkoutId,
  type NearbyLog,
} from '@workout-meal-log/domain/externalWorkouts';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { compact, omit } from 'es-toolkit';

import { readRowKeysWithHistory } from '../../../database/changeLog';
import type { QueryExecutor } from '../../../database/connection';
import { plannedWorkouts } from '../../../database/tables/plans';
import { readNearbyWorkouts, readSamples } from '../../../database/workoutQueries';

export async function readNearbyLog(
  executor: QueryExecutor,
  userId: string,
  external: ExternalWorkout,
): Promise<NearbyLog> {
  const { date } = external;
  const ownId = getExternalWorkoutId(external);

  const nearbyWorkouts = await readNearbyWorkouts(executor, userId, [date]);
  const plans = await executor
    .select(omit(getTableColumns(plannedWorkouts), ['userId']))
    .from(plannedWorkouts)
    .where(and(eq(plannedWorkouts.userId, userId), eq(plannedWorkouts.date, date)))
    .orderBy(plannedWorkouts.title);
  const samplesId = findStoredWorkout(external, nearbyWorkouts)?.id ?? ownId;
  const samples = await readSamples(executor, userId, samplesId);
  const rowKeysWithHistory = await readRowKeysWithHistory(executor, userId, [ownId]);

  return {
    workouts: nearbyWorkouts,
    plannedWorkouts: plans,
    samples: compact([samples]),
    hasHistory: rowKeysWithHistory.has(getRowKey({ entity: 'workout', entityId: ownId })),
  };
}
