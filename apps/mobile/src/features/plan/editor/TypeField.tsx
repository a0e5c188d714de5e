import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { WORKOUT_TYPE_ICONS, WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { WorkoutTypeOptions } from '../../workouts';
import type { TemplateControl } from './templateForm';

export function TypeField({ control }: { control: TemplateControl }): ReactNode {
  const { value: type, onChange } = useController({ control, name: 'type' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType(selectedType: WorkoutType): void {
    onChange(selectedType);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon={WORKOUT_TYPE_ICONS[type]}
        iconColor="training"
        label={WORKOUT_TYPE_LABELS[type]}
        accessibilityLabel={`Workout type: ${WORKOUT_TYPE_LABELS[type]}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title="Workout type" onClose={() => setIsSheetOpen(false)}>
          <WorkoutTypeOptions value={type} onChange={selectType} />
        </ModalSheet>
      )}
    </>
  );
}
