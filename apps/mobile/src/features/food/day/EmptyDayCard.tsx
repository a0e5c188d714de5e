import { addDays, type LocalDate } from '@workout-meal-log/domain/dates';
import Copy from 'lucide-react-native/icons/copy';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { useFoodEntries } from '../useFoodEntries';
import { useCopyEntries } from './useCopyEntries';

export function EmptyDayCard({ date }: { date: LocalDate }): ReactNode {
  const isToday = date === useFormatter().today;
  const previousEntries = useFoodEntries(addDays(date, -1));
  const { copyEntries, commitError } = useCopyEntries();
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={Utensils}
        tone="calories"
        title={isToday ? 'No food logged today' : 'No food on this day'}
        message="Search for a food, or describe the whole meal, like “two eggs and toast”."
      />
      <ErrorMessage message={commitError} />
      {previousEntries.length > 0 && (
        <Button
          variant="secondary"
          size="medium"
          icon={Copy}
          label={isToday ? 'Copy yesterday' : 'Copy the day before'}
          onPress={() => copyEntries(previousEntries, { date })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.sm } });
