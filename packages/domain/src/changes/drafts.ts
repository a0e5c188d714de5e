import type { ChangeDraft, Operation } from './change';
import type { EntityName, RowByEntity } from './entities';

export function inferOperation({
  before,
  after,
}: Pick<ChangeDraft, 'before' | 'after'>): Operation {
  if (after === null) return 'delete';
  return before === null ? 'create' : 'update';
}

/**
 * Drafts an update, or a create when `before` is `null`. Pass the row that the edit started from
 * as `before`, so that a concurrent edit of another field is kept.
 */
export function draftSave<Entity extends EntityName>(
  entity: Entity,
  before: RowByEntity[Entity] | null,
  after: RowByEntity[Entity],
): ChangeDraft {
  const operation = inferOperation({ before, after });
  return { entity, entityId: after.id, operation, before, after, undoesChangeId: null };
}

export function draftCreate<Entity extends EntityName>(
  entity: Entity,
  row: RowByEntity[Entity],
): ChangeDraft {
  return draftSave(entity, null, row);
}

export function draftDelete<Entity extends EntityName>(
  entity: Entity,
  row: RowByEntity[Entity],
): ChangeDraft {
  return {
    entity,
    entityId: row.id,
    operation: 'delete',
    before: row,
    after: null,
    undoesChangeId: null,
  };
}

/** Returns the rows of `entity` that `drafts` create or update. */
export function listDraftedRows<Entity extends EntityName>(
  drafts: Pick<ChangeDraft, 'entity' | 'after'>[],
  entity: Entity,
): RowByEntity[Entity][] {
  const rows = drafts
    .filter((draft) => draft.entity === entity)
    .flatMap(({ after }) => after ?? []);
  // The `entity` of a draft determines the type of its rows.
  return rows as RowByEntity[Entity][];
}
