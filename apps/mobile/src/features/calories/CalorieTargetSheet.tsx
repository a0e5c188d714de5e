import { CALORIE_FLOOR_KCAL } from '@workout-meal-log/domain/targets';
import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useProfile } from '../../account/useProfile';
import { Button } from '../../components/Button';
import { FormActions } from '../../components/form/FormActions';
import { FormNumberField } from '../../components/form/FormFields';
import { MACROS } from '../../components/macros';
import { useCloseScreen } from '../../components/screen/useCloseScreen';
import { SectionFootnote } from '../../components/SectionHeader';
import { Sheet } from '../../components/sheet/Sheet';
import { Column, Row } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { TONES } from '../../theme/tones';
import { computeMacroKcal } from './targetForm';
import { TargetModeField } from './TargetModeField';
import { useTargetForm } from './useTargetForm';

export function CalorieTargetSheet(): ReactNode {
  const { formatKcal } = useFormatter();
  const floorKcal = CALORIE_FLOOR_KCAL[useProfile().sex];
  const closeSheet = useCloseScreen();
  const { control, actions, ...form } = useTargetForm(closeSheet);
  const macroKcal = computeMacroKcal(useWatch({ control }));
  return (
    <Sheet title="Daily target" onClose={closeSheet} footer={<FormActions {...actions} />}>
      <TargetModeField control={control} />
      <FormNumberField
        control={control}
        name="kcal"
        label="Calories"
        unit={UNITS.kilocalorie}
        onChangeText={form.changeKcal}
      />
      <Column gap="sm">
        <Row gap="sm" align="flex-start">
          {MACROS.map(({ field, label, tone }) => (
            <Column key={field} flex={1}>
              <FormNumberField
                control={control}
                name={field}
                label={label}
                labelColor={TONES[tone].text}
                unit={UNITS.gram}
                onChangeText={(text) => form.changeMacro(field, text)}
              />
            </Column>
          ))}
        </Row>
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
