import type { RowByEntity } from '@workout-meal-log/domain/changes';
import { idSchema } from '@workout-meal-log/domain/fields';
import { z } from 'zod';

import { type LogOwner, readRowById, ToolInputError } from '../../logTools';

const LOOKUP_HINTS = {
  foodEntry: { label: 'food entry', toolName: 'get_days' },
  workout: { label: 'logged workout', toolName: 'list_workouts' },
  plannedWorkout: { label: 'planned workout', toolName: 'get_plan' },
  bodyMetric: { label: 'body measurement', toolName: 'get_days' },
};

// A refinement keeps the long UUID pattern out of the tool list.
export const idInputSchema = z
  .string()
  .refine((id) => idSchema.safeParse(id).success, 'Expected an id from the result of another tool');

export async function requireEntry<Entity extends keyof typeof LOOKUP_HINTS>(
  owner: LogOwner,
  entity: Entity,
  id: string,
): Promise<RowByEntity[Entity]> {
  const row = await readRowById(owner, entity, id);
  if (row) return row;
  const { label, toolName } = LOOKUP_HINTS[entity];
  throw new ToolInputError(`No ${label} has the id ${id}. Take the id from ${toolName}.`);
}
