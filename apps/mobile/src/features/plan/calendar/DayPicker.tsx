import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { CompactText } from '../../../components/largeText';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../formatting/formatDateRange';
import { useFormatter } from '../../../formatting/FormatterContext';
import { CalendarGrid } from './CalendarGrid';
import { useCalendarDays } from './useCalendarDays';

const PAGE_DAY_COUNT = 4 * DAYS_PER_WEEK;

interface DayPickerProps {
  selectedDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/**
 * Sheet content that picks a date with one tap. Unlike the platform's picker, it shows which days
 * already have a workout, and needs no second modal.
 */
export function DayPicker({ selectedDate, onSelect }: DayPickerProps): ReactNode {
  const formatter = useFormatter();
  const { today } = formatter;
  const initialDate = selectedDate && selectedDate > today ? selectedDate : today;
  const [firstDate, setFirstDate] = useState(getWeekRange(initialDate).firstDate);
  const range = { firstDate, lastDate: addDays(firstDate, PAGE_DAY_COUNT - 1) };
  const days = useCalendarDays(range);

  return (
    <>
      <Row justify="space-between">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          accessibilityLabel="Earlier weeks"
          onPress={() => setFirstDate(addDays(firstDate, -PAGE_DAY_COUNT))}
        />
        <CompactText>
          <Text variant="bodyStrong">{formatDateRange(range, formatter)}</Text>
        </CompactText>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          accessibilityLabel="Later weeks"
          onPress={() => setFirstDate(addDays(firstDate, PAGE_DAY_COUNT))}
        />
      </Row>
      <CalendarGrid days={days} selectedDate={selectedDate} onSelect={onSelect} />
    </>
  );
}
