import type { Workout, WorkoutType } from '@workout-meal-log/domain/workouts';
import { findKey, lowerCase, upperFirst } from 'es-toolkit';
import { ExerciseType } from 'react-native-health-connect';

type Activity = Pick<Workout, 'type' | 'title'>;

export const EXERCISE_TYPES: Record<WorkoutType, number> = {
  strength: ExerciseType.STRENGTH_TRAINING,
  run: ExerciseType.RUNNING,
  ride: ExerciseType.BIKING,
  yoga: ExerciseType.YOGA,
  hold: ExerciseType.CALISTHENICS,
  other: ExerciseType.OTHER_WORKOUT,
};

const ACTIVITIES = new Map<number, Activity>([
  [ExerciseType.STRENGTH_TRAINING, { type: 'strength', title: 'Strength training' }],
  [ExerciseType.WEIGHTLIFTING, { type: 'strength', title: 'Weightlifting' }],
  [ExerciseType.RUNNING, { type: 'run', title: 'Run' }],
  [ExerciseType.RUNNING_TREADMILL, { type: 'run', title: 'Treadmill run' }],
  [ExerciseType.BIKING, { type: 'ride', title: 'Ride' }],
  [ExerciseType.BIKING_STATIONARY, { type: 'ride', title: 'Indoor ride' }],
  [ExerciseType.YOGA, { type: 'yoga', title: 'Yoga' }],
]);

/** An activity without a type of ours keeps its name: `MARTIAL_ARTS` becomes `Martial arts`. */
export function toActivity(exerciseType: number): Activity {
  const name = findKey(ExerciseType, (value) => value === exerciseType) ?? 'workout';
  return ACTIVITIES.get(exerciseType) ?? { type: 'other', title: upperFirst(lowerCase(name)) };
}
