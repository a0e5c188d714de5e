import type { PhoneSnapshot, WatchState, WatchWorkout } from '@workout-meal-log/domain/watch';

export interface StepViewProps {
  workout: WatchWorkout;
  units: PhoneSnapshot['units'];
  session: WatchState['session'];
}
