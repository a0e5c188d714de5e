import { range } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';

import type { ChartLabel } from '../../../components/charts/chartLayout';
import { LineChart } from '../../../components/charts/LineChart';
import { computeValueAxis } from '../../../components/charts/valueAxis';
import { useFormatter } from '../../../formatting/FormatterContext';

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

type HeartRateChartProps = Pick<
  ComponentProps<typeof LineChart>,
  'accessibilityLabel' | 'series' | 'selectedIndex' | 'onSelect'
>;

/** Draws beats per minute over minutes. All series share the axes. */
export function HeartRateChart(props: HeartRateChartProps): ReactNode {
  const { formatNumber } = useFormatter();
  const points = props.series.flatMap((series) => series.points);
  const lastMinute = Math.max(...points.map(({ x }) => x));
  const valuesBpm = points.flatMap(({ y }) => y ?? []);
  return (
    <LineChart
      {...props}
      height={CHART_HEIGHT}
      xInterval={{ min: 0, max: lastMinute }}
      xLabels={listMinuteLabels(lastMinute)}
      yAxis={computeValueAxis(valuesBpm, AXIS_OPTIONS)}
      formatYLabel={formatNumber}
    />
  );
}
