import { countSets, isEnduranceType, type PlayerState } from '@workout-meal-log/domain/player';
import type { ReactNode } from 'react';

import { ConfirmationSheet } from '../../../components/sheet/ConfirmationSheet';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { usePlayerWrite } from '../hooks/usePlayerDispatch';
import { discardWorkout } from '../store/endWorkout';

interface DiscardSheetProps {
  state: PlayerState;
  onDiscarded?: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

function describeLoss(state: PlayerState, { formatCount }: Formatter): string {
  if (isEnduranceType(state.type)) return `Nothing from this ${state.type} will be saved.`;
  const doneCount = countSets(state, 'done');
  if (doneCount === 0) return 'You haven’t completed a set, so there is nothing to save.';
  return `Your ${formatCount(doneCount, 'completed set')} won’t be saved.`;
}

export function DiscardSheet({ state, onDiscarded, onClose }: DiscardSheetProps): ReactNode {
  const formatter = useFormatter();
  const runWrite = usePlayerWrite();

  function confirmDiscard(): void {
    onClose();
    if (runWrite(discardWorkout)) onDiscarded?.();
  }

  return (
    <ConfirmationSheet
      title="Discard this workout?"
      message={describeLoss(state, formatter)}
      confirmLabel="Discard workout"
      cancelLabel="Keep going"
      onConfirm={confirmDiscard}
      onCancel={onClose}
    />
  );
}
