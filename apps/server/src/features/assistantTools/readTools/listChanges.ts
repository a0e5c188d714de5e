import { toLocalDateTime } from '@workout-meal-log/domain/dates';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { indexCursorSchema } from '../pages';
import { type Batch, readBatch, readBatchStarts } from '../queries/changeQueries';
import { createChangeViews, LISTED_CHANGE_COUNT } from '../views/changeViews';

const PAGE_BATCH_COUNT = 10;

function createBatchView({ changes, changeCount }: Batch, { timeZone }: UserLog): object | null {
  const changeViews = createChangeViews(changes);
  if (changeViews.length === 0) return null;

  const [{ batchId, actor, createdAt, undoesChangeId }] = changes;
  return {
    batchId,
    actor,
    ...toLocalDateTime(createdAt, timeZone),
    isUndo: undoesChangeId === null ? null : true,
    changes: changeViews,
    furtherChangeCount: changeCount - changes.length || null,
  };
}

export const listChangesTool = defineReadTool({
  name: 'list_changes',
  title: 'List recent changes',
  description:
    'Lists the latest batches of changes to the log, newest first, with who made each (user, coach, assistant, import or health) and when. Use it to find the batchId for undo, or to check whether a write was saved.',
  inputSchema: z.strictObject({ cursor: indexCursorSchema }),
  async read({ cursor }, log) {
    const beforeSequence = Number(cursor ?? Number.MAX_SAFE_INTEGER);
    const starts = await readBatchStarts(log, beforeSequence, PAGE_BATCH_COUNT);
    const views: (object | null)[] = [];
    for (const { batchId } of starts) {
      const batch = await readBatch(log, batchId, LISTED_CHANGE_COUNT);
      views.push(batch && createBatchView(batch, log));
    }
    // Sequences count from 1.
    const lastSequence = starts.at(-1)?.sequence ?? 1;
    return { batches: compact(views), nextCursor: lastSequence > 1 ? String(lastSequence) : null };
  },
});
