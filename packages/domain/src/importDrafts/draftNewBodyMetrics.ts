import { groupBy } from 'es-toolkit';

import { type BodyMetric, omitLoggedMeasurements } from '../body';
import { type ChangeDraft, draftCreate } from '../changes';
import { getNearbyDateRange } from './getNearbyDateRange';
import type { ImportLogReader } from './ImportLogReader';

/** Drafts `metrics` without the values that are already logged on their date. */
export async function draftNewBodyMetrics(
  metrics: BodyMetric[],
  reader: ImportLogReader,
): Promise<ChangeDraft[]> {
  if (metrics.length === 0) return [];

  const storedMetrics = await reader.readBodyMetrics(getNearbyDateRange(metrics));
  const storedByDate = groupBy(storedMetrics, ({ date }) => date);
  return metrics.flatMap((metric) => {
    const newMetric = omitLoggedMeasurements(metric, storedByDate[metric.date] ?? []);
    return newMetric ? [draftCreate('bodyMetric', newMetric)] : [];
  });
}
