import { countSets, type PlayerState } from '@workout-meal-log/domain/player';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { FinishButton } from '../finish/FinishButton';
import { TapGuard } from '../footer/TapGuard';
import { AddExerciseButton } from '../overview/AddExerciseButton';
import { StepList } from '../overview/StepList';
import { PlayerHeader } from './PlayerHeader';
import { WorkoutNotesField } from './WorkoutNotesField';

export function AllSetsDoneView({ state }: { state: PlayerState }): ReactNode {
  const setNoun = state.type === 'yoga' ? 'poses' : 'sets';
  return (
    <Screen
      header={<PlayerHeader state={state} />}
      footer={
        <TapGuard>
          <AddExerciseButton state={state} />
          <FinishButton state={state} placement="footer" />
        </TapGuard>
      }
    >
      <EmptyState
        icon={Check}
        tone="training"
        title={countSets(state, 'skipped') === 0 ? `All ${setNoun} done` : `No ${setNoun} left`}
        message="Finish to save this workout, or add another exercise."
      />
      <StepList state={state} />
      <WorkoutNotesField value={state.notes} />
    </Screen>
  );
}
