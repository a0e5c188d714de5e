import { type Change, draftUndo, getRowKey } from '@workout-meal-log/domain/changes';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { readRows } from '../../../database/rows';
import { plannedWorkouts, routines } from '../../../database/tables/plans';
import { workouts } from '../../../database/tables/workouts';
import { ALL_ROWS, type LogOwner, ToolInputError } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { idInputSchema } from '../inputs/idInput';
import { readBatch } from '../queries/changeQueries';
import { matchExercise } from '../queries/conditions';
import { createChangeViews, LISTED_CHANGE_COUNT } from '../views/changeViews';

const EXERCISE_COLUMNS = [
  { table: workouts, column: workouts.sets },
  { table: plannedWorkouts, column: plannedWorkouts.steps },
  { table: routines, column: routines.steps },
];

/** A batch of the assistant changes each row once, so the row shows whether that was undone. */
async function omitUndoneChanges(
  { database, userId }: LogOwner,
  changes: Change[],
): Promise<Change[]> {
  const rowsByKey = await readRows(database, userId, changes);
  return changes.filter(
    (change) => !isEqual(rowsByKey.get(getRowKey(change)) ?? null, change.before),
  );
}

async function isExerciseUsed(
  { database, userId }: LogOwner,
  exerciseId: string,
  ignoredRowIds: Set<string>,
): Promise<boolean> {
  for (const { table, column } of EXERCISE_COLUMNS) {
    const rows = await database
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.userId, userId), matchExercise(column, exerciseId)));
    if (rows.some(({ id }) => !ignoredRowIds.has(id))) return true;
  }
  return false;
}

/** A row outside the batch would lose the name of an exercise that the batch created. */
async function omitUsedExercises(owner: LogOwner, changes: Change[]): Promise<Change[]> {
  const batchRowIds = new Set(changes.map(({ entityId }) => entityId));
  const usedIds = new Set<string>();
  for (const { entityId } of changes.filter(({ entity }) => entity === 'customExercise')) {
    if (await isExerciseUsed(owner, entityId, batchRowIds)) usedIds.add(entityId);
  }
  return changes.filter(({ entityId }) => !usedIds.has(entityId));
}

export const undoTool = defineWriteTool({
  name: 'undo',
  title: 'Undo a change',
  description:
    'Reverts one whole batch that an assistant wrote: a new entry, plan, edit, deletion or import. To redo it, undo the batchId that this returns.',
  isDestructive: true,
  inputSchema: z.strictObject({
    batchId: idInputSchema.describe('From the result of a write, or from list_changes'),
  }),
  async draft({ batchId }, log) {
    const batch = await readBatch(log, batchId, ALL_ROWS);
    if (!batch) {
      throw new ToolInputError(`No batch has the batchId ${batchId}. Take it from list_changes.`);
    }
    if (batch.changes[0].actor !== 'assistant') {
      throw new ToolInputError(
        'batchId must be of a batch whose actor is assistant. The user can undo any other in the app’s Activity log.',
      );
    }

    const changes = await omitUsedExercises(log, await omitUndoneChanges(log, batch.changes));
    const drafts = changes.reverse().map(draftUndo);
    const views = createChangeViews(drafts);
    return {
      drafts,
      result: {
        changes: views.slice(0, LISTED_CHANGE_COUNT),
        furtherChangeCount: views.slice(LISTED_CHANGE_COUNT).length || null,
      },
    };
  },
});
