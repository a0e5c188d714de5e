import { useNavigation } from '@react-navigation/native';
import type { Workout } from '@workout-meal-log/domain/workouts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { findSessionToCompare } from './comparisonQueries';
import { useNearbySessions } from './useNearbySessions';

/** Renders nothing for the only workout of its type. */
export function CompareButton({ workout }: { workout: Workout }): ReactNode {
  const navigation = useNavigation();
  const otherWorkout = findSessionToCompare(workout, useNearbySessions(workout));
  if (!otherWorkout) return null;
  return (
    <Button
      variant="secondary"
      size="medium"
      icon={ArrowLeftRight}
      label="Compare"
      onPress={() => navigation.navigate('Compare', { workoutIds: [otherWorkout.id, workout.id] })}
    />
  );
}
