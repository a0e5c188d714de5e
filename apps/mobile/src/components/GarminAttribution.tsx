import { getGarminAttribution } from '@workout-meal-log/domain/garmin';
import type { Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';

import { Text } from './Text';

/** Renders nothing for a workout from another source. */
export function GarminAttribution({ workout }: { workout: Workout }): ReactNode {
  const attribution = getGarminAttribution(workout);
  if (attribution === null) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {attribution}
    </Text>
  );
}
