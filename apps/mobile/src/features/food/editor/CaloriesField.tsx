import { UNITS } from '@workout-meal-log/domain/units';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { InlineNumberInput } from '../../../components/form/InlineNumberInput';
import { AdaptiveRow, Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { NutrientInput } from '../../../formatting/nutrientInput';
import { spacing } from '../../../theme/tokens';

/** Needs a `FormProvider`. `children` appear at the end of the row. */
export function CaloriesField({ children }: PropsWithChildren): ReactNode {
  const { field, fieldState } = useController<NutrientInput>({ name: 'kcal' });
  return (
    <Column gap="xxs">
      <Text variant="footnoteStrong" color="caloriesText" style={styles.label}>
        Calories
      </Text>
      <AdaptiveRow gap="md" justify="space-between">
        <Row align="baseline">
          <InlineNumberInput
            aria-label="Calories"
            variant="metricLarge"
            inputMode="numeric"
            value={field.value}
            onChangeText={field.onChange}
          />
          <Text color="textSecondary">{UNITS.kilocalorie.symbol}</Text>
        </Row>
        {children}
      </AdaptiveRow>
      <ErrorMessage message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
