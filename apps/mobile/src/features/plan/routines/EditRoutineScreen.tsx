import type { StaticScreenProps } from '@react-navigation/native';
import { draftSave } from '@workout-meal-log/domain/changes';
import { createRoutine, findStarterRoutine } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';

import { useEditedRow } from '../../../account/useLogQuery';
import { TemplateEditor } from '../editor/TemplateEditor';

type EditRoutineScreenProps = StaticScreenProps<{ routineId: string } | undefined>;

/** Saving a starter routine stores it under the same id, as one of the user's routines. */
export function EditRoutineScreen({ route }: EditRoutineScreenProps): ReactNode {
  const { rowId, initialRow } = useEditedRow('routine', route.params?.routineId);
  const initialTemplate = initialRow ?? findStarterRoutine(rowId) ?? null;
  return (
    <TemplateEditor
      title={initialTemplate ? 'Edit routine' : 'New routine'}
      saveLabel="Save routine"
      confirmation={initialRow ? 'Routine saved' : 'Saved to your routines'}
      initialTemplate={initialTemplate}
      draftTemplate={(template) => draftSave('routine', initialRow, createRoutine(template, rowId))}
    />
  );
}
