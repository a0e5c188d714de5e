import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { useCommit } from '../../../account/useCommit';
import { FormActions } from '../../../components/form/FormActions';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { PortionFields } from '../editor/PortionFields';
import { usePortionForm } from '../editor/usePortionForm';
import { FavoriteButton } from '../saved/FavoriteButton';
import type { Plate } from './usePlate';

interface PortionSheetProps {
  food: PortionedFood;
  plate: Plate;
  onClose: () => void;
}

/** Chooses how much of `food` goes on the plate. */
export function PortionSheet({ food, plate, onClose }: PortionSheetProps): ReactNode {
  const form = usePortionForm(food);
  const { commit, commitError } = useCommit();

  function submitFood(adjustedFood: PortionedFood): void {
    plate.putFood(adjustedFood);
    onClose();
  }

  return (
    <ModalSheet
      title={food.description}
      onClose={onClose}
      trailing={<FavoriteButton form={form} onToggle={commit} />}
      footer={
        <FormActions
          saveLabel={plate.findFood(food) ? 'Update plate' : 'Add to plate'}
          onSave={form.methods.handleSubmit(submitFood)}
          errorMessage={commitError}
        />
      }
    >
      <PortionFields form={form} />
    </ModalSheet>
  );
}
