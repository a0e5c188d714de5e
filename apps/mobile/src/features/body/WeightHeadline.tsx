import type { TrendPoint } from '@workout-meal-log/domain/body';
import type { ReactNode } from 'react';

import { ChartHeadline } from '../../components/charts/ChartHeadline';
import { useFormatter } from '../../formatting/FormatterContext';
import { formatBodyWeight } from './describeBodyMetric';

interface WeightHeadlineProps {
  lastPoint: TrendPoint;
  selectedPoint: TrendPoint | undefined;
  rateKgPerWeek: number | null;
}

/** Shows the current trend and its rate, or the trend and the weigh-in of the selected point. */
export function WeightHeadline({
  lastPoint,
  selectedPoint,
  rateKgPerWeek,
}: WeightHeadlineProps): ReactNode {
  const formatter = useFormatter();
  const { formatWeight, formatRelativeDate } = formatter;
  const point = selectedPoint ?? lastPoint;
  const detail =
    selectedPoint || rateKgPerWeek === null
      ? { value: formatBodyWeight(point.weightKg, formatter), caption: 'weigh-in' }
      : {
          value: formatWeight(rateKgPerWeek, { fractionDigits: 2, isSigned: true }),
          caption: 'a week',
        };
  return (
    <ChartHeadline
      tone="body"
      title={selectedPoint ? `Weight trend · ${formatRelativeDate(point.date)}` : 'Weight trend'}
      value={formatWeight(point.trendKg, { fractionDigits: 1 })}
      detail={detail}
    />
  );
}
