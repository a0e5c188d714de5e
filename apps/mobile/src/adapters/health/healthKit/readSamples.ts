import {
  CategoryValueSleepAnalysis,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
} from '@kingstinct/react-native-healthkit';
import type { HealthSleep, HealthWeighIn } from '@workout-meal-log/domain/health';
import type { SleepStage } from '@workout-meal-log/domain/sleep';

import type { HealthChangePage } from '../../../services/HealthServices';
import { PAGE_QUERY, toChangePage, toHealthRecord } from './changePages';

// `inBed` has no stage: it overlaps the stages and is not sleep.
const SLEEP_STAGES = new Map<CategoryValueSleepAnalysis, SleepStage>([
  [CategoryValueSleepAnalysis.asleepUnspecified, 'unstaged'],
  [CategoryValueSleepAnalysis.awake, 'awake'],
  [CategoryValueSleepAnalysis.asleepCore, 'light'],
  [CategoryValueSleepAnalysis.asleepDeep, 'deep'],
  [CategoryValueSleepAnalysis.asleepREM, 'rem'],
]);

export async function readSleepChanges(
  cursor: string | null,
): Promise<HealthChangePage<HealthSleep>> {
  const response = await queryCategorySamplesWithAnchor('HKCategoryTypeIdentifierSleepAnalysis', {
    ...PAGE_QUERY,
    anchor: cursor ?? undefined,
  });
  const records = response.samples.map((sample) => {
    const stage = SLEEP_STAGES.get(sample.value);
    const bounds = { startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() };
    return { ...toHealthRecord(sample), intervals: stage ? [{ ...bounds, stage }] : [] };
  });
  return toChangePage(records, response);
}

export async function readWeighInChanges(
  cursor: string | null,
): Promise<HealthChangePage<HealthWeighIn>> {
  const response = await queryQuantitySamplesWithAnchor('HKQuantityTypeIdentifierBodyMass', {
    ...PAGE_QUERY,
    anchor: cursor ?? undefined,
    // The default is the unit that the user prefers.
    unit: 'kg',
  });
  const records = response.samples.map((sample) => ({
    ...toHealthRecord(sample),
    measuredAt: sample.startDate.toISOString(),
    weightKg: sample.quantity,
  }));
  return toChangePage(records, response);
}
