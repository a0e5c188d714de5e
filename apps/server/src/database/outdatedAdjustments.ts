import {
  type Change,
  getRowKey,
  isAutomaticCreate,
  isChangeOf,
  type RowReference,
} from '@workout-meal-log/domain/changes';
import { PROFILE_ID } from '@workout-meal-log/domain/profile';
import type { DailyTarget } from '@workout-meal-log/domain/targets';
import { desc, eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { QueryExecutor } from './connection';
import type { RowsByKey } from './rows';
import { dailyTargets } from './tables/targets';

const PROFILE_REFERENCE: RowReference = { entity: 'profile', entityId: PROFILE_ID };
const RECENT_TARGET_COUNT = 100;

function getAdjustedTarget(change: Change): DailyTarget | null {
  return isChangeOf(change, 'dailyTarget') && isAutomaticCreate(change) ? change.after : null;
}

/** Returns the rows that `isOutdatedAdjustment` needs for `changes`. */
export async function readAdjustmentReferences(
  executor: QueryExecutor,
  userId: string,
  changes: Change[],
): Promise<RowReference[]> {
  if (!changes.some(getAdjustedTarget)) return [];
  const targets = await executor
    .select({ entityId: dailyTargets.id })
    .from(dailyTargets)
    .where(eq(dailyTargets.userId, userId))
    .orderBy(desc(dailyTargets.date))
    .limit(RECENT_TARGET_COUNT);
  return [
    PROFILE_REFERENCE,
    ...targets.map(({ entityId }) => ({ entity: 'dailyTarget' as const, entityId })),
  ];
}

/** An offline phone may compute a Monday adjustment from a mode or target that has been replaced. */
export function isOutdatedAdjustment(change: Change, rowsByKey: RowsByKey): boolean {
  const adjustedTarget = getAdjustedTarget(change);
  if (!adjustedTarget) return false;

  const profile = rowsByKey.get(getRowKey(PROFILE_REFERENCE));
  if (profile && 'targetMode' in profile && profile.targetMode === 'fixed') return true;

  const targets = [...rowsByKey.values()].filter((row) => row !== null && 'adjustment' in row);
  const earlierTargets = targets.filter(({ date }) => date < adjustedTarget.date);
  const previousTarget = sortBy(earlierTargets, ['date', 'setAt', 'id']).at(-1);
  return previousTarget?.kcal !== adjustedTarget.adjustment?.previousKcal;
}
