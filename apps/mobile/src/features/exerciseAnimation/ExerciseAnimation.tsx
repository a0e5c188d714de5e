import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';

interface ExerciseAnimationProps {
  exercise: Exercise;
  height: number;
}

/** A whole card: the looping figure, with its own button that opens `ExerciseGuide`. */
export function ExerciseAnimation({ exercise, height }: ExerciseAnimationProps): ReactNode {
  return (
    <Card style={[styles.card, { height }]}>
      <IconBadge icon={WORKOUT_TYPE_ICONS[exercise.category]} tone="training" size="large" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center' } });
