import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useControlColor } from '../../components/SurfaceContext';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';
import { radius } from '../../theme/tokens';

const DEFAULT_SIZE = 52;

interface ExerciseThumbnailProps {
  exercise: Exercise;
  size?: number;
  /** `plain` has no background. */
  variant?: 'filled' | 'plain';
}

/** Decorative: the row beside it names the exercise. */
export function ExerciseThumbnail({
  exercise,
  size = DEFAULT_SIZE,
  variant = 'filled',
}: ExerciseThumbnailProps): ReactNode {
  const backgroundColor = useControlColor();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size },
        variant === 'filled' && { backgroundColor },
      ]}
    >
      <Icon glyph={WORKOUT_TYPE_ICONS[exercise.category]} size="large" color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
