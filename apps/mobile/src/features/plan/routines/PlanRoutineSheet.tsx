import type { Routine } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { DayPicker } from '../calendar/DayPicker';
import { useTemplateActions } from '../useTemplateActions';

interface PlanRoutineSheetProps {
  routine: Routine;
  onClose: () => void;
}

export function PlanRoutineSheet({ routine, onClose }: PlanRoutineSheetProps): ReactNode {
  const { planTemplate, commitError } = useTemplateActions(onClose);
  return (
    <ModalSheet title="Choose a day" onClose={onClose}>
      <DayPicker onSelect={(date) => planTemplate(routine, { date, routineId: routine.id })} />
      <ErrorMessage message={commitError} />
    </ModalSheet>
  );
}
