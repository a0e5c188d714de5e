import { type EntityName, entityNameSchema } from '@workout-meal-log/domain/changes';
import type { ImportSummary } from '@workout-meal-log/domain/import';
import { sum } from 'es-toolkit';

import type { QuantityFormatter } from '../../formatting/quantityFormatter';

const ENTRY_NAMES: Partial<Record<EntityName, string>> = {
  workout: 'workout',
  foodEntry: 'food',
  bodyMetric: 'weigh-in',
  sleepNight: 'night',
};

/** `50 workouts`, or `50 entries` when they are of several kinds. */
export function formatEntryCount(
  { countsByEntity }: ImportSummary,
  { formatCount }: QuantityFormatter,
): string {
  const entryCount = sum(Object.values(countsByEntity));
  const entity = entityNameSchema.options.find((name) => countsByEntity[name] === entryCount);
  const entryName = entity && ENTRY_NAMES[entity];
  return entryName
    ? formatCount(entryCount, entryName)
    : formatCount(entryCount, 'entry', 'entries');
}
