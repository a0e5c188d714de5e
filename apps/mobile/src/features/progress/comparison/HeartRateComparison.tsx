import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { Card, CardHeader } from '../../../components/Card';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { AdaptiveRow, Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { HeartRateChart } from '../workoutDetail/HeartRateChart';
import type { SessionPair } from './useSession';

/** Renders nothing unless a session has a heart-rate series. */
export function HeartRateComparison({ earlier, later }: SessionPair): ReactNode {
  const { formatDate } = useFormatter();
  const series = [earlier, later].flatMap((session) => {
    const { heartRateSummary, workout } = session;
    if (!heartRateSummary || heartRateSummary.points.length < 2) return [];
    const color = session === later ? 'heartRate' : 'chartReference';
    return {
      ...heartRateSummary,
      kind: 'line',
      color,
      label: formatDate(workout.date, 'short'),
    } as const;
  });
  if (series.length === 0) return null;

  const averages = series.map(({ label, averageBpm }) => `${label}: average ${averageBpm} bpm`);
  return (
    <Card>
      <Column gap="sm">
        <AdaptiveRow gap="sm">
          <Column flex={1}>
            <CardHeader icon={HeartPulse} tone="heartRate" title="Heart rate, bpm" />
          </Column>
          <ChartLegend items={series} />
        </AdaptiveRow>
        <HeartRateChart
          accessibilityLabel={`Heart rate. ${averages.join('. ')}`}
          series={[...series].reverse()}
        />
      </Column>
    </Card>
  );
}
