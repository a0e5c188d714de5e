import type { Workout } from '@workout-meal-log/domain/workouts';
import { and, desc, eq, gt, lte } from 'drizzle-orm';

import { workouts } from '../../../database/tables/workouts';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';

const MAX_SESSION_COUNT_PER_SIDE = 30;

/** Returns the sessions of the same type around `workout`, including it, newest first. */
export function readNearbySessions(database: SqliteDatabase, workout: Workout): Workout[] {
  const hasSameType = eq(workouts.type, workout.type);
  const laterSessions = database
    .select()
    .from(workouts)
    .where(and(hasSameType, gt(workouts.date, workout.date)))
    .orderBy(workouts.date, workouts.startedAt)
    .limit(MAX_SESSION_COUNT_PER_SIDE)
    .all();
  const earlierSessions = database
    .select()
    .from(workouts)
    .where(and(hasSameType, lte(workouts.date, workout.date)))
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(MAX_SESSION_COUNT_PER_SIDE)
    .all();
  return [...laterSessions.reverse(), ...earlierSessions];
}

/** Prefers the same title, then the nearest earlier session. `sessions` are newest first. */
export function findSessionToCompare(workout: Workout, sessions: Workout[]): Workout | undefined {
  const otherSessions = sessions.filter(({ id }) => id !== workout.id);
  const sameTitleSessions = otherSessions.filter(({ title }) => title === workout.title);
  const candidates = sameTitleSessions.length > 0 ? sameTitleSessions : otherSessions;
  return candidates.find(({ startedAt }) => startedAt < workout.startedAt) ?? candidates.at(-1);
}
