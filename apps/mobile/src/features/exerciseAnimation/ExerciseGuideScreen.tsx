import type { StaticScreenProps } from '@react-navigation/native';
import { resolveExercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';

import { useRow } from '../../account/useLogQuery';
import { EmptyState } from '../../components/EmptyState';
import { describeMuscles } from '../../components/exerciseLabels';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';

export function ExerciseGuideScreen({
  route,
}: StaticScreenProps<{ exerciseId: string }>): ReactNode {
  const { exerciseId } = route.params;
  const exercise = resolveExercise(exerciseId, useRow('customExercise', exerciseId));
  return (
    <Screen
      header={
        <NavigationBar
          dismissIcon="close"
          title={exercise.name}
          subtitle={describeMuscles(exercise)}
        />
      }
    >
      <EmptyState
        icon={WORKOUT_TYPE_ICONS[exercise.category]}
        tone="training"
        title="No animation"
        message={exercise.steps.join('\n')}
      />
    </Screen>
  );
}
