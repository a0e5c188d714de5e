import type { EntityName } from '../../changes';
import { deriveId } from '../../fields';
import type { Timestamp } from '../cells/timestamps';

/** Returns a function that counts the earlier calls with the same timestamp and name. */
export function createOccurrenceCounter(): (timestamp: Timestamp, name: string) => number {
  const counts = new Map<string, number>();
  return ({ writtenMinute }, name) => {
    const key = `${writtenMinute} ${name}`;
    const occurrenceIndex = counts.get(key) ?? 0;
    counts.set(key, occurrenceIndex + 1);
    return occurrenceIndex;
  };
}

/** The id depends on no measurement, so a corrected value or another unit adds no duplicate. */
export function deriveImportedId(
  entity: EntityName,
  { writtenMinute }: Timestamp,
  name: string,
  occurrenceIndex: number,
): string {
  return deriveId('import', entity, String(writtenMinute), name, String(occurrenceIndex));
}
