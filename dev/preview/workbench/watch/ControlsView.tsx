import {
  canFinish,
  canPause,
  getCurrentSet,
  type WatchWorkout,
} from '@workout-meal-log/domain/watch';
import { Column, Row } from '@workout-meal-log/mobile/src/components/Stack';
import { type ReactNode, useState } from 'react';

import { ActionButton, Caption, dispatchAction, DispatchButton, WatchText } from './watchControls';

interface ControlsViewProps {
  workout: WatchWorkout;
  /** Called after an action that continues the workout. */
  onContinue: () => void;
}

export function ControlsView({ workout, onContinue }: ControlsViewProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isPaused = workout.progress.pausedAtMs !== null;

  function renderContinueButton(label: string, type: 'play' | 'pause' | 'skip'): ReactNode {
    function handlePress(): void {
      dispatchAction({ type });
      onContinue();
    }
    return (
      <Column flex={1}>
        <ActionButton label={label} variant="secondary" onPress={handlePress} />
      </Column>
    );
  }

  if (isConfirmingDiscard) {
    return (
      <Column flex={1} gap="sm" justify="center">
        <WatchText variant="headline" align="center">
          Discard this workout?
        </WatchText>
        <Caption align="center">It also ends on your iPhone.</Caption>
        <DispatchButton label="Discard workout" variant="destructive" type="discard" />
        <ActionButton label="Keep going" variant="secondary" onPress={onContinue} />
      </Column>
    );
  }
  return (
    <Column flex={1} gap="sm" justify="center">
      <Row gap="sm">
        {isPaused && renderContinueButton('Resume', 'play')}
        {!isPaused && canPause(workout) && renderContinueButton('Pause', 'pause')}
        {getCurrentSet(workout) && renderContinueButton('Skip', 'skip')}
      </Row>
      {canFinish(workout) && <DispatchButton label="Finish" type="finish" />}
      <ActionButton
        label="Discard"
        variant="destructive"
        onPress={() => setIsConfirmingDiscard(true)}
      />
    </Column>
  );
}
