import { CALORIE_FLOOR_KCAL } from '@workout-meal-log/domain/targets';
import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { useProfile } from '../../account/useProfile';
import { Button } from '../../components/Button';
import { FormActions } from '../../components/form/FormActions';
import { FormNumberField } from '../../components/form/FormFields';
import { MacroFields } from '../../components/form/MacroFields';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { SectionFootnote } from '../../components/SectionHeader';
import { Sheet } from '../../components/sheet/Sheet';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { computeMacroKcal } from './targetForm';
import { TargetModeField } from './TargetModeField';
import { useTargetForm } from './useTargetForm';

export function CalorieTargetSheet(): ReactNode {
  const { formatKcal } = useFormatter();
  const floorKcal = CALORIE_FLOOR_KCAL[useProfile().sex];
  const closeSheet = useCloseScreen();
  const { methods, actions, ...form } = useTargetForm(closeSheet);
  const { control } = methods;
  const macroKcal = computeMacroKcal(useWatch({ control }));
  return (
    <Sheet title="Daily target" onClose={closeSheet} footer={<FormActions {...actions} />}>
      <TargetModeField control={control} />
      <FormNumberField
        control={control}
        name="kcal"
        label="Calories"
        labelColor="caloriesText"
        unit={UNITS.kilocalorie}
        onChangeText={form.changeKcal}
      />
      <Column gap="sm">
        <FormProvider {...methods}>
          <MacroFields />
        </FormProvider>
        <SectionFootnote>
          These macros add up to {formatKcal(macroKcal)}. The lowest target is{' '}
          {formatKcal(floorKcal)}. Earlier days keep their targets.
        </SectionFootnote>
      </Column>
      <Button
        variant="secondary"
        size="medium"
        label={`Use suggested ${formatKcal(form.suggestedKcal)}`}
        onPress={form.applySuggestion}
      />
    </Sheet>
  );
}
