import { useNavigation } from '@react-navigation/native';
import { addDays, type LocalDate } from '@workout-meal-log/domain/dates';
import type { FoodEntry } from '@workout-meal-log/domain/nutrition';

import { useAccount } from '../../../account/AccountContext';
import { useCommit } from '../../../account/useCommit';
import { useFormatter } from '../../../formatting/FormatterContext';
import { draftFoodEntries, type MealSlot } from '../meals';

interface EntryCopier {
  /** Without `destination.meal`, each copy keeps the meal of its original. */
  copyEntries: (entries: FoodEntry[], destination: Partial<MealSlot>) => boolean;
  commitError: string | null;
}

export function useCopyEntries(): EntryCopier {
  const navigation = useNavigation();
  const { log } = useAccount();
  const { formatCount } = useFormatter();
  const { commit, commitError } = useCommit();

  function copyEntries(entries: FoodEntry[], { date, meal }: Partial<MealSlot>): boolean {
    // The second press of a double tap arrives while the sheet is closing.
    if (!navigation.isFocused()) return false;

    const drafts = entries.flatMap((entry) =>
      draftFoodEntries(log, [entry], { date, meal: meal ?? entry.meal }),
    );
    return commit(drafts, { confirmation: `${formatCount(entries.length, 'food')} copied` });
  }

  return { copyEntries, commitError };
}

/** Past food is usually copied to today, and today's food to a day that was missed. */
export function suggestCopyDate(sourceDate: LocalDate, today: LocalDate): LocalDate {
  return sourceDate === today ? addDays(today, -1) : today;
}
