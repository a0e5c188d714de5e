import type { StaticScreenProps } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { FormActions } from '../../../components/form/FormActions';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { WorkoutTypeOptions } from '../WorkoutTypeOptions';
import { DetailFields } from './DetailFields';
import { NotesFormField } from './NotesFormField';
import { SetsField } from './SetsField';
import { useWorkoutForm } from './useWorkoutForm';

type LogWorkoutScreenProps = StaticScreenProps<
  { workoutId?: string; date?: LocalDate } | undefined
>;

export function LogWorkoutScreen({ route }: LogWorkoutScreenProps): ReactNode {
  const { control, initialWorkout, isNew, actions, discardPrompt } = useWorkoutForm(route.params);
  return (
    <Screen
      header={<NavigationBar title={isNew ? 'Log workout' : 'Edit workout'} dismissIcon="close" />}
      footer={<FormActions {...actions} />}
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => <WorkoutTypeOptions value={field.value} onChange={field.onChange} />}
      />
      <SectionHeader title="Details" />
      <DetailFields control={control} initialWorkout={initialWorkout} />
      <NotesFormField control={control} />
      <SetsField control={control} />
      {discardPrompt}
    </Screen>
  );
}
