import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { DateButton } from '../../components/form/DateButton';
import { FormActions } from '../../components/form/FormActions';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { Sheet } from '../../components/sheet/Sheet';
import { OptionalMeasurementFields } from './OptionalMeasurementFields';
import { useWeighInForm } from './useWeighInForm';
import { WeightField } from './WeightField';

type WeighInSheetProps = StaticScreenProps<{ metricId: string } | undefined>;

export function WeighInSheet({ route }: WeighInSheetProps): ReactNode {
  const closeSheet = useCloseScreen();
  const { control, isNew, actions } = useWeighInForm(route.params?.metricId, closeSheet);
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
      <WeightField control={control} isNew={isNew} onSubmit={actions.onSave} />
      <OptionalMeasurementFields control={control} />
    </Sheet>
  );
}
