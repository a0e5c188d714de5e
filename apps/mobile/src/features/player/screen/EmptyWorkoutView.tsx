import type { PlayerState } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { AddExerciseButton } from '../overview/AddExerciseButton';
import { PlayerHeader } from './PlayerHeader';

export function EmptyWorkoutView({ state }: { state: PlayerState }): ReactNode {
  return (
    <Screen header={<PlayerHeader state={state} />} footer={<AddExerciseButton state={state} />}>
      <EmptyState
        icon={WORKOUT_TYPE_ICONS[state.type]}
        tone="training"
        title="The clock is running"
        message="Add your first exercise. Its sets are filled in from the last time you did it."
      />
    </Screen>
  );
}
