import { type Instant, MS_PER_DAY } from '@workout-meal-log/domain/dates';
import type { HealthWorkoutReference } from '@workout-meal-log/domain/health';
import { between, desc, eq, type SQL, sql } from 'drizzle-orm';

import { isInList } from '../../../database/isInList';
import { healthWorkouts } from '../../../database/tables/health';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';

const NEARBY_PERIOD_MS = 2 * MS_PER_DAY;

const needsRouteConsent = eq(healthWorkouts.needsRouteConsent, true);

/** Newest first. */
function readReferences(database: SqliteDatabase, condition: SQL): HealthWorkoutReference[] {
  return database
    .select({ externalId: healthWorkouts.externalId, startedAt: healthWorkouts.startedAt })
    .from(healthWorkouts)
    .where(condition)
    .orderBy(desc(healthWorkouts.startedAt))
    .all();
}

function markOutdated(database: SqliteDatabase, condition: SQL): void {
  database.update(healthWorkouts).set({ isOutdated: true }).where(condition).run();
}

export function readOutdatedWorkouts(database: SqliteDatabase): HealthWorkoutReference[] {
  return readReferences(database, eq(healthWorkouts.isOutdated, true));
}

export function readWorkoutsWithHiddenRoute(database: SqliteDatabase): HealthWorkoutReference[] {
  return readReferences(database, needsRouteConsent);
}

export function queueWorkouts(
  database: SqliteDatabase,
  references: HealthWorkoutReference[],
): void {
  database
    .insert(healthWorkouts)
    .values(
      references.map(({ externalId, startedAt }) => ({ externalId, startedAt, isOutdated: true })),
    )
    .onConflictDoUpdate({
      target: healthWorkouts.externalId,
      set: { isOutdated: true, startedAt: sql`excluded.started_at` },
    })
    .run();
}

export function queueWorkoutsNear(database: SqliteDatabase, instant: Instant): void {
  const start = new Date(Date.parse(instant) - NEARBY_PERIOD_MS).toISOString();
  const end = new Date(Date.parse(instant) + NEARBY_PERIOD_MS).toISOString();
  markOutdated(database, between(healthWorkouts.startedAt, start, end));
}

export function queueWorkoutsWithHiddenRoute(database: SqliteDatabase): void {
  markOutdated(database, needsRouteConsent);
}

export function selectWorkoutIdsWithCopy(database: SqliteDatabase, workoutIds: string[]): string[] {
  const { loggedWorkoutId } = healthWorkouts;
  const rows = database
    .select({ loggedWorkoutId })
    .from(healthWorkouts)
    .where(isInList(loggedWorkoutId, workoutIds))
    .all();
  return rows.flatMap((row) => row.loggedWorkoutId ?? []);
}

export function queueCopiesOfWorkouts(database: SqliteDatabase, workoutIds: string[]): void {
  markOutdated(database, isInList(healthWorkouts.loggedWorkoutId, workoutIds));
}

export function markWorkoutRead(
  database: SqliteDatabase,
  externalId: string,
  result: { needsRouteConsent: boolean; loggedWorkoutId: string | null },
): void {
  database
    .update(healthWorkouts)
    .set({ ...result, isOutdated: false })
    .where(eq(healthWorkouts.externalId, externalId))
    .run();
}

/** Also queues the workouts nearby: one may have been skipped as a copy of a deleted one. */
export function dequeueWorkouts(database: SqliteDatabase, externalIds: string[]): void {
  const isDeleted = isInList(healthWorkouts.externalId, externalIds);
  for (const { startedAt } of readReferences(database, isDeleted)) {
    queueWorkoutsNear(database, startedAt);
  }
  database.delete(healthWorkouts).where(isDeleted).run();
}
