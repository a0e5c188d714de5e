import type { PlayerState } from '@workout-meal-log/domain/player';
import type { RoutePoint } from '@workout-meal-log/domain/workouts';
import { sql } from 'drizzle-orm';

import { cachePerDatabase } from '../../../database/cachePerDatabase';
import { prepareInsert } from '../../../database/rows';
import { activeRoutePoints, activeWorkout } from '../../../database/tables/player';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';

const ROW_ID = 1;

const getStatements = cachePerDatabase((database) => ({
  upsertState: database
    .insert(activeWorkout)
    .values({ id: ROW_ID, state: sql.placeholder('state') })
    .onConflictDoUpdate({ target: activeWorkout.id, set: { state: sql`excluded.state` } })
    .prepare(),
  insertPoint: prepareInsert(database, activeRoutePoints),
}));

export function readActiveWorkout(database: SqliteDatabase): PlayerState | null {
  return database.select().from(activeWorkout).get()?.state ?? null;
}

export function readActiveRoute(database: SqliteDatabase): RoutePoint[] {
  return database.select().from(activeRoutePoints).orderBy(activeRoutePoints.offsetSec).all();
}

export function saveActiveWorkout(
  database: SqliteDatabase,
  state: PlayerState,
  newPoints: RoutePoint[],
): void {
  const { upsertState, insertPoint } = getStatements(database);
  database.transaction(() => {
    upsertState.run({ state });
    for (const point of newPoints) insertPoint(point);
  });
}

export function deleteActiveWorkout(database: SqliteDatabase): void {
  database.delete(activeWorkout).run();
  database.delete(activeRoutePoints).run();
}
