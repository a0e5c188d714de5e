import { MIN_DATE } from '@workout-meal-log/domain/dates';

import { useLogQuery } from '../../account/useLogQuery';
import { useFormatter } from '../../formatting/FormatterContext';
import { type Measurement, type MeasurementColumn, readMeasurements } from './bodyQueries';

/** Returns the last `limit` values of `column` up to today, newest first. */
export function useLatestMeasurements(column: MeasurementColumn, limit: number): Measurement[] {
  const range = { firstDate: MIN_DATE, lastDate: useFormatter().today };
  return useLogQuery({
    key: ['latestMeasurements', column, range, limit],
    dependsOn: ['bodyMetric'],
    read: (database) => readMeasurements(database, column, range, limit).reverse(),
  });
}
