import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompactText } from '../../../components/largeText';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';

export const DATE_COLUMN_WIDTH = 36;

export function DateLabel({ date }: { date: LocalDate }): ReactNode {
  const { today, formatDate } = useFormatter();
  const isToday = date === today;
  return (
    <CompactText>
      <Column align="center" style={styles.label}>
        <Text variant="caption" color={isToday ? 'trainingText' : 'textTertiary'}>
          {isToday ? 'Today' : formatDate(date, 'weekdayShort')}
        </Text>
        <Text variant="metricSmall" color={isToday ? 'trainingText' : 'textPrimary'}>
          {formatDate(date, 'day')}
        </Text>
      </Column>
    </CompactText>
  );
}

const styles = StyleSheet.create({ label: { minWidth: DATE_COLUMN_WIDTH } });
