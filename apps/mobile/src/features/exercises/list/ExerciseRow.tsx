import type { Exercise } from '@workout-meal-log/domain/exercises';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../../../components/exerciseLabels';
import { ListRow } from '../../../components/list/ListRow';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { spacing } from '../../../theme/tokens';
import { ExerciseThumbnail } from '../../exerciseAnimation';

/** `Barbell · Chest`, `Yoga · Hamstrings` or `Custom · Machine · Lats` */
function describeExercise({ origin, category, equipment, primaryMuscles }: Exercise): string {
  const [mainMuscle] = primaryMuscles;
  return compact([
    origin === 'custom' && 'Custom',
    category === 'strength' ? EQUIPMENT_LABELS[equipment] : WORKOUT_TYPE_LABELS[category],
    mainMuscle && MUSCLE_LABELS[mainMuscle],
  ]).join(' · ');
}

interface ExerciseRowProps {
  exercise: Exercise;
  /** Defaults to the equipment and main muscle. */
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ExerciseRow({ exercise, subtitle, ...props }: ExerciseRowProps): ReactNode {
  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle ?? describeExercise(exercise)}
      leading={
        <View style={styles.thumbnail}>
          <ExerciseThumbnail exercise={exercise} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { paddingVertical: spacing.md } });
