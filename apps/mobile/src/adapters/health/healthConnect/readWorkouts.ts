import { MS_PER_MINUTE, MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { HeartRateReading, WorkoutPause } from '@workout-meal-log/domain/externalWorkouts';
import type {
  HealthRecord,
  HealthWorkout,
  HealthWorkoutReference,
} from '@workout-meal-log/domain/health';
import { sumBy } from 'es-toolkit';
import {
  aggregateRecord,
  ExerciseSegmentType,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthChangePage } from '../../../services/HealthServices';
import { readRecordChanges, toHealthRecord } from './changePages';
import { toActivity } from './exerciseTypes';
import { getGrantedTypes } from './permissions';
import { readRoute } from './readRoute';

type Session = RecordResult<'ExerciseSession'>;
type RecordFilter = Pick<ReadRecordsOptions, 'timeRangeFilter' | 'dataOriginFilter'>;

function toReference(session: Session): HealthRecord & HealthWorkoutReference {
  return {
    ...toHealthRecord(session.metadata, session.startZoneOffset?.id),
    startedAt: new Date(session.startTime).toISOString(),
  };
}

export async function readWorkoutChanges(
  cursor: string | null,
): Promise<HealthChangePage<HealthRecord & HealthWorkoutReference>> {
  const page = await readRecordChanges('ExerciseSession', cursor);
  return { ...page, records: page.records.map(toReference) };
}

/** Searches by time, because `readRecord` reports a missing record like any other failure. */
async function findSession({
  externalId,
  startedAt,
}: HealthWorkoutReference): Promise<Session | undefined> {
  const endTime = new Date(Date.parse(startedAt) + MS_PER_MINUTE).toISOString();
  const { records } = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'between', startTime: startedAt, endTime },
  });
  return records.find(({ metadata }) => metadata?.id === externalId);
}

async function queryHeartRates(filter: RecordFilter): Promise<HeartRateReading[]> {
  const records: RecordResult<'HeartRate'>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('HeartRate', { ...filter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records
    .flatMap(({ samples }) => samples)
    .map(({ time, beatsPerMinute }) => ({ timeMs: Date.parse(time), bpm: beatsPerMinute }));
}

/** Prefers the heart rate of the session's own app to that of any other. */
async function readHeartRates(filter: RecordFilter, endMs: number): Promise<HeartRateReading[]> {
  const ownReadings = await queryHeartRates(filter);
  const { timeRangeFilter } = filter;
  const readings =
    ownReadings.length > 0 ? ownReadings : await queryHeartRates({ timeRangeFilter });
  // A record that starts during the session may continue after it.
  return readings.filter(({ timeMs }) => timeMs <= endMs);
}

// An aggregate of no records is 0, which these two return as `null`.

async function readDistanceM(filter: RecordFilter): Promise<number | null> {
  const { DISTANCE } = await aggregateRecord({ ...filter, recordType: 'Distance' });
  return DISTANCE.inMeters || null;
}

async function readKcal(filter: RecordFilter): Promise<number | null> {
  const result = await aggregateRecord({ ...filter, recordType: 'ActiveCaloriesBurned' });
  return result.ACTIVE_CALORIES_TOTAL.inKilocalories || null;
}

function listPauses({ segments = [] }: Session): WorkoutPause[] {
  return segments
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(({ startTime, endTime }) => ({
      startMs: Date.parse(startTime),
      endMs: Date.parse(endTime),
    }));
}

export async function readWorkout(
  reference: HealthWorkoutReference,
): Promise<HealthWorkout | null> {
  const session = await findSession(reference);
  if (!session) return null;

  const { startTime, endTime } = session;
  const record = toReference(session);
  const filter: RecordFilter = {
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: [record.sourceId],
  };
  const grantedTypes = await getGrantedTypes('read');
  const activity = toActivity(session.exerciseType);
  const pauses = listPauses(session);
  const pausedMs = sumBy(pauses, (pause) => pause.endMs - pause.startMs);
  const endMs = Date.parse(endTime);
  return {
    ...record,
    ...readRoute(record.externalId, session),
    type: activity.type,
    title: session.title || activity.title,
    durationSec: (endMs - Date.parse(startTime) - pausedMs) / MS_PER_SECOND,
    distanceM: grantedTypes.includes('Distance') ? await readDistanceM(filter) : null,
    kcal: grantedTypes.includes('ActiveCaloriesBurned') ? await readKcal(filter) : null,
    heartRates: grantedTypes.includes('HeartRate') ? await readHeartRates(filter, endMs) : [],
    pauses,
  };
}
