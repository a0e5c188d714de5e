import type { Exercise } from '@workout-meal-log/domain/exercises';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ConfirmationSheet } from '../../../components/sheet/ConfirmationSheet';
import { ExercisePicker } from '../../exercises';

interface ExerciseActionsProps {
  exercise: Exercise;
  onSwap: (replacement: Exercise) => void;
  onRemove: () => void;
}

/** Two buttons instead of a menu, because iOS cannot present the picker while a menu is dismissed. */
export function ExerciseActions({ exercise, onSwap, onRemove }: ExerciseActionsProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'swap' | 'remove' | null>(null);
  return (
    <>
      <IconButton
        variant="plain"
        icon={ArrowLeftRight}
        color="textSecondary"
        accessibilityLabel={`Swap ${exercise.name}`}
        onPress={() => setOpenDialog('swap')}
      />
      <IconButton
        variant="plain"
        icon={Trash}
        color="textSecondary"
        accessibilityLabel={`Remove ${exercise.name}`}
        onPress={() => setOpenDialog('remove')}
      />
      {openDialog === 'swap' && (
        <ExercisePicker
          selection="single"
          title="Swap exercise"
          replacedExerciseId={exercise.id}
          onPick={([replacement]) => onSwap(replacement)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'remove' && (
        <ConfirmationSheet
          title={`Remove ${exercise.name}?`}
          message="Its sets are removed from this workout."
          confirmLabel="Remove exercise"
          cancelLabel="Keep it"
          onConfirm={onRemove}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
