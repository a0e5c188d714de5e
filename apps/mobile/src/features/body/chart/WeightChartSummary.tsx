import type { TrendPoint, WeighIn } from '@workout-meal-log/domain/body';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';
import { describePeriod } from './describePeriod';

interface SummaryTextProps {
  value: string;
  caption: string;
  color?: ColorName;
}

function SummaryText({ value, caption, color }: SummaryTextProps): ReactNode {
  return (
    <Text variant="footnote" color="textSecondary">
      <Text variant="footnoteStrong" color={color}>
        {value}
      </Text>{' '}
      {caption}
    </Text>
  );
}

interface WeightChartSummaryProps {
  trend: TrendPoint[];
  projectedWeight: WeighIn | undefined;
}

/** States the change of the trend over the chart, and the projected weight. */
export function WeightChartSummary({ trend, projectedWeight }: WeightChartSummaryProps): ReactNode {
  const formatter = useFormatter();
  const [firstPoint] = trend;
  const lastPoint = trend.at(-1);
  if (!firstPoint || !lastPoint)
    return <SummaryText value="No weigh-ins" caption="in this period" />;
  if (firstPoint.date === lastPoint.date) return null;

  const changeKg = lastPoint.trendKg - firstPoint.trendKg;
  return (
    <Row justify="space-between" style={styles.summary}>
      <SummaryText
        value={formatter.formatWeight(changeKg, { fractionDigits: 1, isSigned: true })}
        caption={describePeriod(firstPoint.date, lastPoint.date, formatter)}
      />
      {projectedWeight && (
        <SummaryText
          value={formatter.formatWeight(projectedWeight.weightKg, { fractionDigits: 1 })}
          caption={`by ${formatter.formatDate(projectedWeight.date, 'short')}`}
          color="bodyText"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flexWrap: 'wrap', columnGap: spacing.sm } });
