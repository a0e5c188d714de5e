import { draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { movePlan, type PlannedWorkout } from '@workout-meal-log/domain/plans';

import { useCommit } from '../../../account/useCommit';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useTemplateActions } from '../useTemplateActions';

export interface PlanActionOptions {
  plan: PlannedWorkout;
  /** Called after every successful write. */
  onClose: () => void;
  onDeleted?: () => void;
}

interface PlanActions {
  moveToDate: (date: LocalDate) => void;
  skipPlan: () => void;
  reopenPlan: () => void;
  saveAsRoutine: () => void;
  deletePlan: () => void;
  errorMessage: string | null;
}

export function usePlanActions({ plan, onClose, onDeleted }: PlanActionOptions): PlanActions {
  const { formatDate } = useFormatter();
  const { commit, commitError } = useCommit();
  const templateActions = useTemplateActions(onClose);

  function savePlan(changedPlan: PlannedWorkout, confirmation: string): void {
    if (commit([draftSave('plannedWorkout', plan, changedPlan)], { confirmation })) onClose();
  }

  function deletePlan(): void {
    const drafts = [draftDelete('plannedWorkout', plan)];
    if (!commit(drafts, { confirmation: 'Removed from your plan' })) return;
    onClose();
    onDeleted?.();
  }

  return {
    moveToDate: (date) => savePlan(movePlan(plan, date), `Moved to ${formatDate(date, 'medium')}`),
    skipPlan: () => savePlan({ ...plan, status: 'skipped' }, 'Workout skipped'),
    reopenPlan: () => savePlan({ ...plan, status: 'planned' }, 'Back on your plan'),
    saveAsRoutine: () => templateActions.saveAsRoutine(plan),
    deletePlan,
    errorMessage: commitError ?? templateActions.commitError,
  };
}
