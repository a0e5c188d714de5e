import type { PlayerStep } from '@workout-meal-log/domain/player';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { useSheetAutoFocus } from '../../../components/sheet/useSheetAutoFocus';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { NotesField } from '../screen/NotesField';

interface ExerciseNotesButtonProps {
  step: PlayerStep;
  exerciseName: string;
}

export function ExerciseNotesButton({ step, exerciseName }: ExerciseNotesButtonProps): ReactNode {
  const dispatch = usePlayerDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const inputRef = useSheetAutoFocus(isSheetOpen);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        icon={NotebookPen}
        accessibilityLabel="Edit exercise notes"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet
          title={exerciseName}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <NotesField
            ref={inputRef}
            label="Exercise notes"
            placeholder="Grip, seat height, how it felt"
            value={step.notes}
            onChange={(notes) =>
              dispatch({ type: 'editStep', stepId: step.id, changes: { notes } })
            }
          />
        </ModalSheet>
      )}
    </>
  );
}
