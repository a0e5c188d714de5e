import { getWeekRange } from '@workout-meal-log/domain/dates';
import { invariant } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { CardHeader } from '../../../components/Card';
import { type Bar, BarChart } from '../../../components/charts/BarChart';
import { computeValueAxis } from '../../../components/charts/valueAxis';
import { Metric } from '../../../components/Metric';
import { Column } from '../../../components/Stack';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { countOpenPlans, type WorkoutTotals } from '../progressQueries';
import { computeTrainingWeeks, type TrainingWeek } from './trainingWeeks';
import { getMeasureDisplay, type WeeklyMeasure } from './weeklyMeasures';

const CHART_HEIGHT = 100;
const AXIS_OPTIONS = { minSpan: 2, maxTickCount: 4 };

function createBars(
  weeks: TrainingWeek[],
  getAxisValue: (week: TrainingWeek) => number,
  { formatDate }: Formatter,
): Bar[] {
  return weeks.map((week, index) => {
    const bar: Bar = { segments: [{ value: getAxisValue(week), color: 'trainingMuted' }] };
    if (index === weeks.length - 1) return { ...bar, label: 'This week' };
    const hasLabel = index === 0 || index === Math.floor(weeks.length / 2);
    return hasLabel ? { ...bar, label: formatDate(week.firstDate, 'short') } : bar;
  });
}

interface WeeklyChartProps {
  workouts: WorkoutTotals[];
  measure: WeeklyMeasure;
}

export function WeeklyChart({ workouts, measure }: WeeklyChartProps): ReactNode {
  const formatter = useFormatter();
  const { today, formatCount, formatDate, formatNumber } = formatter;
  const display = getMeasureDisplay(measure, formatter);
  const type = measure === 'time' ? null : measure;
  const openPlanCount = useLogQuery({
    key: ['openPlanCount', today, type],
    dependsOn: ['plannedWorkout'],
    read: (database) => countOpenPlans(database, getWeekRange(today), type),
  });
  const chartWorkouts = workouts.filter((workout) => type === null || workout.type === type);
  const weeks = computeTrainingWeeks(chartWorkouts, today);
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const week = weeks[selectedIndex];
  invariant(week, `selectedIndex ${selectedIndex} must be below ${weeks.length}`);

  const isThisWeek = selectedIndex === weeks.length - 1;
  const title = isThisWeek
    ? `${display.activityName} this week`
    : `Week of ${formatDate(week.firstDate, 'short')}`;
  const sessions =
    isThisWeek && openPlanCount > 0
      ? `${week.workoutCount} of ${formatCount(week.workoutCount + openPlanCount, display.workoutNoun)}`
      : formatCount(week.workoutCount, display.workoutNoun);
  const total = display.formatTotal(week);

  return (
    <Column gap="xxs">
      <CardHeader
        icon={WORKOUT_TYPE_ICONS[type ?? 'strength']}
        tone="training"
        title={title}
        detail={sessions}
      />
      <Metric>{total}</Metric>
      <BarChart
        accessibilityLabel={`${display.activityName} in the last ${weeks.length} weeks. ${title}: ${total}`}
        height={CHART_HEIGHT}
        bars={createBars(weeks, display.getAxisValue, formatter)}
        yAxis={computeValueAxis([0, ...weeks.map(display.getAxisValue)], AXIS_OPTIONS)}
        formatYLabel={(value) => `${formatNumber(value)} ${display.axisUnit}`}
        selectedIndex={selectedIndex}
        selectedColor="training"
        onSelect={setSelectedIndex}
      />
    </Column>
  );
}
