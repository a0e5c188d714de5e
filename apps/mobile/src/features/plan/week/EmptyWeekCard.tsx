import type { DateRange } from '@workout-meal-log/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { RepeatWeekButton } from './RepeatWeekButton';

interface EmptyWeekCardProps {
  week: DateRange;
  onPlanWorkout: () => void;
}

export function EmptyWeekCard({ week, onPlanWorkout }: EmptyWeekCardProps): ReactNode {
  const { today } = useFormatter();
  if (week.lastDate < today) {
    return (
      <Card>
        <EmptyState
          icon={CalendarDays}
          title="No workouts that week"
          message="Nothing was planned or logged on these days."
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <EmptyState
        icon={CalendarDays}
        tone="training"
        title="Nothing planned yet"
        message="Put a routine on a day, or build your own workout step by step."
      />
      <Button label="Plan a workout" onPress={onPlanWorkout} />
      <RepeatWeekButton week={week} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
