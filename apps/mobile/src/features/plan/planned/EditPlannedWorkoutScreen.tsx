import type { StaticScreenProps } from '@react-navigation/native';
import { type ChangeDraft, draftSave } from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import {
  createPlannedWorkout,
  movePlan,
  type WorkoutTemplate,
} from '@workout-meal-log/domain/plans';
import { type ReactNode, useState } from 'react';

import { useEditedRow } from '../../../account/useLogQuery';
import { DateButton } from '../../../components/form/DateButton';
import { useFormatter } from '../../../formatting/FormatterContext';
import { TemplateEditor } from '../editor/TemplateEditor';

/** `plannedId` edits a planned workout; `date` is the day of a new one. */
type EditPlannedWorkoutScreenProps = StaticScreenProps<{ plannedId?: string; date?: LocalDate }>;

export function EditPlannedWorkoutScreen({ route }: EditPlannedWorkoutScreenProps): ReactNode {
  const { today, formatDate } = useFormatter();
  const { rowId, initialRow } = useEditedRow('plannedWorkout', route.params.plannedId);
  const initialDate = initialRow?.date ?? route.params.date ?? today;
  const [date, setDate] = useState(initialDate);

  function draftPlan(template: WorkoutTemplate): ChangeDraft {
    const plan = initialRow
      ? { ...initialRow, ...template }
      : createPlannedWorkout(template, { id: rowId, date, routineId: null });
    return draftSave(
      'plannedWorkout',
      initialRow,
      date === plan.date ? plan : movePlan(plan, date),
    );
  }

  return (
    <TemplateEditor
      title={initialRow ? 'Edit workout' : 'New workout'}
      saveLabel="Save workout"
      confirmation={initialRow ? 'Workout saved' : `Planned for ${formatDate(date, 'medium')}`}
      initialTemplate={initialRow}
      draftTemplate={draftPlan}
      extraField={<DateButton value={date} onChange={setDate} allowsFuture />}
      isExtraFieldDirty={date !== initialDate}
    />
  );
}
