import { changeStepExercise } from '@workout-meal-log/domain/plans';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { ExercisePicker } from '../../exercises';
import type { EditedStepProps } from './useStepsEditor';

export function StepToolbar({ step, editor }: EditedStepProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row gap="sm">
      <Row gap="sm" flex={1}>
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Move step up"
          isDisabled={step === editor.steps[0]}
          onPress={() => editor.moveStep(step, -1)}
        />
        <IconButton
          icon={ArrowDown}
          accessibilityLabel="Move step down"
          isDisabled={step === editor.steps.at(-1)}
          onPress={() => editor.moveStep(step, 1)}
        />
      </Row>
      {step.kind !== 'rest' && (
        <Button
          variant="secondary"
          size="medium"
          icon={ArrowLeftRight}
          label="Swap"
          accessibilityLabel="Swap exercise"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <IconButton
        icon={Trash}
        color="danger"
        accessibilityLabel="Remove step"
        onPress={() => editor.removeStep(step)}
      />
      {isPickerOpen && (
        <ExercisePicker
          selection="single"
          title="Swap exercise"
          onPick={([exercise]) => editor.updateStep(step, changeStepExercise(step, exercise))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
