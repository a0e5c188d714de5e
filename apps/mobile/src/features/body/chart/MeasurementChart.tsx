import { type LocalDate, toEpochDay } from '@workout-meal-log/domain/dates';
import { toDisplayValue } from '@workout-meal-log/domain/units';
import type { ReactNode } from 'react';

import { createDateAxis } from '../../../components/charts/dateAxis';
import { LineChart } from '../../../components/charts/LineChart';
import { computeValueAxis } from '../../../components/charts/valueAxis';
import { useFormatter } from '../../../formatting/FormatterContext';
import type { Measurement } from '../bodyQueries';
import { getMeasurementType, type MeasurementName } from '../measurements';

const CHART_HEIGHT = 232;
const MIN_AXIS_SPAN = 3;
const MAX_MARKER_COUNT = 16;

interface MeasurementChartProps {
  name: MeasurementName;
  /** One for each date, oldest first. */
  measurements: Measurement[];
  /** Keeps the axis in a plausible range when `measurements` is empty. */
  latestValue: number;
  selectedDate: LocalDate | null;
  onSelectDate: (date: LocalDate | null) => void;
}

export function MeasurementChart({
  name,
  measurements,
  latestValue,
  selectedDate,
  onSelectDate,
}: MeasurementChartProps): ReactNode {
  const formatter = useFormatter();
  const { today, formatCount, formatQuantity } = formatter;
  const { label, unit } = getMeasurementType(name, formatter.units);
  const points = measurements.map(({ date, value }) => ({
    x: toEpochDay(date),
    y: toDisplayValue(value, unit),
  }));
  const axisValues = [toDisplayValue(latestValue, unit), ...points.map(({ y }) => y)];
  const selectedIndex = measurements.findIndex(({ date }) => date === selectedDate);
  const countText = formatCount(measurements.length, 'measurement');

  function selectIndex(index: number | null): void {
    const measurement = index === null ? undefined : measurements[index];
    onSelectDate(measurement?.date ?? null);
  }

  return (
    <LineChart
      {...createDateAxis({ firstDate: measurements[0]?.date ?? today, lastDate: today }, formatter)}
      accessibilityLabel={`${label} chart: ${countText}, the latest ${formatQuantity(latestValue, unit)}`}
      height={CHART_HEIGHT}
      series={[
        {
          kind: 'line',
          points,
          color: 'body',
          markers: points.length > MAX_MARKER_COUNT ? 'last' : 'all',
        },
      ]}
      yAxis={computeValueAxis(axisValues, { minSpan: MIN_AXIS_SPAN })}
      formatYLabel={formatter.formatNumber}
      selectedIndex={selectedIndex < 0 ? null : selectedIndex}
      onSelect={selectIndex}
    />
  );
}
