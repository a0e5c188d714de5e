import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardHeader } from '../../../components/Card';
import { LegendItem } from '../../../components/charts/ChartLegend';
import { LineChart } from '../../../components/charts/LineChart';
import { computeValueAxis } from '../../../components/charts/valueAxis';
import { Metric } from '../../../components/Metric';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import type { DatedExerciseResult } from '../progressQueries';
import type { ChartMeasure, ChartMeasures } from './chartMeasures';
import { createSeries, listDailyBests, listDateLabels } from './chartSeries';

const CHART_HEIGHT = 150;
// This span keeps every tick a whole number.
const AXIS_OPTIONS = { minSpan: 4, maxTickCount: 5 };

interface ExerciseChartProps {
  results: DatedExerciseResult[];
  measures: ChartMeasures;
}

function formatMeasure(result: DatedExerciseResult, { field, formatValue }: ChartMeasure): string {
  const value = result[field];
  return value === null ? '–' : formatValue(value);
}

export function ExerciseChart({ results, measures }: ExerciseChartProps): ReactNode {
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [mainMeasure] = measures;
  const dailyBests = listDailyBests(results, mainMeasure);
  const shownResult = dailyBests.at(selectedIndex ?? -1) ?? dailyBests.at(-1);
  if (!shownResult) {
    return <Text color="textSecondary">The chart starts with your first working set.</Text>;
  }

  const series = measures.map((measure) => createSeries(dailyBests, measure));
  const values = series.flatMap(({ points }) => points).flatMap(({ y }) => y ?? []);
  const date = formatter.formatRelativeDate(shownResult.date);
  const isTime = mainMeasure.field === 'durationSec';

  return (
    <Column gap="sm">
      <CardHeader icon={TrendingUp} tone="training" title="Progress" detail={date} />
      <Row style={styles.values}>
        {measures.map((measure) => (
          <Column key={measure.field} accessible>
            <Metric>{formatMeasure(shownResult, measure)}</Metric>
            <LegendItem
              kind="line"
              variant="footnote"
              color={measure.color}
              label={measure.label}
            />
          </Column>
        ))}
      </Row>
      <LineChart
        accessibilityLabel={`${mainMeasure.label} by workout. ${date}: ${formatMeasure(shownResult, mainMeasure)}`}
        height={CHART_HEIGHT}
        series={series}
        xLabels={listDateLabels(dailyBests, formatter)}
        yAxis={computeValueAxis(values, AXIS_OPTIONS)}
        formatYLabel={isTime ? formatter.formatStopwatch : formatter.formatNumber}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ values: { flexWrap: 'wrap', columnGap: spacing.xxl } });
