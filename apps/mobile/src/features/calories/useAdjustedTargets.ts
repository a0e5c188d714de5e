import { useLogQuery } from '../../account/useLogQuery';
import { type AdjustedTarget, readAdjustedTargets } from './targetQueries';

/** Returns the last `limit` weekly adjustments, newest first. */
export function useAdjustedTargets(limit: number): AdjustedTarget[] {
  return useLogQuery({
    key: ['adjustedTargets', limit],
    dependsOn: ['dailyTarget'],
    read: (database) => readAdjustedTargets(database, limit),
  });
}
