import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormNumberField, FormTextField } from '../../../components/form/FormFields';
import { MacroFields } from '../../../components/form/MacroFields';
import { AdaptiveRow, Column } from '../../../components/Stack';
import type { DefinitionForm } from './useDefinitionForm';

export function DefinitionFields({ form }: { form: DefinitionForm }): ReactNode {
  const { control } = form;
  return (
    <FormProvider {...form}>
      <FormTextField control={control} name="description" label="Name" placeholder="What is it?" />
      <FormNumberField
        control={control}
        name="kcal"
        label="Calories"
        labelColor="caloriesText"
        unit={UNITS.kilocalorie}
      />
      <MacroFields />
      <AdaptiveRow gap="sm" align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name="portionLabel"
            label="Portion (optional)"
            placeholder="1 bowl"
            autoCapitalize="none"
          />
        </Column>
        <Column flex={1}>
          <FormNumberField
            control={control}
            name="portionWeightG"
            label="Weight (optional)"
            unit={UNITS.gram}
          />
        </Column>
      </AdaptiveRow>
    </FormProvider>
  );
}
