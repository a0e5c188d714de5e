import type { Exercise } from '@workout-meal-log/domain/exercises';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Selectable } from '../../../components/form/Selectable';
import { Icon } from '../../../components/Icon';
import { radius, size } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { ExerciseRow } from './ExerciseRow';

interface SelectableExerciseRowProps {
  exercise: Exercise;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableExerciseRow({
  exercise,
  isSelected,
  onPress,
}: SelectableExerciseRowProps): ReactNode {
  const colors = useColors();
  const markStyle = isSelected
    ? { backgroundColor: colors.actionTraining }
    : { borderWidth: 1.5, borderColor: colors.outline };
  return (
    <Selectable
      role="checkbox"
      accessibilityLabel={exercise.name}
      isSelected={isSelected}
      onPress={onPress}
    >
      <ExerciseRow
        exercise={exercise}
        trailing={
          <View style={[styles.mark, markStyle]}>
            {isSelected && <Icon glyph={Check} size="small" color="onActionTraining" />}
          </View>
        }
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: size.icon.large,
    height: size.icon.large,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
