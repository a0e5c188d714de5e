import { zodResolver } from '@hookform/resolvers/zod';
import { draftSave } from '@workout-meal-log/domain/changes';
import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import { type Control, useForm } from 'react-hook-form';

import { useCommit } from '../../../account/useCommit';
import { useEditedRow } from '../../../account/useLogQuery';
import { useExercises } from '../useExercises';
import { createCustomExerciseFormSchema, createDefaultExercise } from './customExerciseForm';

export type CustomExerciseControl = Control<CustomExercise, unknown, CustomExercise>;

interface CustomExerciseFormOptions {
  exerciseId?: string;
  initialName?: string;
  /** The toast after a save. */
  confirmation?: string;
}

interface CustomExerciseForm {
  control: CustomExerciseControl;
  isNew: boolean;
  isDirty: boolean;
  commitError: string | null;
  saveExercise: (onSaved: (exercise: CustomExercise) => void) => Promise<void>;
  archiveExercise: (onArchived: () => void) => void;
}

export function useCustomExerciseForm({
  exerciseId,
  initialName = '',
  confirmation,
}: CustomExerciseFormOptions): CustomExerciseForm {
  const { exercises } = useExercises();
  const { commit, commitError } = useCommit();
  const { rowId, initialRow } = useEditedRow('customExercise', exerciseId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCustomExerciseFormSchema(exercises)),
    defaultValues: initialRow ?? createDefaultExercise(rowId, initialName),
  });

  function saveExercise(onSaved: (exercise: CustomExercise) => void): Promise<void> {
    const submitForm = handleSubmit((exercise) => {
      const drafts = [draftSave('customExercise', initialRow, exercise)];
      if (commit(drafts, { confirmation })) onSaved(exercise);
    });
    return submitForm();
  }

  function archiveExercise(onArchived: () => void): void {
    if (!initialRow) return;
    const drafts = [draftSave('customExercise', initialRow, { ...initialRow, isArchived: true })];
    if (commit(drafts, { confirmation: 'Exercise deleted' })) onArchived();
  }

  return {
    control,
    isNew: initialRow === null,
    isDirty: formState.isDirty,
    commitError,
    saveExercise,
    archiveExercise,
  };
}
