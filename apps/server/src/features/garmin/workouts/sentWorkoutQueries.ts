import { and, eq } from 'drizzle-orm';

import type { QueryExecutor } from '../../../database/connection';
import { garminWorkouts } from '../../../database/tables/garmin';

export type SentWorkout = typeof garminWorkouts.$inferSelect;

export function readSentWorkouts(executor: QueryExecutor, userId: string): Promise<SentWorkout[]> {
  return executor.select().from(garminWorkouts).where(eq(garminWorkouts.userId, userId));
}

export async function saveSentWorkout(
  executor: QueryExecutor,
  sent: SentWorkout,
): Promise<SentWorkout> {
  await executor
    .insert(garminWorkouts)
    .values(sent)
    .onConflictDoUpdate({ target: [garminWorkouts.userId, garminWorkouts.plannedId], set: sent });
  return sent;
}

export async function deleteSentWorkout(
  executor: QueryExecutor,
  { userId, plannedId }: SentWorkout,
): Promise<void> {
  await executor
    .delete(garminWorkouts)
    .where(and(eq(garminWorkouts.userId, userId), eq(garminWorkouts.plannedId, plannedId)));
}
