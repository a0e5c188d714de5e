import { COMMON_PORTION_FACTORS, setPortionFactor } from '@workout-meal-log/domain/nutrition';
import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { Chip } from '../../../components/form/Chip';
import { MacroFields } from '../../../components/form/MacroFields';
import { Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { formatPortionCount } from '../nutrients/describePortion';
import { AmountField } from './AmountField';
import { CaloriesField } from './CaloriesField';
import type { PortionForm } from './usePortionForm';

/** The amount of a food and the nutrients that follow from it. */
export function PortionFields({ form }: { form: PortionForm }): ReactNode {
  const formatter = useFormatter();
  const { errors } = useFormState({ control: form.methods.control });
  return (
    <FormProvider {...form.methods}>
      <CaloriesField>
        <AmountField form={form} />
      </CaloriesField>
      <ErrorMessage message={errors.amount?.message} />
      <Row role="radiogroup" aria-label="Portion" gap="sm" style={styles.chips}>
        {COMMON_PORTION_FACTORS.map((factor) => (
          <Chip
            key={factor}
            label={formatPortionCount(factor, formatter)}
            isSelected={factor === form.food.portionFactor}
            onPress={() => form.updateFood((food) => setPortionFactor(food, factor))}
            style={styles.chip}
          />
        ))}
      </Row>
      <MacroFields />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
  chip: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
});
