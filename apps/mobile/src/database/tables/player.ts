import type { PlayerState } from '@workout-meal-log/domain/player';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The workout in progress. It holds at most one row, and is not synced. */
export const activeWorkout = sqliteTable('active_workout', {
  id: integer().primaryKey(),
  state: text({ mode: 'json' }).$type<PlayerState>().notNull(),
});

/** The route of the workout in progress. Rows are appended, so a fix never rewrites the route. */
export const activeRoutePoints = sqliteTable('active_route_points', {
  offsetSec: real().primaryKey(),
  latitude: real().notNull(),
  longitude: real().notNull(),
  distanceM: real().notNull(),
});
