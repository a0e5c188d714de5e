import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { type Instant, instantSchema } from '../dates';
import { idSchema } from '../fields';
import { type EntityName, entityNameSchema, ROW_SCHEMAS, type RowByEntity } from './entities';

export const OPERATIONS = ['create', 'update', 'delete'] as const;
export const ACTORS = ['user', 'coach', 'assistant', 'import', 'health'] as const;

export type Operation = (typeof OPERATIONS)[number];
export type Actor = (typeof ACTORS)[number];

export interface RowReference<Entity extends EntityName = EntityName> {
  entity: Entity;
  entityId: string;
}

/** A write to one row, before a commit gives it an id, an actor and a time. */
export interface ChangeDraft<Entity extends EntityName = EntityName> extends RowReference<Entity> {
  operation: Operation;
  before: RowByEntity[Entity] | null;
  after: RowByEntity[Entity] | null;
  undoesChangeId: string | null;
}

export interface Change<Entity extends EntityName = EntityName> extends ChangeDraft<Entity> {
  id: string;
  /** Shared by the changes of one commit. */
  batchId: string;
  actor: Actor;
  createdAt: Instant;
}

const changeEnvelopeSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  actor: z.enum(ACTORS),
  createdAt: instantSchema,
  entity: entityNameSchema,
  entityId: idSchema,
  operation: z.enum(OPERATIONS),
  before: z.unknown(),
  after: z.unknown(),
  undoesChangeId: idSchema.nullable(),
});

// A compiled schema validates the sets of a large import several times faster.
const getRowSchema = memoize((entity: EntityName) => z.compile(ROW_SCHEMAS[entity]));

function parseRow(
  envelope: z.infer<typeof changeEnvelopeSchema>,
  field: 'before' | 'after',
  context: z.RefinementCtx,
): Change['after'] {
  if (envelope[field] === null) return null;

  const { data: row, error } = getRowSchema(envelope.entity).safeParse(envelope[field]);
  if (row?.id === envelope.entityId) return row;

  const message = error ? z.prettifyError(error) : `id must equal entityId ${envelope.entityId}`;
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

/** Validates `before` and `after` with the row schema that `entity` selects. */
export const changeSchema: z.ZodType<Change> = changeEnvelopeSchema.transform(
  (envelope, context) => ({
    ...envelope,
    before: parseRow(envelope, 'before', context),
    after: parseRow(envelope, 'after', context),
  }),
);

export function isChangeOf<Entity extends EntityName>(
  change: Change,
  entity: Entity,
): change is Change<Entity> {
  return change.entity === entity;
}

export function getRowKey({ entity, entityId }: RowReference): string {
  return `${entity}/${entityId}`;
}
