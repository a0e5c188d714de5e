import type { Exercise } from '@workout-meal-log/domain/exercises';
import { MAX_STEP_COUNT } from '@workout-meal-log/domain/plans';
import { createAddedStep, type PlayerState } from '@workout-meal-log/domain/player';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useAccount } from '../../../account/AccountContext';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/toast/ToastContext';
import { ExercisePicker } from '../../exercises';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { readLastSets } from '../store/startWorkout';

export function AddExerciseButton({ state }: { state: PlayerState }): ReactNode {
  const { database } = useAccount().log;
  const dispatch = usePlayerDispatch();
  const showToast = useShowToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFirstExercise = state.steps.length === 0;

  function addExercises(exercises: Exercise[]): void {
    const steps = exercises.map((exercise) =>
      createAddedStep(exercise, readLastSets(database, exercise.id)),
    );
    dispatch({ type: 'addSteps', steps });
    if (state.steps.length + steps.length > MAX_STEP_COUNT) {
      showToast({ message: `A workout holds at most ${MAX_STEP_COUNT} exercises`, isError: true });
    }
  }

  return (
    <>
      <Button
        variant={isFirstExercise ? 'training' : 'secondary'}
        icon={Plus}
        label="Add exercise"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ExercisePicker
          // A single choice needs no confirming tap, so the first set starts sooner.
          selection={isFirstExercise ? 'single' : 'multiple'}
          onPick={addExercises}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
