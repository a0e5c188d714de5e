import type { Workout } from '@workout-meal-log/domain/workouts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Statistic } from '../../../components/Statistic';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useExercises } from '../../exercises';
import { listWorkoutStats } from '../../progress';

export function TotalsCard({ workout }: { workout: Workout }): ReactNode {
  const formatter = useFormatter();
  const { formatRelativeDate, formatTime } = formatter;
  const stats = listWorkoutStats(workout, useExercises(), formatter);
  return (
    <Card style={styles.card}>
      <CardHeader
        icon={WORKOUT_TYPE_ICONS[workout.type]}
        tone="training"
        title={workout.title}
        detail={`${formatRelativeDate(workout.date)}, ${formatTime(workout.startedAt)}`}
      />
      <Row gap="md" style={styles.stats}>
        {stats.map(({ label, value }) => (
          <Statistic key={label} label={label} value={value} style={styles.stat} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stats: { flexWrap: 'wrap' },
  stat: { flexGrow: 1 },
});
