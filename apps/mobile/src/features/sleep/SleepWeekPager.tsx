import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';

interface SleepWeekPagerProps {
  week: DateRange;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function SleepWeekPager({
  week,
  selectedDate,
  onSelectDate,
}: SleepWeekPagerProps): ReactNode {
  const { today, formatDate } = useFormatter();
  const isLatestWeek = week.lastDate >= today;
  const rangeText = `${formatDate(week.firstDate, 'short')} – ${formatDate(week.lastDate, 'shortWithYear')}`;
  return (
    <Row justify="space-between" style={styles.pager}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        color="textSecondary"
        accessibilityLabel="Previous week"
        onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
      />
      <Text variant="footnoteStrong">{isLatestWeek ? 'Last 7 nights' : rangeText}</Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        color="textSecondary"
        accessibilityLabel="Next week"
        isDisabled={isLatestWeek}
        onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginTop: -spacing.md, marginHorizontal: -spacing.md },
});
