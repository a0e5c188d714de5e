import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type Exercise, resolveExercise } from '@workout-meal-log/domain/exercises';
import type { ReactNode } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { useFigureSpec } from '../rendering/useFigureSpec';
import { AnimatedGuide } from './AnimatedGuide';

function EmptyGuide({ exercise }: { exercise: Exercise }): ReactNode {
  const navigation = useNavigation();
  const isCustom = exercise.origin === 'custom';
  return (
    <Screen
      header={<NavigationBar dismissIcon="close" title={exercise.name} />}
      footer={
        isCustom && (
          <Button
            label="Edit exercise"
            onPress={() => navigation.navigate('CustomExercise', { exerciseId: exercise.id })}
          />
        )
      }
    >
      <EmptyState
        icon={WORKOUT_TYPE_ICONS[exercise.category]}
        tone="training"
        title="No animation"
        message={
          isCustom
            ? 'Edit this exercise to borrow the animation and steps of a similar one.'
            : 'You can still log sets for this exercise.'
        }
      />
    </Screen>
  );
}

export function ExerciseGuideScreen({
  route,
}: StaticScreenProps<{ exerciseId: string }>): ReactNode {
  const { exerciseId } = route.params;
  const exercise = resolveExercise(exerciseId, useRow('customExercise', exerciseId));
  const spec = useFigureSpec(exercise);
  if (!spec) return <EmptyGuide exercise={exercise} />;
  return <AnimatedGuide key={exercise.animationId} exercise={exercise} spec={spec} />;
}
