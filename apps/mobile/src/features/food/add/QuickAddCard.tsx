import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { QUICK_ADD_DESCRIPTION } from '../search/quickAdd';

export function QuickAddCard({ kcal }: { kcal: number }): ReactNode {
  const { formatKcal } = useFormatter();
  return (
    <Card style={styles.card}>
      <CardHeader icon={Zap} tone="calories" title={QUICK_ADD_DESCRIPTION} />
      <Metric variant="metricLarge">{formatKcal(kcal)}</Metric>
      <Text variant="footnote" color="textSecondary">
        For an amount, keep typing: “150 g rice”.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
