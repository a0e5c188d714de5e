import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { HeartRateSample } from '@workout-meal-log/domain/workouts';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactNode, useMemo, useState } from 'react';

import { Card, CardHeader } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { HeartRateChart } from './HeartRateChart';
import { summarizeHeartRate } from './heartRateSummary';

export function HeartRateCard({ samples }: { samples: HeartRateSample[] }): ReactNode {
  const { formatNumber, formatStopwatch } = useFormatter();
  const { averageBpm, maxBpm, points } = useMemo(() => summarizeHeartRate(samples), [samples]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const detail = selectedPoint?.y
    ? `${formatNumber(selectedPoint.y)} bpm at ${formatStopwatch(selectedPoint.x * SECONDS_PER_MINUTE)}`
    : `Average ${averageBpm} · max ${maxBpm} bpm`;

  return (
    <Card>
      <Column gap="sm">
        <CardHeader icon={HeartPulse} tone="heartRate" title="Heart rate" detail={detail} />
        {points.length > 1 && (
          <HeartRateChart
            accessibilityLabel={`Heart rate. ${detail}`}
            series={[{ kind: 'area', color: 'heartRate', points }]}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
      </Column>
    </Card>
  );
}
