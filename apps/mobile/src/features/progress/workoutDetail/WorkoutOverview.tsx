import type { NewRecord } from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Statistic } from '../../../components/Statistic';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { CompareButton } from '../comparison/CompareButton';
import { listWorkoutStats, type WorkoutStat } from './workoutStats';

const MAX_ROW_STAT_COUNT = 3;

// A workout may come from another phone, so this platform does not identify its health store.
const SOURCE_LABELS: Record<Workout['source'], string | null> = {
  app: null,
  health: 'Health',
  watch: 'Watch',
  garmin: 'Garmin',
  import: 'Imported',
  assistant: 'Assistant',
};

function StatItem({ label, value, isRecord }: WorkoutStat & { isRecord: boolean }): ReactNode {
  return (
    <Statistic
      label={label}
      value={value}
      aria-label={compact([label, value, isRecord && 'record']).join(', ')}
      labelIcon={isRecord && <Icon glyph={Trophy} size="small" color="record" />}
    />
  );
}

interface WorkoutOverviewProps {
  workout: Workout;
  newRecords: NewRecord[];
}

export function WorkoutOverview({ workout, newRecords }: WorkoutOverviewProps): ReactNode {
  const formatter = useFormatter();
  const stats = listWorkoutStats(workout, useExercises(), formatter);
  const typeRecords = newRecords.filter(({ workoutType }) => workoutType !== null);
  const statStyle = stats.length > MAX_ROW_STAT_COUNT ? styles.gridStat : styles.rowStat;
  const date = formatter.formatRelativeDate(workout.date);
  const start = `${date}, ${formatter.formatTime(workout.startedAt)}`;

  return (
    <Column gap="lg" style={styles.overview}>
      <Row gap="md" justify="space-between" style={styles.wrapping}>
        <Column style={styles.titles}>
          <Text role="heading" variant="title">
            {workout.title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {joinDetails([start, workout.sourceName ?? SOURCE_LABELS[workout.source]])}
          </Text>
        </Column>
        <CompareButton workout={workout} />
      </Row>
      <Row gap="md" style={styles.wrapping}>
        {stats.map((stat) => (
          <Column key={stat.label} style={statStyle}>
            <StatItem
              {...stat}
              isRecord={typeRecords.some(({ metric }) => stat.recordMetrics?.includes(metric))}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  titles: { flexShrink: 1 },
  rowStat: { flexGrow: 1 },
  gridStat: { minWidth: '45%' },
});
