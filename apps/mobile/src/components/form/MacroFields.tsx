import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { NutrientInput } from '../../formatting/nutrientInput';
import { TONES } from '../../theme/tones';
import { MACROS } from '../macros';
import { AdaptiveRow, Column } from '../Stack';
import { FormNumberField } from './FormFields';

/** Needs a `FormProvider`. */
export function MacroFields(): ReactNode {
  const { control } = useFormContext<NutrientInput>();
  return (
    <AdaptiveRow gap="sm" align="flex-start">
      {MACROS.map(({ field, label, tone }) => (
        <Column key={field} flex={1}>
          <FormNumberField
            control={control}
            name={field}
            label={label}
            labelColor={TONES[tone].text}
            placeholder="0"
            unit={UNITS.gram}
          />
        </Column>
      ))}
    </AdaptiveRow>
  );
}
