import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

// Changing the namespace changes every derived id, which would duplicate stored rows.
const ID_NAMESPACE = parseUuid('8f0c6a0e-5d1b-4c57-9a43-7b1e2f6d9c10');

// Lowercase only: PostgreSQL normalizes the case of a UUID, and SQLite does not.
export const idSchema = z.uuid().lowercase();

/** Returns the same id on every device, for rows that two writers may both create. */
export function deriveId(...keyParts: string[]): string {
  return createUuidV5(JSON.stringify(keyParts), ID_NAMESPACE);
}
