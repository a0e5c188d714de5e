import type { LocalDate } from '@workout-meal-log/domain/dates';
import { downsampleSeries } from '@workout-meal-log/domain/routes';
import { type ReactNode, useState } from 'react';

import { useLogQuery } from '../../account/useLogQuery';
import { Card } from '../../components/Card';
import { ChartHeadline } from '../../components/charts/ChartHeadline';
import { type ChartRange, getHistoryDates } from '../../components/charts/chartRanges';
import { RangeControl } from '../../components/charts/RangeControl';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { type Measurement, readMeasurements } from './bodyQueries';
import { describePeriod } from './chart/describePeriod';
import { MeasurementChart } from './chart/MeasurementChart';
import { keepLastPerDate, MAX_CHART_POINT_COUNT } from './chart/sampling';
import { getMeasurementType, type MeasurementName } from './measurements';

interface MeasurementSectionProps {
  name: MeasurementName;
  latest: Measurement;
}

export function MeasurementSection({ name, latest }: MeasurementSectionProps): ReactNode {
  const formatter = useFormatter();
  const { today, formatQuantity, formatRelativeDate } = formatter;
  const { column, unit } = getMeasurementType(name, formatter.units);
  const [range, setRange] = useState<ChartRange>('quarter');
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const measurements = useLogQuery({
    key: ['measurements', column, range, today],
    dependsOn: ['bodyMetric'],
    read: (database) =>
      downsampleSeries(
        keepLastPerDate(readMeasurements(database, column, getHistoryDates(range, today))),
        MAX_CHART_POINT_COUNT,
      ),
  });

  const [first = latest] = measurements;
  const selected = measurements.find(({ date }) => date === selectedDate) ?? latest;
  const change = {
    value: formatQuantity(selected.value - first.value, unit, {
      fractionDigits: 1,
      isSigned: true,
    }),
    caption: describePeriod(first.date, selected.date, formatter),
  };

  return (
    <>
      <ChartHeadline
        tone="body"
        title={formatRelativeDate(selected.date)}
        value={formatQuantity(selected.value, unit, { fractionDigits: 1 })}
        detail={first.date < selected.date ? change : undefined}
      />
      <Card>
        <Column gap="md">
          <MeasurementChart
            name={name}
            measurements={measurements}
            latestValue={latest.value}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
          <RangeControl value={range} onChange={setRange} />
        </Column>
      </Card>
    </>
  );
}
