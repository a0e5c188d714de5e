import { z } from 'zod';

import { type Change, changeSchema } from '../changes';
import { idSchema } from '../fields';

export const MAX_PAGE_CHANGE_COUNT = 500;
export const MAX_PAGE_SIZE_BYTES = 8_000_000;

// Reserved for the JSON around the changes: brackets, commas and sequence numbers.
const PAGE_ENVELOPE_SIZE_BYTES = 20_000;
export const MAX_CHANGE_SIZE_BYTES = MAX_PAGE_SIZE_BYTES - PAGE_ENVELOPE_SIZE_BYTES;

// A phone handles a page in one block, so a full page of workout samples would freeze it.
const MAX_SAMPLES_PAGE_SIZE_BYTES = 500_000;

/** The sequence and the id of the last change that a phone has pulled. */
export const syncCursorSchema = z.object({
  cursor: z.coerce.number().int().nonnegative(),
  cursorChangeId: idSchema.optional(),
});

/** Checks only the ids: the server validates each change alone, so that one cannot block the rest. */
export const pushRequestSchema = syncCursorSchema.partial().extend({
  changes: z.array(z.looseObject({ id: idSchema })).max(MAX_PAGE_CHANGE_COUNT),
});

const rejectionSchema = z.object({
  changeId: idSchema,
  reason: z.enum(['invalid', 'staleUndo']),
});

export const pushResponseSchema = z.object({ rejections: z.array(rejectionSchema) });

/** `before` and `after` are the rows that the server observed. */
const sequencedChangeSchema = z.object({ sequence: z.int().positive(), change: changeSchema });

export const pullResponseSchema = z.object({
  changes: z.array(sequencedChangeSchema),
  /** The newest sequence of the account. More pages follow while the cursor is below it. */
  lastSequence: z.int().nonnegative(),
});

export type SyncCursor = z.infer<typeof syncCursorSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type SequencedChange = z.infer<typeof sequencedChangeSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export function measureChangeSizeBytes(change: Change): number {
  return new TextEncoder().encode(JSON.stringify(change)).length;
}

export interface SizedChange extends Pick<Change, 'entity'> {
  sizeBytes: number;
}

/**
 * Returns the longest prefix of `items` that fits the size limits, and at least one item. The lower
 * limit ends a page only before samples, so their undo stays in a page with that of their workout.
 */
export function takePage<Item extends SizedChange>(items: Iterable<Item>): Item[] {
  const page: Item[] = [];
  let pageSizeBytes = 0;
  for (const item of items) {
    const maxSizeBytes =
      item.entity === 'workoutSamples' ? MAX_SAMPLES_PAGE_SIZE_BYTES : MAX_CHANGE_SIZE_BYTES;
    pageSizeBytes += item.sizeBytes;
    if (pageSizeBytes > maxSizeBytes && page.length > 0) break;
    page.push(item);
  }
  return page;
}
