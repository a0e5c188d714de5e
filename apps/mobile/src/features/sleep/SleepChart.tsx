import {
  type DateRange,
  listDates,
  type LocalDate,
  MINUTES_PER_HOUR,
} from '@workout-meal-log/domain/dates';
import { computeAsleepMin, type SleepNight } from '@workout-meal-log/domain/sleep';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { type Bar, BarChart } from '../../components/charts/BarChart';
import type { ValueAxis } from '../../components/charts/valueAxis';
import { useFormatter } from '../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../formatting/quantityFormatter';
import { formatTimeAsleep, listSleepStages } from './describeNight';

const CHART_HEIGHT = 184;
const TICK_STEP_MIN = 4 * MINUTES_PER_HOUR;
const DEFAULT_AXIS_MAX_MIN = 9 * MINUTES_PER_HOUR;
const PLACEHOLDER_DURATIONS_MIN = [420, 480, 520, 390, 470, 420, 460];

function computeSleepAxis(nights: SleepNight[]): ValueAxis {
  const totalsMin = nights.map((night) => computeAsleepMin(night) + night.awakeMin);
  const max = Math.max(DEFAULT_AXIS_MAX_MIN, ...totalsMin);
  return { min: 0, max, ticks: range(0, max + 1, TICK_STEP_MIN) };
}

function formatHours(durationMin: number): string {
  return `${durationMin / MINUTES_PER_HOUR}${NO_BREAK_SPACE}h`;
}

interface SleepChartProps {
  week: DateRange;
  nights: SleepNight[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function SleepChart({
  week,
  nights,
  selectedDate,
  onSelectDate,
}: SleepChartProps): ReactNode {
  const formatter = useFormatter();
  const dates = listDates(week);
  const bars = dates.map((date): Bar => {
    const stages = nights.filter((night) => night.date === date).flatMap(listSleepStages);
    return {
      label: formatter.formatDate(date, 'weekdayShort'),
      segments: stages.map(({ durationMin, color }) => ({ value: durationMin, color })),
    };
  });
  const summaries = nights.map(
    (night) =>
      `${formatter.formatDate(night.date, 'weekday')} ${formatTimeAsleep(night, formatter)}`,
  );

  return (
    <BarChart
      accessibilityLabel={`Time asleep per night: ${summaries.join(', ') || 'nothing logged'}`}
      height={CHART_HEIGHT}
      bars={bars}
      yAxis={computeSleepAxis(nights)}
      formatYLabel={formatHours}
      selectedIndex={dates.indexOf(selectedDate)}
      onSelect={(index) => onSelectDate(dates[index] ?? selectedDate)}
    />
  );
}

export function EmptySleepChart({ week }: Pick<SleepChartProps, 'week'>): ReactNode {
  const { formatDate } = useFormatter();
  const bars = listDates(week).map((date, index): Bar => ({
    label: formatDate(date, 'weekdayShort'),
    segments: [{ value: PLACEHOLDER_DURATIONS_MIN[index] ?? 0, color: 'outline' }],
    isPlaceholder: true,
  }));
  return (
    <BarChart
      accessibilityLabel="Time asleep per night: nothing logged"
      height={CHART_HEIGHT}
      bars={bars}
      yAxis={computeSleepAxis([])}
      formatYLabel={formatHours}
    />
  );
}
