import { WorkoutActivityType } from '@kingstinct/react-native-healthkit';
import type { Workout, WorkoutType } from '@workout-meal-log/domain/workouts';
import { lowerCase, upperFirst } from 'es-toolkit';

type Activity = Pick<Workout, 'type' | 'title'>;

export const ACTIVITY_TYPES: Record<WorkoutType, WorkoutActivityType> = {
  strength: WorkoutActivityType.traditionalStrengthTraining,
  run: WorkoutActivityType.running,
  ride: WorkoutActivityType.cycling,
  yoga: WorkoutActivityType.yoga,
  hold: WorkoutActivityType.coreTraining,
  other: WorkoutActivityType.other,
};

const ACTIVITIES = new Map<WorkoutActivityType, Activity>([
  [
    WorkoutActivityType.traditionalStrengthTraining,
    { type: 'strength', title: 'Strength training' },
  ],
  [
    WorkoutActivityType.functionalStrengthTraining,
    { type: 'strength', title: 'Functional strength' },
  ],
  [WorkoutActivityType.running, { type: 'run', title: 'Run' }],
  [WorkoutActivityType.cycling, { type: 'ride', title: 'Ride' }],
  [WorkoutActivityType.yoga, { type: 'yoga', title: 'Yoga' }],
  [WorkoutActivityType.coreTraining, { type: 'hold', title: 'Core training' }],
]);

// A newer iOS may report a value that the library's enum does not name.
const ACTIVITY_NAMES: Partial<Record<number, string>> = WorkoutActivityType;

/** An activity without a type of ours keeps its name: `martialArts` becomes `Martial arts`. */
export function toActivity(activityType: WorkoutActivityType): Activity {
  const name = ACTIVITY_NAMES[activityType] ?? 'workout';
  return ACTIVITIES.get(activityType) ?? { type: 'other', title: upperFirst(lowerCase(name)) };
}
