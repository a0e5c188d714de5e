import { useNavigation } from '@react-navigation/native';
import { addDays, listDates, type LocalDate } from '@workout-meal-log/domain/dates';
import type { FoodEntry } from '@workout-meal-log/domain/nutrition';
import type { SleepNight } from '@workout-meal-log/domain/sleep';
import { uniq } from 'es-toolkit';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { useLogQuery } from '../../account/useLogQuery';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../formatting/FormatterContext';
import { MEAL_LABELS, readFoodEntries } from '../food';
import { readWorkoutsInRange, WorkoutRow } from '../workouts';
import { type AdjacentEntry, isWorkout, selectAdjacentEntries } from './adjacentEntries';

function MealRow({ entry }: { entry: FoodEntry }): ReactNode {
  const navigation = useNavigation();
  const { formatTime, formatKcal } = useFormatter();
  return (
    <ListRow
      leading={<IconBadge icon={Utensils} tone="calories" />}
      title={entry.description}
      subtitle={`${formatTime(entry.eatenAt)} · ${MEAL_LABELS[entry.meal]}`}
      value={formatKcal(entry.kcal)}
      onPress={() => navigation.navigate('FoodEntry', { entryId: entry.id })}
    />
  );
}

interface DaySectionProps {
  title: string;
  date: LocalDate;
  entries: AdjacentEntry[];
}

function DaySection({ title, date, entries }: DaySectionProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  // After a bedtime past midnight, entries of the wake date are before bed too.
  const dates = entries.length === 0 ? [date] : uniq(entries.map((entry) => entry.date));
  const detail = dates.map((entryDate) => formatRelativeDate(entryDate)).join(' – ');
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <ListCard>
        {entries.length === 0 && (
          <ListRow title="No workouts or meals logged" titleColor="textSecondary" />
        )}
        {entries.map((entry) =>
          isWorkout(entry) ? (
            <WorkoutRow key={entry.id} workout={entry} startFormat="time" />
          ) : (
            <MealRow key={entry.id} entry={entry} />
          ),
        )}
      </ListCard>
    </>
  );
}

/** Lists the workouts and meals before and after `night`. */
export function AdjacentDays({ night }: { night: SleepNight }): ReactNode {
  const range = { firstDate: addDays(night.date, -1), lastDate: night.date };
  const { workouts, foodEntries } = useLogQuery({
    key: ['entriesAroundNight', range],
    dependsOn: ['workout', 'foodEntry'],
    read: (database) => ({
      workouts: readWorkoutsInRange(database, range),
      foodEntries: listDates(range).flatMap((date) => readFoodEntries(database, date)),
    }),
  });
  const { before, after } = selectAdjacentEntries(night, workouts, foodEntries);
  return (
    <>
      <DaySection title="Before bed" date={range.firstDate} entries={before} />
      <DaySection title="After waking" date={range.lastDate} entries={after} />
    </>
  );
}
