import { getPlanState, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { useFormatter } from '../../../formatting/FormatterContext';
import { usePlannedIdInProgress } from '../../player';

const STATE_LABELS = { missed: 'Missed', skipped: 'Skipped', discarded: 'Discarded', done: 'Done' };

/** Renders nothing for an upcoming workout. */
export function PlanStateBadge({ plan }: { plan: PlannedWorkout }): ReactNode {
  const state = getPlanState(plan, useFormatter().today);
  const isInProgress = usePlannedIdInProgress() === plan.id;
  if (isInProgress) return <Badge label="In progress" tone="training" />;
  if (state === 'planned') return null;
  return <Badge label={STATE_LABELS[state]} tone={state === 'done' ? 'training' : 'neutral'} />;
}
