import { DAYS_PER_WEEK, type LocalDate } from '@workout-meal-log/domain/dates';
import type { CalendarDay } from '@workout-meal-log/domain/plans';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompactText } from '../../../components/largeText';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { DayCell } from './DayCell';

interface CalendarGridProps {
  /** Whole weeks, starting on a Monday. */
  days: CalendarDay[];
  selectedDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function CalendarGrid({ days, selectedDate, onSelect }: CalendarGridProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <CompactText>
      <Column role="radiogroup" aria-label="Day" style={styles.grid}>
        <Row aria-hidden>
          {days.slice(0, DAYS_PER_WEEK).map(({ date }) => (
            <Text
              key={date}
              variant="caption"
              color="textTertiary"
              align="center"
              style={styles.weekday}
            >
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          ))}
        </Row>
        {chunk(days, DAYS_PER_WEEK).map((week, weekIndex) => (
          <Row key={weekIndex}>
            {week.map((day) => (
              <DayCell
                key={day.date}
                day={day}
                isSelected={day.date === selectedDate}
                onPress={() => onSelect(day.date)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </CompactText>
  );
}

const styles = StyleSheet.create({ grid: { gap: 6 }, weekday: { flex: 1 } });
