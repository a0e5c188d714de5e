import type { Step } from '@workout-meal-log/domain/plans';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { describeStep } from '../describePlan';
import { StepThumbnail } from './StepThumbnail';
import { useStepExercise } from './useStepExercise';

interface StepRowProps extends PropsWithChildren {
  step: Step;
  workoutType: WorkoutType;
  /** Replaces the chevron. */
  actionIcon?: LucideIcon;
  onPress?: () => void;
}

export function StepRow({
  step,
  workoutType,
  actionIcon,
  onPress,
  children,
}: StepRowProps): ReactNode {
  const formatter = useFormatter();
  const exercise = useStepExercise(step);
  return (
    <ListRow
      leading={
        <View style={styles.thumbnail}>
          <StepThumbnail exercise={exercise} />
        </View>
      }
      title={exercise?.name ?? 'Rest'}
      subtitle={describeStep(step, workoutType, exercise, formatter)}
      trailing={actionIcon && <Icon glyph={actionIcon} color="textTertiary" />}
      hasChevron={onPress !== undefined && !actionIcon}
      onPress={onPress}
    >
      {step.notes !== '' && (
        <Text variant="footnote" color="textTertiary">
          {step.notes}
        </Text>
      )}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({ thumbnail: { paddingVertical: 10 } });
