import type { HealthSleep, HealthWeighIn } from '@workout-meal-log/domain/health';
import type { SleepInterval, SleepStage } from '@workout-meal-log/domain/sleep';
import { type RecordResult, SleepStageType } from 'react-native-health-connect';

import type { HealthChangePage } from '../../../services/HealthServices';
import { readRecordChanges, toHealthRecord } from './changePages';

// The library's `SleepStageType` lacks this value.
const AWAKE_IN_BED = 7;

// Every other value is sleep without a stage.
const SLEEP_STAGES = new Map<number, SleepStage>([
  [SleepStageType.AWAKE, 'awake'],
  [SleepStageType.OUT_OF_BED, 'awake'],
  [AWAKE_IN_BED, 'awake'],
  [SleepStageType.LIGHT, 'light'],
  [SleepStageType.DEEP, 'deep'],
  [SleepStageType.REM, 'rem'],
]);

function listIntervals(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const stages = session.stages?.length
    ? session.stages
    : [{ ...session, stage: SleepStageType.SLEEPING }];
  return stages.map(({ startTime, endTime, stage }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    stage: SLEEP_STAGES.get(stage) ?? 'unstaged',
  }));
}

export async function readSleepChanges(
  cursor: string | null,
): Promise<HealthChangePage<HealthSleep>> {
  const page = await readRecordChanges('SleepSession', cursor);
  const records = page.records.map((session) => ({
    ...toHealthRecord(session.metadata),
    intervals: listIntervals(session),
  }));
  return { ...page, records };
}

export async function readWeighInChanges(
  cursor: string | null,
): Promise<HealthChangePage<HealthWeighIn>> {
  const page = await readRecordChanges('Weight', cursor);
  const records = page.records.map(({ metadata, zoneOffset, time, weight }) => ({
    ...toHealthRecord(metadata, zoneOffset?.id),
    measuredAt: new Date(time).toISOString(),
    weightKg: weight.inKilograms,
  }));
  return { ...page, records };
}
