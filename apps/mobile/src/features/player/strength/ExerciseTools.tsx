import type { Exercise } from '@workout-meal-log/domain/exercises';
import { MAX_SET_COUNT } from '@workout-meal-log/domain/plans';
import type { SetEntry } from '@workout-meal-log/domain/player';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/form/Chip';
import { CompactText } from '../../../components/largeText';
import { spacing } from '../../../theme/tokens';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { ExerciseNotesButton } from './ExerciseNotesButton';
import { PlateCalculatorButton } from './PlateCalculator';
import { RestDurationButton } from './RestDurationButton';

interface ExerciseToolsProps {
  entry: SetEntry;
  exercise: Exercise;
  isRpeVisible: boolean;
  onToggleRpe: () => void;
}

export function ExerciseTools({ entry, exercise, ...props }: ExerciseToolsProps): ReactNode {
  const dispatch = usePlayerDispatch();
  const { step, set } = entry;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.tools}
    >
      <CompactText>
        <Button
          variant="secondary"
          size="medium"
          icon={Plus}
          label="Add set"
          isDisabled={step.sets.length >= MAX_SET_COUNT}
          onPress={() => dispatch({ type: 'addSet', stepId: step.id })}
          style={styles.addButton}
        />
        <RestDurationButton step={step} />
        <Chip
          role="checkbox"
          label="RPE"
          isSelected={props.isRpeVisible}
          onPress={props.onToggleRpe}
        />
        {exercise.equipment === 'barbell' && <PlateCalculatorButton set={set} />}
        <ExerciseNotesButton step={step} exerciseName={exercise.name} />
      </CompactText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screenMargin, marginTop: -spacing.xs },
  tools: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.screenMargin },
  addButton: { flexGrow: 1, paddingHorizontal: spacing.md },
});
