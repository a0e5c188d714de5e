import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../../../components/exerciseLabels';
import { ListRow } from '../../../components/list/ListRow';
import { Row } from '../../../components/Stack';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { joinDetails } from '../../../formatting/joinDetails';
import { ExerciseThumbnail, THUMBNAIL_SIZE } from '../../exerciseAnimation';

/** `Barbell · Chest`, `Yoga · Hamstrings` or `Custom · Machine · Lats` */
function describeExercise({ origin, category, equipment, primaryMuscles }: Exercise): string {
  const [mainMuscle] = primaryMuscles;
  return joinDetails([
    origin === 'custom' && 'Custom',
    category === 'strength' ? EQUIPMENT_LABELS[equipment] : WORKOUT_TYPE_LABELS[category],
    mainMuscle && MUSCLE_LABELS[mainMuscle],
  ]);
}

interface ExerciseRowProps {
  exercise: Exercise;
  /** Defaults to the equipment and main muscle. */
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ExerciseRow({
  exercise,
  subtitle,
  trailing,
  ...props
}: ExerciseRowProps): ReactNode {
  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle ?? describeExercise(exercise)}
      leading={<ExerciseThumbnail exercise={exercise} />}
      trailing={<Row style={styles.trailing}>{trailing}</Row>}
      {...props}
    />
  );
}

// The separator is drawn on the row's content, so that content must be as tall as the thumbnail.
const styles = StyleSheet.create({ trailing: { minHeight: THUMBNAIL_SIZE } });
