import type { WeighIn } from '@workout-meal-log/domain/body';
import { toDisplayValue } from '@workout-meal-log/domain/units';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { Card, CardHeader } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { computeUnlabelledAxis } from '../../components/charts/valueAxis';
import { useFormatter } from '../../formatting/FormatterContext';
import { MIN_WEIGHT_AXIS_SPAN_KG } from '../body';

const CHART_HEIGHT = 204;

/** `weights` holds today's weight, then one for each week. */
export function ProjectedWeightCard({ weights }: { weights: WeighIn[] }): ReactNode {
  const { units, formatValue, formatNumber, formatDate } = useFormatter();
  const { symbol } = units.weight;
  const points = weights.map(({ date, weightKg }, week) => ({
    x: week,
    y: toDisplayValue(weightKg, units.weight),
    text: formatValue(weightKg, units.weight, { fractionDigits: 1 }),
    dateText: week === 0 ? 'Today' : formatDate(date, 'short'),
  }));
  const minSpan = toDisplayValue(MIN_WEIGHT_AXIS_SPAN_KG, units.weight);
  const values = points.map(({ y }) => y);
  const summaries = points.map(({ dateText, text }) => `${dateText} ${text} ${symbol}`);
  const evenWeekPoints = points.filter(({ x }) => x % 2 === 0);

  return (
    <Card>
      <CardHeader
        icon={Weight}
        tone="body"
        title="Projected weight"
        detail={`Eating at target, ${symbol}`}
      />
      <LineChart
        accessibilityLabel={`Projected weight: ${summaries.join(', ')}`}
        height={CHART_HEIGHT}
        series={[
          { kind: 'line', points: points.slice(0, 1), color: 'body', markers: 'all' },
          { kind: 'dotted', points, color: 'body', markers: 'all' },
        ]}
        pointLabels={points.map(({ x, y, text }) => ({
          x,
          y,
          text,
          color: 'bodyText',
          isStrong: x === 0,
        }))}
        xLabels={evenWeekPoints.map(({ x, dateText }) => ({ x, text: dateText }))}
        yAxis={computeUnlabelledAxis(values, minSpan)}
        formatYLabel={formatNumber}
      />
    </Card>
  );
}
