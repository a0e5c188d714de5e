import type { Exercise } from '@workout-meal-log/domain/exercises';
import { MAIN_EXERCISE_IDS } from '@workout-meal-log/domain/plans';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { ExercisePicker, useExercises } from '../../exercises';

interface AddStepButtonsProps {
  type: WorkoutType;
  onAddExercises: (exercises: [Exercise, ...Exercise[]]) => void;
  onAddRest: () => void;
}

export function AddStepButtons({
  type,
  onAddExercises,
  onAddRest,
}: AddStepButtonsProps): ReactNode {
  const { getExercise } = useExercises();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mainExerciseId = MAIN_EXERCISE_IDS[type];
  const mainExercise = mainExerciseId === undefined ? null : getExercise(mainExerciseId);
  const buttonProps = {
    variant: 'secondary',
    size: 'medium',
    icon: Plus,
    style: styles.button,
  } as const;

  return (
    <Row gap="sm" style={styles.row}>
      {mainExercise && (
        <Button
          {...buttonProps}
          label={WORKOUT_TYPE_LABELS[type]}
          accessibilityLabel={`Add ${mainExercise.name.toLowerCase()}`}
          onPress={() => onAddExercises([mainExercise])}
        />
      )}
      <Button
        {...buttonProps}
        label="Exercise"
        accessibilityLabel="Add exercise"
        onPress={() => setIsPickerOpen(true)}
      />
      <Button {...buttonProps} label="Rest" accessibilityLabel="Add rest" onPress={onAddRest} />
      {isPickerOpen && (
        <ExercisePicker
          selection="multiple"
          initialFilters={{ category: type === 'yoga' || type === 'hold' ? type : null }}
          onPick={onAddExercises}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, button: { flexGrow: 1 } });
