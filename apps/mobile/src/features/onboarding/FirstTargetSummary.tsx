import { computeFormulaTarget, type TargetInputs } from '@workout-meal-log/domain/targets';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { ProgressRing } from '../../components/progress/ProgressRing';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { MacroTargetsCard } from '../calories';

export function FirstTargetSummary({ inputs }: { inputs: TargetInputs }): ReactNode {
  const { formatNumber } = useFormatter();
  const target = computeFormulaTarget(inputs);

  return (
    <>
      <Card style={styles.caloriesCard}>
        <ProgressRing progress={1} color="calories" diameter={208} strokeWidth={16}>
          <Metric variant="metricLarge">{formatNumber(target.kcal)}</Metric>
          <Text color="textSecondary">kcal a day</Text>
        </ProgressRing>
      </Card>
      <MacroTargetsCard target={target} />
    </>
  );
}

const styles = StyleSheet.create({
  caloriesCard: { alignItems: 'center', paddingVertical: spacing.xxxl },
});
