import { sumBy, uniq } from 'es-toolkit';

import type { BatchSummary } from '../batchQueries';
import { getVerb } from './changeTitles';
import { type ChangeDescription, describeChange } from './describeChange';
import { formatRowCount } from './formatRowCount';
import type { DescriptionContext } from './RowDescription';

/** Returns one text for each entity, such as `3 nights`. */
function listCountTexts({ groups }: BatchSummary, context: DescriptionContext): string[] {
  return uniq(groups.map(({ entity }) => entity)).map((entity) => {
    const rowCount = sumBy(groups, (group) => (group.entity === entity ? group.changeCount : 0));
    return formatRowCount(entity, rowCount, context);
  });
}

function getBatchVerb({ mainChange, groups }: BatchSummary): string {
  if (mainChange.actor === 'import') return 'Imported';
  const hasOneOperation = groups.every(({ operation }) => operation === mainChange.operation);
  return hasOneOperation ? getVerb(mainChange) : 'Changed';
}

function describeEntries(
  batch: BatchSummary,
  context: DescriptionContext,
): Partial<ChangeDescription> {
  const { mainChange, groups, entryCount, importBatch } = batch;
  const countTexts = listCountTexts(batch, context);
  const countText = countTexts.join(', ');
  if (countTexts.length > 1) {
    const title = `${getBatchVerb(batch)} ${context.formatNumber(entryCount)} entries`;
    return { title, tone: 'neutral', summary: importBatch?.fileName ?? countText };
  }

  const isNewPlan =
    groups.length === 1 &&
    mainChange.entity === 'plannedWorkout' &&
    mainChange.operation === 'create';
  const title = isNewPlan
    ? `Planned ${formatRowCount('workout', entryCount, context)}`
    : `${getBatchVerb(batch)} ${countText}`;
  return { title, summary: importBatch?.fileName ?? '' };
}

export function describeBatch(batch: BatchSummary, context: DescriptionContext): ChangeDescription {
  const description = describeChange(batch.mainChange, context);
  if (batch.entryCount > 1) return { ...description, ...describeEntries(batch, context) };
  return batch.isMerge ? { ...description, title: `Merged ${description.name}` } : description;
}
