import type { BodyMetric } from '../body';
import type { Actor, EntityName, Row } from '../changes';
import type { Instant } from '../dates';
import type { FoodEntry } from '../nutrition';
import type { Workout } from '../workouts';

// A `watch` workout is in the health store already, because the Apple Watch app saved it.
const EXTERNAL_SOURCES = ['health', 'watch', 'garmin', 'import'];
const EXTERNAL_ACTORS: Actor[] = ['health', 'import'];

export const WRITE_BACK_ENTITIES = ['workout', 'foodEntry', 'bodyMetric'] as const;

export type WriteBackEntity = (typeof WRITE_BACK_ENTITIES)[number];

export type WriteBackEntry =
  | { entity: 'workout'; row: Workout }
  | { entity: 'foodEntry'; row: FoodEntry }
  | { entity: 'bodyMetric'; row: BodyMetric };

export function isWriteBackEntity(entity: EntityName): entity is WriteBackEntity {
  return WRITE_BACK_ENTITIES.some((name) => name === entity);
}

/** A row from such a source is never written back. */
export function hasExternalSource(row: Row): boolean {
  return 'source' in row && EXTERNAL_SOURCES.includes(row.source);
}

/** A row that such an actor created is never written back, whatever its `source` is. */
export function isExternalActor(actor: Actor): boolean {
  return EXTERNAL_ACTORS.includes(actor);
}

export function getEntryInstant({ entity, row }: WriteBackEntry): Instant {
  switch (entity) {
    case 'workout':
      return row.startedAt;
    case 'foodEntry':
      return row.eatenAt;
    case 'bodyMetric':
      return row.measuredAt;
  }
}
