import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import {
  convertItemToFood,
  type PortionedFood,
  sumNutrients,
} from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useEditedRow } from '../../../account/useLogQuery';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { FormActions } from '../../../components/form/FormActions';
import { FormTextField } from '../../../components/form/FormFields';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { listEditableItems } from '../items/editableItems';
import { ItemsCard } from '../items/ItemsCard';
import { NutrientTotal } from '../nutrients/NutrientTotal';
import { savedMealSchema } from './savedMealForm';
import { useSavedFoodEditor } from './useSavedFoodEditor';

type SavedMealScreenProps = StaticScreenProps<{ savedFoodId?: string; foods?: PortionedFood[] }>;

/** Edits the saved meal `savedFoodId`, or creates one that starts with `foods`. */
export function SavedMealScreen({ route }: SavedMealScreenProps): ReactNode {
  const { rowId, initialRow } = useEditedRow('savedFood', route.params.savedFoodId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedMealSchema),
    defaultValues: {
      name: initialRow?.name ?? '',
      foods: initialRow?.items.map(convertItemToFood) ?? route.params.foods ?? [],
    },
  });
  const { field, fieldState } = useController({ control, name: 'foods' });
  const { value: foods, onChange: setFoods } = field;
  const { discardPrompt, closeForm } = useDiscardGuard(formState.isDirty);
  const { saveFood, actions } = useSavedFoodEditor({
    rowId,
    initialRow,
    defaultKind: 'meal',
    onDone: closeForm,
  });

  return (
    <Screen
      header={<NavigationBar title={initialRow ? 'Edit meal' : 'New meal'} />}
      footerVariant="panel"
      footer={
        <>
          <NutrientTotal nutrients={sumNutrients(foods)} />
          <FormActions {...actions} saveLabel="Save meal" onSave={handleSubmit(saveFood)} />
        </>
      }
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Weekday breakfast" />
      <SectionHeader title="Foods" />
      <ItemsCard
        items={listEditableItems(foods, setFoods)}
        onAdd={(food) => setFoods([...foods, food])}
      />
      <ErrorMessage message={fieldState.error?.message} />
      {discardPrompt}
    </Screen>
  );
}
