import { getWeekRange, MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { invariant } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useState } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { Card, CardHeader } from '../../../components/Card';
import { type Bar, BarChart } from '../../../components/charts/BarChart';
import { computeValueAxis } from '../../../components/charts/valueAxis';
import { Metric } from '../../../components/Metric';
import { Column } from '../../../components/Stack';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { countOpenPlans, type WorkoutDuration } from '../progressQueries';
import { computeTrainingWeeks, type TrainingWeek } from './trainingWeeks';

const CHART_HEIGHT = 100;
const AXIS_OPTIONS = { minSpan: 2, maxTickCount: 4 };

function getHours({ durationSec }: TrainingWeek): number {
  return durationSec / SECONDS_PER_MINUTE / MINUTES_PER_HOUR;
}

function createBars(weeks: TrainingWeek[], { formatDate }: Formatter): Bar[] {
  return weeks.map((week, index) => {
    const bar: Bar = { segments: [{ value: getHours(week), color: 'trainingMuted' }] };
    if (index === weeks.length - 1) return { ...bar, label: 'This week' };
    const hasLabel = index === 0 || index === Math.floor(weeks.length / 2);
    return hasLabel ? { ...bar, label: formatDate(week.firstDate, 'short') } : bar;
  });
}

export function WeeklyTrainingCard({ workouts }: { workouts: WorkoutDuration[] }): ReactNode {
  const formatter = useFormatter();
  const { today, formatCount, formatDate, formatDuration } = formatter;
  const openPlanCount = useLogQuery({
    key: ['openPlanCount', today],
    dependsOn: ['plannedWorkout'],
    read: (database) => countOpenPlans(database, getWeekRange(today)),
  });
  const weeks = computeTrainingWeeks(workouts, today);
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const week = weeks[selectedIndex];
  invariant(week, `selectedIndex ${selectedIndex} must be below ${weeks.length}`);

  const isThisWeek = selectedIndex === weeks.length - 1;
  const title = isThisWeek
    ? 'Training this week'
    : `Week of ${formatDate(week.firstDate, 'short')}`;
  const sessions =
    isThisWeek && openPlanCount > 0
      ? `${week.workoutCount} of ${formatCount(week.workoutCount + openPlanCount, 'session')}`
      : formatCount(week.workoutCount, 'session');
  const duration = formatDuration(week.durationSec);

  return (
    <Card>
      <Column gap="xxs">
        <CardHeader icon={Dumbbell} tone="training" title={title} detail={sessions} />
        <Metric>{duration}</Metric>
        <BarChart
          accessibilityLabel={`Training time in the last ${weeks.length} weeks. ${title}: ${duration}`}
          height={CHART_HEIGHT}
          bars={createBars(weeks, formatter)}
          yAxis={computeValueAxis([0, ...weeks.map(getHours)], AXIS_OPTIONS)}
          formatYLabel={(hours) => `${hours} h`}
          selectedIndex={selectedIndex}
          selectedColor="training"
          onSelect={setSelectedIndex}
        />
      </Column>
    </Card>
  );
}
