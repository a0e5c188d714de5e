import type { HealthRecord } from '@workout-meal-log/domain/health';
import { invariant } from 'es-toolkit';
import {
  getChanges,
  type Metadata,
  readRecords,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { z } from 'zod';

import type { HealthChangePage } from '../../../services/HealthServices';

const HISTORY_PAGE_SIZE = 50;
const WHOLE_HISTORY = { operator: 'after', startTime: new Date(0).toISOString() } as const;

// Health Connect identifies an app only by its package name.
const APP_NAMES = new Map([
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.ouraring.oura', 'Oura'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.strava', 'Strava'],
  ['com.whoop.android', 'Whoop'],
  ['com.withings.wiscale2', 'Withings'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

/** `pageToken` is present until the history has been read. */
const cursorSchema = z.object({ changesToken: z.string(), pageToken: z.string().optional() });

type Cursor = z.infer<typeof cursorSchema>;
type RecordPage<Type extends RecordType> = HealthChangePage<RecordResult<Type>>;

async function readHistoryPage<Type extends RecordType>(
  recordType: Type,
  { changesToken, pageToken }: Cursor,
): Promise<RecordPage<Type>> {
  const options = { timeRangeFilter: WHOLE_HISTORY, pageSize: HISTORY_PAGE_SIZE, pageToken };
  const page = await readRecords(recordType, options);
  const cursor = page.pageToken ? { changesToken, pageToken: page.pageToken } : { changesToken };
  return { records: page.records, deletedIds: [], cursor: JSON.stringify(cursor), hasMore: true };
}

/** A token covers only later changes, so it is created before the history is read. */
async function startHistory<Type extends RecordType>(recordType: Type): Promise<RecordPage<Type>> {
  const { nextChangesToken } = await getChanges({ recordTypes: [recordType] });
  return readHistoryPage(recordType, { changesToken: nextChangesToken });
}

export async function readRecordChanges<Type extends RecordType>(
  recordType: Type,
  cursorJson: string | null,
): Promise<RecordPage<Type>> {
  if (cursorJson === null) return startHistory(recordType);
  const cursor = cursorSchema.parse(JSON.parse(cursorJson));
  if (cursor.pageToken) return readHistoryPage(recordType, cursor);

  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) return startHistory(recordType);
  return {
    // The token was created for `recordType` alone.
    records: changes.upsertionChanges.map(({ record }): unknown => record) as RecordResult<Type>[],
    deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: JSON.stringify({ changesToken: changes.nextChangesToken }),
    hasMore: changes.hasMore,
  };
}

/** `zoneOffsetId` is a Java `ZoneOffset` id: `+02:00`, or `Z` for UTC. */
export function toHealthRecord(
  metadata: Metadata | undefined,
  zoneOffsetId?: string,
): HealthRecord {
  invariant(
    metadata?.id && metadata.dataOrigin,
    'A stored record must have an id and a dataOrigin',
  );
  const { id, dataOrigin, clientRecordId, device } = metadata;
  return {
    externalId: id,
    sourceId: dataOrigin,
    sourceName: APP_NAMES.get(dataOrigin) ?? (device?.manufacturer || dataOrigin),
    syncIdentifier: clientRecordId ?? null,
    timeZone: zoneOffsetId ? `UTC${zoneOffsetId.replace('Z', '')}` : null,
  };
}
