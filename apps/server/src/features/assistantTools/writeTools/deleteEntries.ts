import {
  type ChangeDraft,
  draftDelete,
  getRowKey,
  type RowReference,
} from '@workout-meal-log/domain/changes';
import { draftWorkoutDeletion } from '@workout-meal-log/domain/planCompletion';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { readRows } from '../../../database/rows';
import { type LogOwner, readCompletedPlan, readRowById, ToolInputError } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { idInputSchema } from '../inputs/idInput';
import { createChangeViews } from '../views/changeViews';

const MAX_ENTRY_COUNT = 60;

/** The deletable entities on which no other row depends. */
const INDEPENDENT_ENTITIES = ['foodEntry', 'plannedWorkout', 'bodyMetric', 'sleepNight'] as const;

/** Includes samples that a model may not read, which would otherwise outlive their workout. */
async function draftSamplesDeletion(
  { database, userId }: LogOwner,
  { id }: Workout,
): Promise<ChangeDraft[]> {
  const reference: RowReference = { entity: 'workoutSamples', entityId: id };
  const rowsByKey = await readRows(database, userId, [reference]);
  const samples = rowsByKey.get(getRowKey(reference));
  return samples ? [draftDelete(reference.entity, samples)] : [];
}

async function draftDeletion(owner: LogOwner, id: string): Promise<ChangeDraft[]> {
  const workout = await readRowById(owner, 'workout', id);
  if (workout) {
    const plan = await readCompletedPlan(owner, workout);
    return [
      ...draftWorkoutDeletion(workout, plan),
      ...(await draftSamplesDeletion(owner, workout)),
    ];
  }
  for (const entity of INDEPENDENT_ENTITIES) {
    const row = await readRowById(owner, entity, id);
    if (row) return [draftDelete(entity, row)];
  }
  throw new ToolInputError(
    `Nothing was deleted: no entry has the id ${id}. Take ids from get_days, list_workouts, get_plan or get_sleep.`,
  );
}

export const deleteEntriesTool = defineWriteTool({
  name: 'delete_entries',
  title: 'Delete entries',
  description:
    'Deletes food entries, logged workouts, planned workouts, body measurements or nights, by id. Deleting a logged workout reopens the planned workout that it completed.',
  isDestructive: true,
  inputSchema: z.strictObject({ ids: z.array(idInputSchema).min(1).max(MAX_ENTRY_COUNT) }),
  async draft({ ids }, log) {
    const allDrafts: ChangeDraft[] = [];
    for (const id of uniq(ids)) allDrafts.push(...(await draftDeletion(log, id)));
    // A plan that is deleted with its workout is not also reopened.
    const drafts = allDrafts.filter(
      ({ operation, entityId }) => operation === 'delete' || !ids.includes(entityId),
    );
    return { drafts, result: { changes: createChangeViews(drafts) } };
  },
});
