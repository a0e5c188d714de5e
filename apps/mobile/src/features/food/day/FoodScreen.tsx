import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { MEALS, sumNutrients } from '@workout-meal-log/domain/nutrition';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { LargeTitleHeader } from '../../../components/screen/LargeTitleHeader';
import { Screen } from '../../../components/screen/Screen';
import { useFormatter } from '../../../formatting/FormatterContext';
import { SyncBanner } from '../../syncStatus';
import { DayTotalsCard } from '../summary/DayTotalsCard';
import { useFoodEntries } from '../useFoodEntries';
import { AddFoodButtons } from './AddFoodButtons';
import { DayNavigation } from './DayNavigation';
import { EmptyDayCard } from './EmptyDayCard';
import { MealCard } from './MealCard';

export function FoodScreen(): ReactNode {
  const navigation = useNavigation();
  const { today, formatDate } = useFormatter();
  // Without a past date, the screen follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate>();
  const date = pastDate ?? today;
  const entries = useFoodEntries(date);

  function selectDate(selectedDate: LocalDate): void {
    setPastDate(selectedDate === today ? undefined : selectedDate);
  }

  return (
    <Screen
      header={
        <LargeTitleHeader
          title="Food"
          overline={formatDate(date, 'long')}
          trailing={<DayNavigation date={date} onChange={selectDate} />}
        />
      }
      footer={<AddFoodButtons pastDate={pastDate} />}
    >
      <SyncBanner />
      <DayTotalsCard date={date} eaten={sumNutrients(entries)} />
      {MEALS.map((meal) => {
        const mealEntries = entries.filter((entry) => entry.meal === meal);
        if (mealEntries.length === 0) return null;
        return <MealCard key={meal} date={date} meal={meal} entries={mealEntries} />;
      })}
      {entries.length === 0 ? (
        <EmptyDayCard date={date} />
      ) : (
        <Button
          variant="text"
          size="medium"
          icon={Copy}
          label="Copy this day"
          onPress={() => navigation.navigate('CopyDay', { date })}
        />
      )}
    </Screen>
  );
}
