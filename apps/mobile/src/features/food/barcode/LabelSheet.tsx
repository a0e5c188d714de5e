import { draftSave } from '@workout-meal-log/domain/changes';
import { deriveId } from '@workout-meal-log/domain/fields';
import { createSavedFood, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { useCommit } from '../../../account/useCommit';
import { FormActions } from '../../../components/form/FormActions';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { SheetMessage } from '../../../components/sheet/Sheet';
import { DefinitionFields } from '../editor/DefinitionFields';
import { useDefinitionForm } from '../editor/useDefinitionForm';
import { useCustomFood } from '../saved/useSavedFoods';

interface LabelSheetProps {
  title: string;
  /** `null` for an invalid code, which cannot be remembered. */
  barcode: string | null;
  initialFood: PortionedFood | null;
  onSubmit: (food: PortionedFood) => void;
  onCancel: () => void;
}

/** Takes the values of a product's label, and remembers them as a custom food. */
export function LabelSheet({
  title,
  barcode,
  initialFood,
  onSubmit,
  onCancel,
}: LabelSheetProps): ReactNode {
  const form = useDefinitionForm({ ...initialFood, barcode });
  const customFood = useCustomFood(barcode);
  const { commit, commitError } = useCommit();

  function submitLabel(food: PortionedFood): void {
    if (barcode !== null) {
      const id = customFood?.id ?? deriveId('barcodeFood', barcode);
      const savedFood = createSavedFood(food, { id, kind: 'custom' });
      if (!commit([draftSave('savedFood', customFood, savedFood)])) return;
    }
    onSubmit(food);
  }

  return (
    <ModalSheet
      title={title}
      onClose={onCancel}
      footer={
        <FormActions
          saveLabel="Use these values"
          onSave={form.handleSubmit(submitLabel)}
          errorMessage={commitError}
        />
      }
    >
      <SheetMessage>
        {barcode === null
          ? 'This barcode isn’t valid. Scan it again, or enter one serving from the label.'
          : 'Enter one serving from the label. It will be remembered for this barcode.'}
      </SheetMessage>
      <DefinitionFields form={form} />
    </ModalSheet>
  );
}
