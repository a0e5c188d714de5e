import { KCAL_PER_GRAM } from '@workout-meal-log/domain/nutrition';
import { computeFormulaTarget, type TargetInputs } from '@workout-meal-log/domain/targets';
import { UNITS } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { ProgressRing } from '../../components/progress/ProgressRing';
import { ProportionBar } from '../../components/progress/ProportionBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';

export function FirstTargetSummary({ inputs }: { inputs: TargetInputs }): ReactNode {
  const { formatNumber, formatQuantity } = useFormatter();
  const target = computeFormulaTarget(inputs);
  const macros = [
    { name: 'protein', label: 'Protein', weightG: target.proteinG },
    { name: 'carbs', label: 'Carbs', weightG: target.carbsG },
    { name: 'fat', label: 'Fat', weightG: target.fatG },
  ] as const;

  return (
    <>
      <Card style={styles.caloriesCard}>
        <ProgressRing progress={1} color="calories" diameter={208} strokeWidth={16}>
          <Metric variant="metricLarge">{formatNumber(target.kcal)}</Metric>
          <Text color="textSecondary">kcal a day</Text>
        </ProgressRing>
      </Card>
      <Card>
        <Column gap="md">
          <ProportionBar
            height={8}
            segments={macros.map(({ name, weightG }) => ({
              value: weightG * KCAL_PER_GRAM[name],
              color: name,
            }))}
          />
          <Row>
            {macros.map(({ label, weightG }) => (
              <Column key={label} flex={1}>
                <Text variant="footnote" color="textSecondary">
                  {label}
                </Text>
                <Metric variant="metricSmall">{formatQuantity(weightG, UNITS.gram)}</Metric>
              </Column>
            ))}
          </Row>
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  caloriesCard: { alignItems: 'center', paddingVertical: spacing.xxxl },
});
