import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { HeartRateSample } from '@workout-meal-log/domain/workouts';
import { range } from 'es-toolkit';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactNode, useMemo, useState } from 'react';

import { Card, CardHeader } from '../../../components/Card';
import type { ChartLabel } from '../../../components/charts/chartLayout';
import { LineChart } from '../../../components/charts/LineChart';
import { computeValueAxis } from '../../../components/charts/valueAxis';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { summarizeHeartRate } from './heartRateSummary';

const CHART_HEIGHT = 126;
const AXIS_OPTIONS = { minSpan: 20, maxTickCount: 5 };
const LABEL_INTERVALS_MIN = [1, 2, 5, 10, 15, 30, 60, 120];
const MAX_LABEL_INTERVAL_COUNT = 5.5;

function listMinuteLabels(lastMinute: number): ChartLabel[] {
  const interval =
    LABEL_INTERVALS_MIN.find((minutes) => lastMinute / minutes < MAX_LABEL_INTERVAL_COUNT) ??
    Math.floor(lastMinute);
  const minutes = range(0, Math.floor(lastMinute) + 1, interval);
  return minutes.map((x) => ({ x, text: x === minutes.at(-1) ? `${x} min` : String(x) }));
}

export function HeartRateCard({ samples }: { samples: HeartRateSample[] }): ReactNode {
  const { formatNumber, formatStopwatch } = useFormatter();
  const { averageBpm, maxBpm, points } = useMemo(() => summarizeHeartRate(samples), [samples]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const lastMinute = points.at(-1)?.x ?? 0;
  const valuesBpm = points.flatMap(({ y }) => y ?? []);
  const detail = selectedPoint?.y
    ? `${formatNumber(selectedPoint.y)} bpm at ${formatStopwatch(selectedPoint.x * SECONDS_PER_MINUTE)}`
    : `Average ${averageBpm} · max ${maxBpm} bpm`;

  return (
    <Card>
      <Column gap="sm">
        <CardHeader icon={HeartPulse} tone="heartRate" title="Heart rate" detail={detail} />
        {points.length > 1 && (
          <LineChart
            accessibilityLabel={`Heart rate. ${detail}`}
            height={CHART_HEIGHT}
            series={[{ kind: 'area', color: 'heartRate', points }]}
            xInterval={{ min: 0, max: lastMinute }}
            xLabels={listMinuteLabels(lastMinute)}
            yAxis={computeValueAxis(valuesBpm, AXIS_OPTIONS)}
            formatYLabel={formatNumber}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
      </Column>
    </Card>
  );
}
