import { projectTrend, type TrendPoint, type TrendSummary } from '@workout-meal-log/domain/body';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { type ReactNode, useMemo, useState } from 'react';

import { useLogQuery } from '../../account/useLogQuery';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { type ChartRange, getHistoryDates } from '../../components/charts/chartRanges';
import { RangeControl } from '../../components/charts/RangeControl';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { getProjectionDate } from './chart/projectionDate';
import { WeightChart } from './chart/WeightChart';
import { WeightChartSummary } from './chart/WeightChartSummary';
import { readTrendSegments } from './chart/weightHistory';
import { NeedMoreWeighInsCard } from './NeedMoreWeighInsCard';
import { WeightHeadline } from './WeightHeadline';

const CHART_HEIGHT = 256;
// Leaves room on the screen for the card that asks for more weigh-ins.
const COMPACT_CHART_HEIGHT = 156;

const HISTORY_LEGEND = [
  { kind: 'points', label: 'Weigh-in', color: 'chartReference' },
  { kind: 'line', label: 'Trend', color: 'body' },
] as const;
const FULL_LEGEND = [
  ...HISTORY_LEGEND,
  { kind: 'dotted', label: 'Projection', color: 'body' },
] as const;

interface WeightSectionProps {
  summary: TrendSummary;
  lastPoint: TrendPoint;
}

export function WeightSection({ summary, lastPoint }: WeightSectionProps): ReactNode {
  const { today } = useFormatter();
  const [range, setRange] = useState<ChartRange>('month');
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const segments = useLogQuery({
    key: ['trendSegments', range, today],
    dependsOn: ['bodyMetric'],
    read: (database) => readTrendSegments(database, getHistoryDates(range, today)),
  });
  const projection = useMemo(
    () => projectTrend(summary, getProjectionDate(range, today)),
    [summary, range, today],
  );
  const hasProjection = projection.length > 0;
  const trend = segments.flat();

  function changeRange(nextRange: ChartRange): void {
    setRange(nextRange);
    setSelectedDate(null);
  }

  return (
    <>
      <WeightHeadline
        lastPoint={lastPoint}
        selectedPoint={trend.findLast(({ date }) => date === selectedDate)}
        rateKgPerWeek={summary.rateKgPerWeek}
      />
      <Card>
        <Column gap="sm">
          <WeightChartSummary trend={trend} projectedWeight={projection.at(-1)} />
          <WeightChart
            segments={segments}
            projection={projection}
            fallbackWeightKg={lastPoint.trendKg}
            height={hasProjection ? CHART_HEIGHT : COMPACT_CHART_HEIGHT}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
          <Column gap="md">
            <ChartLegend items={hasProjection ? FULL_LEGEND : HISTORY_LEGEND} />
            <RangeControl value={range} onChange={changeRange} />
          </Column>
        </Column>
      </Card>
      {!hasProjection && (
        <NeedMoreWeighInsCard
          coverage={summary.coverage}
          message="Weigh in on four days over a week or more to see where your weight is heading."
        />
      )}
    </>
  );
}
