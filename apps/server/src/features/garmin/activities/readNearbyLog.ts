import { getRowKey } from '@workout-meal-log/domain/changes';
import { addDays } from '@workout-meal-log/domain/dates';
import {
  type ExternalWorkout,
  findStoredWorkout,
  getExternalWorkoutId,
  type NearbyLog,
} from '@workout-meal-log/domain/externalWorkouts';
import { and, between, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { readRowKeysWithHistory } from '../../../database/changeLog';
import type { QueryExecutor } from '../../../database/connection';
import { plannedWorkouts } from '../../../database/tables/plans';
import { workouts, workoutSamples } from '../../../database/tables/workouts';

export async function readNearbyLog(
  executor: QueryExecutor,
  userId: string,
  external: ExternalWorkout,
): Promise<NearbyLog> {
  const { date } = external;
  const ownId = getExternalWorkoutId(external);
  const isNearby = between(workouts.date, addDays(date, -1), addDays(date, 1));

  const nearbyWorkouts = await executor
    .select(omit(getTableColumns(workouts), ['userId']))
    .from(workouts)
    .where(and(eq(workouts.userId, userId), isNearby));
  const plans = await executor
    .select(omit(getTableColumns(plannedWorkouts), ['userId']))
    .from(plannedWorkouts)
    .where(and(eq(plannedWorkouts.userId, userId), eq(plannedWorkouts.date, date)))
    .orderBy(plannedWorkouts.title);
  const samplesId = findStoredWorkout(external, nearbyWorkouts)?.id ?? ownId;
  const samples = await executor
    .select(omit(getTableColumns(workoutSamples), ['userId']))
    .from(workoutSamples)
    .where(and(eq(workoutSamples.userId, userId), eq(workoutSamples.id, samplesId)));
  const rowKeysWithHistory = await readRowKeysWithHistory(executor, userId, [ownId]);

  return {
    workouts: nearbyWorkouts,
    plannedWorkouts: plans,
    samples,
    hasHistory: rowKeysWithHistory.has(getRowKey({ entity: 'workout', entityId: ownId })),
  };
}
