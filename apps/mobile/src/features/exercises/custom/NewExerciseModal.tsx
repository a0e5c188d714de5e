import type { CustomExercise } from '@workout-meal-log/domain/exercises';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { FormActions } from '../../../components/form/FormActions';
import { FullScreenModal } from '../../../components/screen/FullScreenModal';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { Text } from '../../../components/Text';
import { CustomExerciseFields } from './CustomExerciseFields';
import { useCustomExerciseForm } from './useCustomExerciseForm';

interface NewExerciseModalProps {
  initialName?: string;
  onCreate: (exercise: CustomExercise) => void;
  onClose: () => void;
}

/**
 * The custom exercise form above the picker, where a route would open behind the picker's Modal.
 * The discard question is a footer panel, because iOS cannot dismiss two Modals at once.
 */
export function NewExerciseModal({
  initialName,
  onCreate,
  onClose,
}: NewExerciseModalProps): ReactNode {
  const { control, isDirty, commitError, saveExercise } = useCustomExerciseForm({ initialName });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Text role="alert" variant="headline" align="center">
        Discard this exercise?
      </Text>
      <Button variant="destructive" label="Discard exercise" onPress={onClose} />
      <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
    </>
  ) : (
    <FormActions
      saveLabel="Save exercise"
      onSave={() => saveExercise(onCreate)}
      errorMessage={commitError}
    />
  );

  return (
    <FullScreenModal onClose={requestClose}>
      <Screen
        header={<NavigationBar title="New exercise" onDismiss={requestClose} />}
        footer={footer}
        footerVariant={isConfirmingDiscard ? 'panel' : 'plain'}
      >
        <CustomExerciseFields control={control} />
      </Screen>
    </FullScreenModal>
  );
}
