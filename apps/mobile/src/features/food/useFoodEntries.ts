import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { FoodEntry } from '@workout-meal-log/domain/nutrition';

import { useLogQuery } from '../../account/useLogQuery';
import { readFoodEntries } from './foodQueries';

export function useFoodEntries(date: LocalDate): FoodEntry[] {
  return useLogQuery({
    key: ['foodEntries', date],
    dependsOn: ['foodEntry'],
    read: (database) => readFoodEntries(database, date),
  });
}
