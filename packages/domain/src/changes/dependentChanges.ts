import { compact } from 'es-toolkit';

import { type Change, getRowKey, isChangeOf, type RowReference } from './change';

export function getBatchRowKey(batchId: string, reference: RowReference): string {
  return `${batchId}/${getRowKey(reference)}`;
}

/** A workout's samples and planned workout change with it, and must not be undone without it. */
export function listDependentRowKeys(change: Change): string[] {
  if (!isChangeOf(change, 'workout')) return [];
  const plannedIds = compact([change.before?.plannedId, change.after?.plannedId]);
  const dependentRows: RowReference[] = [
    { entity: 'workoutSamples', entityId: change.entityId },
    ...plannedIds.map((entityId) => ({ entity: 'plannedWorkout' as const, entityId })),
  ];
  return dependentRows.map((row) => getBatchRowKey(change.batchId, row));
}

/** Maps the id of each dependent change to the change of its workout in the same batch. */
export function findParentChanges(changes: Change[]): Map<string, Change> {
  const parentsByRowKey = new Map<string, Change>();
  for (const change of changes) {
    for (const rowKey of listDependentRowKeys(change)) parentsByRowKey.set(rowKey, change);
  }

  const parentsById = new Map<string, Change>();
  for (const change of changes) {
    const parent = parentsByRowKey.get(getBatchRowKey(change.batchId, change));
    if (parent) parentsById.set(change.id, parent);
  }
  return parentsById;
}

/** Returns the changes of a batch that can only be undone together with `change`, including it. */
export function listLinkedChanges<Item extends Change>(change: Change, batch: Item[]): Item[] {
  const parentsById = findParentChanges(batch);
  const rootId = parentsById.get(change.id)?.id ?? change.id;
  return batch.filter(({ id }) => (parentsById.get(id)?.id ?? id) === rootId);
}
