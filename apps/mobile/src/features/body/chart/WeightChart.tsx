import { fromEpochDay, type LocalDate, toEpochDay } from '@workout-meal-log/domain/dates';
import { type ReactNode, useMemo } from 'react';

import { LineChart } from '../../../components/charts/LineChart';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { createWeightChartData, type WeightChartInputs } from './weightChartData';
import type { TrendSegments } from './weightHistory';

interface WeightChartProps extends WeightChartInputs {
  height: number;
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
}

function describeTrend(segments: TrendSegments, { formatWeight, formatDate }: Formatter): string {
  const points = segments.flat();
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const summaries = endPoints.map(
    ({ date, trendKg }) =>
      `${formatWeight(trendKg, { fractionDigits: 1 })} on ${formatDate(date, 'shortWithYear')}`,
  );
  return `Weight trend chart: ${summaries.join(' to ') || 'no weigh-ins'}`;
}

export function WeightChart({
  segments,
  projection,
  fallbackWeightKg,
  height,
  selectedDate,
  onSelectDate,
}: WeightChartProps): ReactNode {
  const formatter = useFormatter();
  const { weighInPoints, trendPoints, projectionPoints, ...axes } = useMemo(
    () => createWeightChartData({ segments, projection, fallbackWeightKg }, formatter),
    [segments, projection, fallbackWeightKg, formatter],
  );
  const selectedX = selectedDate === null ? null : toEpochDay(selectedDate);
  const selectedIndex = trendPoints.findIndex(({ x }) => x === selectedX);
  const futureBand = {
    min: toEpochDay(formatter.today),
    max: axes.xInterval.max,
    color: 'body',
  } as const;

  function selectIndex(index: number | null): void {
    const point = index === null ? undefined : trendPoints[index];
    onSelectDate(point ? fromEpochDay(point.x) : null);
  }

  return (
    <LineChart
      {...axes}
      accessibilityLabel={describeTrend(segments, formatter)}
      height={height}
      series={[
        { kind: 'line', points: trendPoints, color: 'body', markers: 'last' },
        { kind: 'dotted', points: projectionPoints, color: 'body', markers: 'last' },
        { kind: 'points', points: weighInPoints, color: 'chartReference' },
      ]}
      band={projection.length > 0 ? futureBand : undefined}
      formatYLabel={formatter.formatNumber}
      selectedIndex={selectedIndex < 0 ? null : selectedIndex}
      onSelect={selectIndex}
    />
  );
}
