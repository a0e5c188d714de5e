import {
  countSets,
  hasAnythingToLog,
  isEnduranceType,
  type PlayerState,
} from '@workout-meal-log/domain/player';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import type { FinishOptions } from '../store/endWorkout';
import { DiscardSheet } from './DiscardSheet';
import { FinishSheet } from './FinishSheet';
import { useChangedRoutine } from './useChangedRoutine';
import { useFinishWorkout } from './useFinishWorkout';

const BUTTON_PROPS = {
  header: { variant: 'secondary', size: 'medium', label: 'Finish' },
  footer: { variant: 'training', size: 'large', label: 'Finish workout' },
} as const;

interface FinishButtonProps {
  state: PlayerState;
  placement: keyof typeof BUTTON_PROPS;
}

/** Stops the clock of a run, a ride or a hold. `resumeClock` undoes only that pause. */
function useTemporaryPause(state: PlayerState): {
  pauseClock: () => void;
  resumeClock: () => void;
} {
  const dispatch = usePlayerDispatch();
  const [wasRunning, setWasRunning] = useState(false);
  return {
    pauseClock() {
      const isAdvancing = state.timer !== null && state.isAutoAdvancing;
      const isRunning = state.pausedAtMs === null && (isEnduranceType(state.type) || isAdvancing);
      setWasRunning(isRunning);
      if (isRunning) dispatch({ type: 'pause' });
    },
    resumeClock() {
      if (wasRunning) dispatch({ type: 'play' });
    },
  };
}

/** Finishes at once when there is nothing to ask. */
export function FinishButton({ state, placement }: FinishButtonProps): ReactNode {
  const closeScreen = useCloseScreen();
  const finishAndOpenSummary = useFinishWorkout(state.workoutId);
  const changedRoutine = useChangedRoutine(state);
  const { pauseClock, resumeClock } = useTemporaryPause(state);
  const [openSheet, setOpenSheet] = useState<'finish' | 'discard' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
    resumeClock();
  }

  function confirmFinish(options: FinishOptions): void {
    setOpenSheet(null);
    finishAndOpenSummary(options);
  }

  function requestFinish(): void {
    const needsAnswer =
      isEnduranceType(state.type) || changedRoutine !== null || countSets(state, 'pending') > 0;
    Keyboard.dismiss();
    pauseClock();
    if (!hasAnythingToLog(state)) setOpenSheet('discard');
    else if (needsAnswer) setOpenSheet('finish');
    else finishAndOpenSummary();
  }

  return (
    <>
      <Button {...BUTTON_PROPS[placement]} onPress={requestFinish} />
      {openSheet === 'discard' && (
        <DiscardSheet state={state} onDiscarded={closeScreen} onClose={closeSheet} />
      )}
      {openSheet === 'finish' && (
        <FinishSheet
          state={state}
          changedRoutine={changedRoutine}
          onFinish={confirmFinish}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
