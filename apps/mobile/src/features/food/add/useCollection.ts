import { useNavigation } from '@react-navigation/native';
import { convertSavedFood, type Meal, SAVED_FOOD_KINDS } from '@workout-meal-log/domain/nutrition';
import { useMemo } from 'react';

import { useSavedFoods } from '../saved/useSavedFoods';
import { rankRecentFoods } from '../search/ownFoods';
import { useRecentEntries } from '../search/useFoodSources';
import type { ListedFood } from './FoodRow';

/** The lists that Add food shows while its field is empty. */
export const COLLECTIONS = ['recent', ...SAVED_FOOD_KINDS] as const;
export type Collection = (typeof COLLECTIONS)[number];

export function useCollection(collection: Collection, meal: Meal): ListedFood[] {
  const navigation = useNavigation();
  const recentEntries = useRecentEntries();
  const savedFoods = useSavedFoods();

  return useMemo(() => {
    if (collection === 'recent')
      return rankRecentFoods(recentEntries, meal).map((food) => ({ food }));

    const editorRoute = collection === 'meal' ? 'SavedMeal' : 'SavedFood';
    return savedFoods
      .filter(({ kind }) => kind === collection)
      .map((savedFood) => ({
        food: convertSavedFood(savedFood),
        onEdit: () => navigation.navigate(editorRoute, { savedFoodId: savedFood.id }),
      }));
  }, [collection, meal, recentEntries, savedFoods, navigation]);
}
