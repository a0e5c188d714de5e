import {
  compareRecords,
  getCategoryKey,
  isBetterValue,
  type PersonalRecord,
  type RecordCandidate,
  toSortValue,
} from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { and, desc, eq } from 'drizzle-orm';
import { groupBy, minBy, pick } from 'es-toolkit';

import { recordCandidates } from '../../../database/tables/records';
import { matchAiReadable } from '../../garmin';
import type { LogOwner } from '../../logTools';

export type SourcedRecord = PersonalRecord & Pick<Workout, 'source' | 'sourceName'>;

interface Attempt {
  candidate: RecordCandidate;
  row: typeof recordCandidates.$inferSelect;
}

/** Returns the earliest of the best `attempts`, because a tie sets no record. */
function findRecord(attempts: Attempt[]): SourcedRecord | null {
  const best = minBy(attempts, ({ candidate }) => toSortValue(candidate.metric, candidate.value));
  if (!best) return null;

  const { metric, value: bestValue } = best.candidate;
  const ties = attempts.filter(
    ({ candidate }) => !isBetterValue(metric, bestValue, candidate.value),
  );
  const earliest = minBy(ties, ({ row }) => Date.parse(row.achievedAt)) ?? best;
  return {
    ...earliest.candidate,
    ...pick(earliest.row, ['workoutId', 'date', 'achievedAt', 'source', 'sourceName']),
  };
}

/** Returns the records among the data that a model may read, newest first. */
export async function readRecords({ database, userId }: LogOwner): Promise<SourcedRecord[]> {
  const rows = await database
    .selectDistinctOn([recordCandidates.workoutId])
    .from(recordCandidates)
    .where(and(eq(recordCandidates.userId, userId), matchAiReadable(recordCandidates)))
    .orderBy(desc(recordCandidates.workoutId), desc(recordCandidates.usesRoute));
  const attempts = rows.flatMap((row) => row.candidates.map((candidate) => ({ candidate, row })));
  const attemptsByCategory = groupBy(attempts, ({ candidate }) => getCategoryKey(candidate));
  const records = Object.values(attemptsByCategory).flatMap((group) => findRecord(group) ?? []);
  return records.sort(compareRecords);
}
