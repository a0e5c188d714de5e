import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { type ReactNode, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useAccount } from '../../../account/AccountContext';
import { useCommit } from '../../../account/useCommit';
import { useEditedRow } from '../../../account/useLogQuery';
import type { FormActionsProps } from '../../../components/form/FormActions';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import {
  draftNewWorkout,
  draftWorkoutDeletion,
  draftWorkoutUpdate,
} from '../../../database/workoutDrafts';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useServices } from '../../../services/ServicesContext';
import { readNewRecords } from '../../records';
import {
  createDefaultWorkout,
  createWorkoutFormSchema,
  createWorkoutInput,
  type WorkoutInput,
} from './workoutForm';

export type WorkoutControl = Control<WorkoutInput, unknown, Workout>;

interface WorkoutFormOptions {
  /** The workout to edit. */
  workoutId?: string;
  /** The date of a new workout. Defaults to today. */
  date?: LocalDate;
}

interface WorkoutForm {
  control: WorkoutControl;
  initialWorkout: Workout;
  isNew: boolean;
  actions: FormActionsProps;
  discardPrompt: ReactNode;
}

export function useWorkoutForm({ workoutId, date }: WorkoutFormOptions = {}): WorkoutForm {
  const navigation = useNavigation();
  const { database } = useAccount().log;
  const { clock } = useServices();
  const formatter = useFormatter();
  const { commit, commitError } = useCommit();
  const { rowId, initialRow } = useEditedRow('workout', workoutId);
  const [initialWorkout] = useState(
    () =>
      initialRow ??
      createDefaultWorkout(rowId, date ?? formatter.today, clock.getNow(), formatter.timeZone),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createWorkoutFormSchema(initialWorkout, formatter)),
    defaultValues: createWorkoutInput(initialWorkout, formatter),
  });
  const { discardPrompt, closeForm } = useDiscardGuard(formState.isDirty);

  function createWorkout(workout: Workout): void {
    if (!commit(draftNewWorkout(database, workout), { confirmation: 'Workout saved' })) return;
    closeForm();
    if (readNewRecords(database, workout.id).length > 0) {
      navigation.navigate('WorkoutSummary', { workoutId: workout.id });
    }
  }

  function updateWorkout(workout: Workout): void {
    const drafts = draftWorkoutUpdate(database, initialWorkout, workout);
    if (commit(drafts, { confirmation: 'Workout saved' })) closeForm();
  }

  function deleteWorkout(): void {
    const drafts = draftWorkoutDeletion(database, initialWorkout);
    if (commit(drafts, { confirmation: 'Workout deleted' })) closeForm();
  }

  const isNew = initialRow === null;
  return {
    control,
    initialWorkout,
    isNew,
    discardPrompt,
    actions: {
      saveLabel: 'Save workout',
      onSave: handleSubmit(isNew ? createWorkout : updateWorkout),
      onDelete: isNew ? undefined : deleteWorkout,
      errorMessage: commitError,
    },
  };
}
