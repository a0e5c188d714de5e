import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import { isEmptyDay } from '@workout-meal-log/domain/plans';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LargeTitleHeader } from '../../../components/screen/LargeTitleHeader';
import { Screen } from '../../../components/screen/Screen';
import { useFormatter } from '../../../formatting/FormatterContext';
import { CalendarGrid } from '../calendar/CalendarGrid';
import { formatDateRange } from '../calendar/formatDateRange';
import { useCalendarDays } from '../calendar/useCalendarDays';
import { RoutinesSection } from '../routines/RoutinesSection';
import { DayListCard } from './DayListCard';
import { EmptyWeekCard } from './EmptyWeekCard';
import { SelectedDay } from './SelectedDay';

/** While today is selected, the selection follows it past midnight. */
function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const { today } = useFormatter();
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  return [otherDate ?? today, (date) => setOtherDate(date === today ? null : date)];
}

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { today } = formatter;
  const [selectedDate, selectDate] = useSelectedDate();
  const week = getWeekRange(selectedDate);
  const days = useCalendarDays(week);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const isCurrentWeek = days.some(({ date }) => date === today);

  function planWorkout(): void {
    navigation.navigate('PlanWorkout', { date: selectedDate < today ? today : selectedDate });
  }

  const headerActions = (
    <>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous week"
        onPress={() => selectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next week"
        onPress={() => selectDate(addDays(selectedDate, DAYS_PER_WEEK))}
      />
      <IconButton icon={Plus} accessibilityLabel="Add to plan" onPress={planWorkout} />
    </>
  );
  return (
    <Screen
      header={
        <>
          <LargeTitleHeader
            title="Plan"
            overline={formatDateRange(week, formatter)}
            trailing={headerActions}
          />
          <CalendarGrid days={days} selectedDate={selectedDate} onSelect={selectDate} />
        </>
      }
      footer={
        !isCurrentWeek && (
          <Button
            variant="secondary"
            size="medium"
            label="Back to this week"
            onPress={() => selectDate(today)}
            style={styles.currentWeekButton}
          />
        )
      }
    >
      {days.every(isEmptyDay) ? (
        <EmptyWeekCard week={week} onPlanWorkout={planWorkout} />
      ) : (
        <>
          <DayListCard days={days.filter(({ date }) => date < selectedDate)} />
          {selectedDay && <SelectedDay day={selectedDay} />}
          <DayListCard days={days.filter(({ date }) => date > selectedDate)} />
        </>
      )}
      <RoutinesSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ currentWeekButton: { alignSelf: 'center' } });
