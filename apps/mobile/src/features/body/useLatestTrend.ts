import type { TrendPoint } from '@workout-meal-log/domain/body';

import { useLogQuery } from '../../account/useLogQuery';
import { useFormatter } from '../../formatting/FormatterContext';
import { readLatestTrend } from './bodyQueries';

/** Returns the most recent trend points up to today, oldest first. */
export function useLatestTrend(): TrendPoint[] {
  const { today } = useFormatter();
  return useLogQuery({
    key: ['latestTrend', today],
    dependsOn: ['bodyMetric'],
    read: (database) => readLatestTrend(database, today),
  });
}
