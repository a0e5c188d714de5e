import {
  MAX_CHANGE_SIZE_BYTES,
  MAX_PAGE_CHANGE_COUNT,
  measureChangeSizeBytes,
  type PushResponse,
  pushResponseSchema,
  type SizedChange,
  takePage,
} from '@workout-meal-log/domain/api';
import type { Change } from '@workout-meal-log/domain/changes';
import { and, eq, gt } from 'drizzle-orm';
import { invariant, omit } from 'es-toolkit';

import type { ApiClient } from '../api/createApiClient';
import { readChange } from '../database/changeLog';
import { readOpenBatchIds } from '../database/commitInSlices';
import type { Log } from '../database/Log';
import { changes } from '../database/tables/changes';
import type { SqliteDatabase } from '../services/SqliteDatabase';
import { applyRejections } from './applyServerResponse';
import { readSyncCursor } from './syncCursor';

const LOCAL_COLUMNS = ['localIndex', 'status', 'sequence', 'rejectionReason'] as const;

interface PendingChange extends SizedChange {
  localIndex: number;
  change: Change;
}

/** Reads each change on demand, so that those which do not fit the page are not loaded. */
function* readPendingChanges(
  database: SqliteDatabase,
  afterLocalIndex: number,
): Generator<PendingChange> {
  const candidates = database
    .select({ id: changes.id })
    .from(changes)
    .where(and(eq(changes.status, 'pending'), gt(changes.localIndex, afterLocalIndex)))
    .orderBy(changes.localIndex)
    .limit(MAX_PAGE_CHANGE_COUNT)
    .all();
  for (const { id } of candidates) {
    const storedChange = readChange(database, id);
    invariant(storedChange, `Pending change ${id} does not exist`);
    const { entity, localIndex } = storedChange;
    const change = omit(storedChange, LOCAL_COLUMNS);
    yield { entity, localIndex, change, sizeBytes: measureChangeSizeBytes(change) };
  }
}

function readPendingPage(database: SqliteDatabase, afterLocalIndex: number): PendingChange[] {
  // An open batch may still be rolled back, and later changes may depend on its rows.
  if (readOpenBatchIds(database).length > 0) return [];
  return takePage(readPendingChanges(database, afterLocalIndex));
}

async function pushPage({ database }: Log, api: ApiClient, page: Change[]): Promise<PushResponse> {
  // An oversized change is alone in its page. The server would refuse the request on every retry.
  const [firstChange] = page;
  if (firstChange && measureChangeSizeBytes(firstChange) > MAX_CHANGE_SIZE_BYTES) {
    return { rejections: [{ changeId: firstChange.id, reason: 'invalid' }] };
  }
  const { cursor, cursorChangeId } = readSyncCursor(database);
  const request = { changes: page, cursor, cursorChangeId: cursorChangeId ?? undefined };
  return api.request('POST /api/changes', pushResponseSchema, request);
}

/** Sends every pending change in order. An accepted change stays pending until it is pulled. */
export async function pushChanges(log: Log, api: ApiClient): Promise<void> {
  let page = readPendingPage(log.database, 0);
  while (page.length > 0) {
    const pageChanges = page.map(({ change }) => change);
    const { rejections } = await pushPage(log, api, pageChanges);
    applyRejections(log, rejections);
    page = readPendingPage(log.database, Math.max(...page.map(({ localIndex }) => localIndex)));
  }
}
