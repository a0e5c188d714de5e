import type { Exercise } from '@workout-meal-log/domain/exercises';
import { createReplacementStep, type PlayerStep } from '@workout-meal-log/domain/player';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../account/AccountContext';
import { ConfirmationSheet } from '../../../components/sheet/ConfirmationSheet';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { ExercisePicker } from '../../exercises';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { readLastSets } from '../store/startWorkout';
import { ActionTile } from './ActionTile';

interface StepActionsProps {
  step: PlayerStep;
  isFirst: boolean;
  isLast: boolean;
  onSwap?: () => void;
}

function SwapTile({ step, onSwap }: Pick<StepActionsProps, 'step' | 'onSwap'>): ReactNode {
  const { database } = useAccount().log;
  const dispatch = usePlayerDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function swapExercise(exercise: Exercise): void {
    const replacement = createReplacementStep(step, exercise, readLastSets(database, exercise.id));
    dispatch({ type: 'swapStep', stepId: step.id, replacement });
    onSwap?.();
  }

  return (
    <>
      <ActionTile
        icon={ArrowLeftRight}
        label="Swap"
        isDisabled={step.kind === 'rest'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ExercisePicker
          selection="single"
          title="Swap exercise"
          replacedExerciseId={step.exerciseId}
          onPick={([exercise]) => swapExercise(exercise)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Asks first when completed sets would be lost. */
function RemoveTile({ step }: { step: PlayerStep }): ReactNode {
  const { formatCount } = useFormatter();
  const dispatch = usePlayerDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const doneCount = step.sets.filter(({ status }) => status === 'done').length;
  const needsConfirmation = doneCount > 0 && step.kind !== 'rest';
  const removeStep = (): void => dispatch({ type: 'removeStep', stepId: step.id });

  return (
    <>
      <ActionTile
        icon={Trash2}
        label="Remove"
        color="danger"
        onPress={needsConfirmation ? () => setIsConfirming(true) : removeStep}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Remove this exercise?"
          message={`Its ${formatCount(doneCount, 'completed set')} won’t be saved.`}
          confirmLabel="Remove exercise"
          cancelLabel="Keep it"
          onConfirm={removeStep}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Shown in place instead of in a menu, so that a step can be moved several times in a row. */
export function StepActions({ step, isFirst, isLast, onSwap }: StepActionsProps): ReactNode {
  const dispatch = usePlayerDispatch();
  const { id: stepId, isLinkedToNext } = step;
  const moveStep = (offset: 1 | -1): void => dispatch({ type: 'moveStep', stepId, offset });

  function toggleLink(): void {
    dispatch({ type: 'linkStep', stepId, isLinkedToNext: !isLinkedToNext });
  }

  return (
    <Row gap="xs" align="stretch" style={styles.actions}>
      <ActionTile
        icon={ArrowUp}
        label="Earlier"
        isDisabled={isFirst}
        onPress={() => moveStep(-1)}
      />
      <ActionTile icon={ArrowDown} label="Later" isDisabled={isLast} onPress={() => moveStep(1)} />
      <SwapTile step={step} onSwap={onSwap} />
      <ActionTile
        icon={isLinkedToNext ? Link2Off : Link2}
        label={isLinkedToNext ? 'Unlink' : 'Superset'}
        isDisabled={isLast}
        onPress={toggleLink}
      />
      <RemoveTile step={step} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { paddingRight: spacing.sm, paddingBottom: spacing.md },
});
