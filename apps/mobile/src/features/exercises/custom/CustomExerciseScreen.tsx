import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FormActions } from '../../../components/form/FormActions';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { SectionFootnote } from '../../../components/SectionHeader';
import { CustomExerciseFields } from './CustomExerciseFields';
import { useCustomExerciseForm } from './useCustomExerciseForm';

type CustomExerciseScreenProps = StaticScreenProps<
  { exerciseId?: string; initialName?: string } | undefined
>;

export function CustomExerciseScreen({ route }: CustomExerciseScreenProps): ReactNode {
  const form = useCustomExerciseForm({ ...route.params, confirmation: 'Exercise saved' });
  const { discardPrompt, closeForm } = useDiscardGuard(form.isDirty);
  return (
    <Screen
      header={
        <NavigationBar title={form.isNew ? 'New exercise' : 'Edit exercise'} dismissIcon="close" />
      }
      footer={
        <FormActions
          saveLabel="Save exercise"
          onSave={() => form.saveExercise(closeForm)}
          onDelete={form.isNew ? undefined : () => form.archiveExercise(closeForm)}
          errorMessage={form.commitError}
        />
      }
    >
      <CustomExerciseFields control={form.control} />
      {!form.isNew && (
        <SectionFootnote>
          If you delete this exercise, your past workouts and records keep it.
        </SectionFootnote>
      )}
      {discardPrompt}
    </Screen>
  );
}
