import { draftCreate } from '@workout-meal-log/domain/changes';
import {
  createSavedFood,
  type PortionedFood,
  truncateToName,
} from '@workout-meal-log/domain/nutrition';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useCommit } from '../../../account/useCommit';
import { useEditedRow } from '../../../account/useLogQuery';
import { FormActions } from '../../../components/form/FormActions';
import { Toggle } from '../../../components/form/Toggle';
import { ListRow } from '../../../components/list/ListRow';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { DefinitionFields } from './DefinitionFields';
import { useDefinitionForm } from './useDefinitionForm';

const SAVE_LABEL = 'Save to my foods';

interface ManualFoodSheetProps {
  initialName: string;
  onSubmit: (food: PortionedFood) => void;
  /** Also called after `onSubmit`. */
  onClose: () => void;
}

export function ManualFoodSheet({
  initialName,
  onSubmit,
  onClose,
}: ManualFoodSheetProps): ReactNode {
  const form = useDefinitionForm({ description: upperFirst(truncateToName(initialName.trim())) });
  const { commit, commitError } = useCommit();
  const { rowId } = useEditedRow('savedFood', undefined);
  const [savesCustomFood, setSavesCustomFood] = useState(false);

  function submitFood(food: PortionedFood): void {
    if (savesCustomFood) {
      const customFood = createSavedFood(food, { id: rowId, kind: 'custom' });
      if (!commit([draftCreate('savedFood', customFood)])) return;
    }
    onSubmit(food);
    onClose();
  }

  return (
    <ModalSheet
      title="Manual entry"
      onClose={onClose}
      footer={
        <FormActions
          saveLabel="Add to plate"
          onSave={form.handleSubmit(submitFood)}
          errorMessage={commitError}
        />
      }
    >
      <DefinitionFields form={form} />
      <ListRow
        title={SAVE_LABEL}
        trailing={
          <Toggle
            accessibilityLabel={SAVE_LABEL}
            isOn={savesCustomFood}
            onChange={setSavesCustomFood}
          />
        }
      />
    </ModalSheet>
  );
}
