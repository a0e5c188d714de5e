import type { BaseSample, DeletedSample } from '@kingstinct/react-native-healthkit';
import type { HealthRecord } from '@workout-meal-log/domain/health';

import type { HealthChangePage } from '../../../services/HealthServices';

const PAGE_SIZE = 200;

/** Marks the samples that the write-back saved. */
export const ROW_ID_METADATA_KEY = 'WorkoutMealLogRowId';

/** A denied read still returns the app's own samples, so the filter leaves them out. */
export const PAGE_QUERY = {
  limit: PAGE_SIZE,
  filter: { NOT: [{ metadata: { withMetadataKey: ROW_ID_METADATA_KEY } }] },
};

interface HealthKitSample extends Pick<BaseSample, 'uuid' | 'sourceRevision'> {
  metadata: { HKSyncIdentifier?: string; HKTimeZone?: string };
}

interface AnchoredResponse {
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

export function toHealthRecord({ uuid, sourceRevision, metadata }: HealthKitSample): HealthRecord {
  return {
    externalId: uuid,
    sourceId: sourceRevision.source.bundleIdentifier,
    sourceName: sourceRevision.source.name,
    syncIdentifier: metadata.HKSyncIdentifier ?? null,
    timeZone: metadata.HKTimeZone ?? null,
  };
}

export function toChangePage<Item>(
  records: Item[],
  { deletedSamples, newAnchor }: AnchoredResponse,
): HealthChangePage<Item> {
  return {
    records,
    deletedIds: deletedSamples.map(({ uuid }) => uuid),
    cursor: newAnchor,
    // HealthKit does not report whether more changes follow, so only an empty page is the last.
    hasMore: records.length + deletedSamples.length > 0,
  };
}
