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
import { type LayoutRectangle, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LargeTitleHeader } from '../../../components/screen/LargeTitleHeader';
import { Screen } from '../../../components/screen/Screen';
import { useScrollIntoView } from '../../../components/screen/useScrollIntoView';
import { Column } from '../../../components/Stack';
import { formatDateRange } from '../../../formatting/formatDateRange';
import { useFormatter } from '../../../formatting/FormatterContext';
import { CalendarGrid } from '../calendar/CalendarGrid';
import { useCalendarDays } from '../calendar/useCalendarDays';
import { RoutinesSection } from '../routines/RoutinesSection';
import { DayListCard } from './DayListCard';
import { EmptyWeekCard } from './EmptyWeekCard';
import { RepeatWeekButton } from './RepeatWeekButton';
import { SelectedDay } from './SelectedDay';

/** While today is selected, the selection follows it past midnight. */
function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const { today } = useFormatter();
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  return [otherDate ?? today, (date) => setOtherDate(date === today ? null : date)];
}

interface HeaderActionsProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onAdd: () => void;
}

function HeaderActions({ date, onSelectDate, onAdd }: HeaderActionsProps): ReactNode {
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel="Previous week"
        onPress={() => onSelectDate(addDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel="Next week"
        onPress={() => onSelectDate(addDays(date, DAYS_PER_WEEK))}
      />
      <IconButton icon={Plus} accessibilityLabel="Add to plan" onPress={onAdd} />
    </>
  );
}

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { today } = formatter;
  const [selectedDate, selectDate] = useSelectedDate();
  const week = getWeekRange(selectedDate);
  const days = useCalendarDays(week);
  const listedDays = days.every(isEmptyDay) ? [] : days;
  const selectedDay = listedDays.find(({ date }) => date === selectedDate);
  const isCurrentWeek = days.some(({ date }) => date === today);
  const [selectedDayLayout, setSelectedDayLayout] = useState<LayoutRectangle | null>(null);
  const scrollProps = useScrollIntoView(selectedDayLayout);

  function planWorkout(): void {
    navigation.navigate('PlanWorkout', { date: selectedDate < today ? today : selectedDate });
  }

  return (
    <Screen
      {...scrollProps}
      header={
        <>
          <LargeTitleHeader
            title="Plan"
            overline={formatDateRange(week, formatter)}
            trailing={
              <HeaderActions date={selectedDate} onSelectDate={selectDate} onAdd={planWorkout} />
            }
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
      <DayListCard days={listedDays.filter(({ date }) => date < selectedDate)} />
      {/* The key reports a layout for each selection, also when the position is unchanged. */}
      <Column
        key={selectedDate}
        gap="cardGap"
        onLayout={(event) => setSelectedDayLayout(event.nativeEvent.layout)}
      >
        {selectedDay ? (
          <>
            <SelectedDay day={selectedDay} />
            <RepeatWeekButton week={week} />
          </>
        ) : (
          <EmptyWeekCard week={week} onPlanWorkout={planWorkout} />
        )}
      </Column>
      <DayListCard days={listedDays.filter(({ date }) => date > selectedDate)} />
      <RoutinesSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ currentWeekButton: { alignSelf: 'center' } });
