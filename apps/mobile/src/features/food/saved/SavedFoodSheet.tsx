import type { StaticScreenProps } from '@react-navigation/native';
import { convertSavedFood } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';

import { useEditedRow } from '../../../account/useLogQuery';
import { FormActions } from '../../../components/form/FormActions';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { Sheet } from '../../../components/sheet/Sheet';
import { DefinitionFields } from '../editor/DefinitionFields';
import { useDefinitionForm } from '../editor/useDefinitionForm';
import { useSavedFoodEditor } from './useSavedFoodEditor';

type SavedFoodSheetProps = StaticScreenProps<{ savedFoodId?: string }>;

/** Edits a favourite or a custom food, or creates a custom food. */
export function SavedFoodSheet({ route }: SavedFoodSheetProps): ReactNode {
  const closeSheet = useCloseScreen();
  const { rowId, initialRow } = useEditedRow('savedFood', route.params.savedFoodId);
  const { saveFood, actions } = useSavedFoodEditor({
    rowId,
    initialRow,
    defaultKind: 'custom',
    onDone: closeSheet,
  });
  const form = useDefinitionForm(initialRow ? convertSavedFood(initialRow) : {});
  return (
    <Sheet
      title={initialRow ? 'Edit food' : 'New food'}
      onClose={closeSheet}
      footer={<FormActions {...actions} onSave={form.handleSubmit(saveFood)} />}
    >
      <DefinitionFields form={form} />
    </Sheet>
  );
}
