import { useNavigation } from '@react-navigation/native';
import type { Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import { GarminAttribution } from '../../components/GarminAttribution';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/list/ListRow';
import { WORKOUT_TYPE_ICONS } from '../../components/workoutTypes';
import { useFormatter } from '../../formatting/FormatterContext';
import { useExercises } from '../exercises';
import { describeWorkoutTotal } from './describeWorkout';

interface WorkoutRowProps {
  workout: Workout;
  /** Use `time` in a list of one day's workouts. */
  startFormat?: 'date' | 'time';
}

export function WorkoutRow({ workout, startFormat = 'date' }: WorkoutRowProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  const start =
    startFormat === 'date'
      ? formatter.formatRelativeDate(workout.date)
      : formatter.formatTime(workout.startedAt);
  return (
    <ListRow
      leading={<IconBadge icon={WORKOUT_TYPE_ICONS[workout.type]} tone="training" />}
      title={workout.title}
      subtitle={`${start} · ${formatter.formatDuration(workout.durationSec)}`}
      value={describeWorkoutTotal(workout, getExercise, formatter)}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    >
      <GarminAttribution workout={workout} />
    </ListRow>
  );
}
