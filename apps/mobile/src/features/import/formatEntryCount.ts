import { entityNameSchema } from '@workout-meal-log/domain/changes';
import type { ImportSummary } from '@workout-meal-log/domain/import';
import { sum } from 'es-toolkit';

import type { QuantityFormatter } from '../../formatting/quantityFormatter';
import { formatRowCount } from '../activity';

/** `50 workouts`, or `50 entries` when they are of several kinds. */
export function formatEntryCount(
  { countsByEntity }: ImportSummary,
  formatter: QuantityFormatter,
): string {
  const entryCount = sum(Object.values(countsByEntity));
  const entity = entityNameSchema.options.find((name) => countsByEntity[name] === entryCount);
  return entity
    ? formatRowCount(entity, entryCount, formatter)
    : formatter.formatCount(entryCount, 'entry', 'entries');
}
