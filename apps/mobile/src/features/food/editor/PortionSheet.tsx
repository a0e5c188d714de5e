import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { useCommit } from '../../../account/useCommit';
import { FormActions } from '../../../components/form/FormActions';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { ItemList } from '../items/ItemList';
import { FavoriteButton } from '../saved/FavoriteButton';
import { PortionFields } from './PortionFields';
import { usePortionForm } from './usePortionForm';

interface PortionSheetProps {
  food: PortionedFood;
  submitLabel: string;
  onSubmit: (food: PortionedFood) => void;
  /** Also called after `onSubmit`. */
  onClose: () => void;
}

/** Chooses the amount of a food that is not logged yet. */
export function PortionSheet({
  food,
  submitLabel,
  onSubmit,
  onClose,
}: PortionSheetProps): ReactNode {
  const form = usePortionForm(food);
  const { commit, commitError } = useCommit();

  function submitFood(adjustedFood: PortionedFood): void {
    onSubmit(adjustedFood);
    onClose();
  }

  return (
    <ModalSheet
      title={form.food.description}
      onClose={onClose}
      trailing={<FavoriteButton form={form} onToggle={commit} />}
      footer={
        <FormActions
          saveLabel={submitLabel}
          onSave={form.methods.handleSubmit(submitFood)}
          errorMessage={commitError}
        />
      }
    >
      <PortionFields form={form} />
      <ItemList form={form} />
    </ModalSheet>
  );
}
