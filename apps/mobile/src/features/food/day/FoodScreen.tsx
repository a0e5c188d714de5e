import { useNavigation } from '@react-navigation/native';
import { MEALS, sumNutrients } from '@workout-meal-log/domain/nutrition';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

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
import { usePastDate } from './usePastDate';

export function FoodScreen(): ReactNode {
  const navigation = useNavigation();
  const { today, formatDate } = useFormatter();
  const { pastDate, selectDate } = usePastDate();
  const date = pastDate ?? today;
  const entries = useFoodEntries(date);
  const loggedMeals = MEALS.filter((meal) => entries.some((entry) => entry.meal === meal));

  return (
    <Screen
      header={
        <LargeTitleHeader
          title="Food"
          overline={formatDate(date, 'long')}
          trailing={<DayNavigation date={date} onChange={selectDate} />}
        />
      }
      footer={<AddFoodButtons pastDate={pastDate} loggedMeals={loggedMeals} />}
    >
      <SyncBanner />
      <DayTotalsCard date={date} eaten={sumNutrients(entries)} />
      {loggedMeals.map((meal) => (
        <MealCard
          key={meal}
          date={date}
          meal={meal}
          entries={entries.filter((entry) => entry.meal === meal)}
        />
      ))}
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
