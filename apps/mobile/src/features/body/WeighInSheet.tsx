import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { DateButton } from '../../components/form/DateButton';
import { FormActions } from '../../components/form/FormActions';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { Sheet } from '../../components/sheet/Sheet';
import type { MeasurementName } from './measurements';
import { OptionalMeasurementFields } from './OptionalMeasurementFields';
import { useWeighInForm } from './useWeighInForm';
import { WeightField } from './WeightField';

type WeighInParams = {
  /** The weigh-in to edit. */
  metricId?: string;
  /** The field that gets the focus instead of the weight. */
  focusedField?: MeasurementName;
};

type WeighInSheetProps = StaticScreenProps<WeighInParams | undefined>;

export function WeighInSheet({ route }: WeighInSheetProps): ReactNode {
  const closeSheet = useCloseScreen();
  const { metricId, focusedField } = route.params ?? {};
  const { control, isNew, actions } = useWeighInForm(metricId, closeSheet);
  return (
    <Sheet
      title="Weigh-in"
      onClose={closeSheet}
      trailing={
        <Controller
          control={control}
          name="date"
          render={({ field }) => <DateButton value={field.value} onChange={field.onChange} />}
        />
      }
      footer={<FormActions {...actions} />}
    >
      <WeightField
        control={control}
        isNew={isNew}
        autoFocus={isNew && !focusedField}
        onSubmit={actions.onSave}
      />
      <OptionalMeasurementFields control={control} focusedField={focusedField} />
    </Sheet>
  );
}
