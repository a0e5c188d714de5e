import { useLogQuery } from '../../account/useLogQuery';
import { useFormatter } from '../../formatting/FormatterContext';
import { readLatestTrend } from '../body';

/** Returns `undefined` before the first weigh-in. */
export function useTrendWeightKg(): number | undefined {
  const { today } = useFormatter();
  return useLogQuery({
    key: ['trendWeight', today],
    dependsOn: ['bodyMetric'],
    read: (database) => readLatestTrend(database, today).at(-1)?.trendKg,
  });
}
