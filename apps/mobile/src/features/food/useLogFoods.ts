import { useNavigation } from '@react-navigation/native';
import type { Actor } from '@workout-meal-log/domain/changes';
import type { PortionedFood } from '@workout-meal-log/domain/nutrition';

import { useAccount } from '../../account/AccountContext';
import { useCommit } from '../../account/useCommit';
import { useFormatter } from '../../formatting/FormatterContext';
import { draftFoodEntries, getMealName, type MealSlot } from './meals';

interface FoodLogger {
  /** Writes one entry for each food. Returns `false` when nothing was written. */
  logFoods: (foods: PortionedFood[], actor?: Actor) => boolean;
  commitError: string | null;
}

export function useLogFoods(slot: MealSlot): FoodLogger {
  const navigation = useNavigation();
  const { log } = useAccount();
  const { formatCount } = useFormatter();
  const { commit, commitError } = useCommit();

  function logFoods(foods: PortionedFood[], actor?: Actor): boolean {
    const [firstFood] = foods;
    // The second press of a double tap arrives while the screen is closing.
    if (!firstFood || !navigation.isFocused()) return false;

    const subject = foods.length === 1 ? firstFood.description : formatCount(foods.length, 'food');
    const confirmation = `Added to ${getMealName(slot.meal)}: ${subject}`;
    return commit(draftFoodEntries(log, foods, slot), { confirmation, actor });
  }

  return { logFoods, commitError };
}
