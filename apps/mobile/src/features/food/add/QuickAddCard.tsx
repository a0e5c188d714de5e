import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { MacroLine } from '../nutrients/MacroLine';

export function QuickAddCard({ food }: { food: PortionedFood }): ReactNode {
  const { formatKcal } = useFormatter();
  return (
    <Card style={styles.card}>
      <CardHeader icon={Zap} tone="calories" title={food.description} />
      <Metric variant="metricLarge">{formatKcal(food.kcal)}</Metric>
      <MacroLine nutrients={food} />
      {food.proteinG === 0 && (
        <Text variant="footnote" color="textSecondary">
          Keep typing for macros, like “450 kcal 30g protein”, or for an amount, like “150g rice”.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
