import { type Change, isChangeOf } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import type { RowDescription } from './RowDescription';

const OPERATION_VERBS = { create: 'Added', update: 'Changed', delete: 'Deleted' };

const PLAN_STATUS_VERBS: Record<PlannedWorkout['status'], string> = {
  planned: 'Reopened',
  done: 'Completed',
  skipped: 'Skipped',
  discarded: 'Discarded',
};

export function getVerb({ operation, actor }: Change): string {
  return operation === 'create' && actor === 'import' ? 'Imported' : OPERATION_VERBS[operation];
}

/** Returns `null` for a deletion, and for an edit of the plan's content. */
function findPlanTitle({ before, after }: Change<'plannedWorkout'>): string | null {
  if (!after) return null;
  if (!before) return `Planned ${after.title}`;
  if (before.date !== after.date) return `Moved ${after.title}`;
  if (before.status !== after.status) return `${PLAN_STATUS_VERBS[after.status]} ${after.title}`;
  return null;
}

function findNightTitle({ before, after }: Change<'sleepNight'>): string | null {
  return before && after && before.date !== after.date ? 'Moved sleep' : null;
}

export function getChangeTitle(change: Change, { name }: RowDescription): string {
  const defaultTitle = `${getVerb(change)} ${name}`;
  if (isChangeOf(change, 'plannedWorkout')) return findPlanTitle(change) ?? defaultTitle;
  if (isChangeOf(change, 'sleepNight')) return findNightTitle(change) ?? defaultTitle;
  return defaultTitle;
}
