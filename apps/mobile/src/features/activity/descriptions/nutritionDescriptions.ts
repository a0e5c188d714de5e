import type { FoodEntry, Nutrients, SavedFood } from '@workout-meal-log/domain/nutrition';
import type { DailyTarget } from '@workout-meal-log/domain/targets';
import { UNITS } from '@workout-meal-log/domain/units';
import Flame from 'lucide-react-native/icons/flame';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Formatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import { MEAL_LABELS } from '../../food';
import { formatOptional, type RowDescription } from './RowDescription';

const PORTION_UNIT = { symbol: '', storedValuePerUnit: 1, maxFractionDigits: 2 };
const SAVED_FOOD_KIND_NAMES = { favorite: 'favourite', custom: 'custom food', meal: 'saved meal' };

function listNutrientFields(nutrients: Nutrients, formatter: Formatter): RowDescription['fields'] {
  return {
    Calories: formatter.formatKcal(nutrients.kcal),
    Protein: formatter.formatQuantity(nutrients.proteinG, UNITS.gram),
    Carbs: formatter.formatQuantity(nutrients.carbsG, UNITS.gram),
    Fat: formatter.formatQuantity(nutrients.fatG, UNITS.gram),
  };
}

function listContentDetails({ items, barcode }: FoodEntry | SavedFood): RowDescription['fields'] {
  const itemTexts = items.map(({ name, portionLabel }) => joinDetails([name, portionLabel]));
  return { Items: itemTexts.join('\n'), Barcode: barcode };
}

export function describeFoodEntry(entry: FoodEntry, formatter: Formatter): RowDescription {
  return {
    icon: Utensils,
    tone: 'calories',
    name: entry.description,
    summary: formatter.formatKcal(entry.kcal),
    fields: {
      Food: entry.description,
      Date: formatter.formatRelativeDate(entry.date),
      Meal: MEAL_LABELS[entry.meal],
      Amount: formatOptional(entry.portionWeightG, (weightG) =>
        formatter.formatQuantity(weightG * entry.portionFactor, UNITS.gram),
      ),
      ...listNutrientFields(entry, formatter),
    },
    details: {
      'Time eaten': formatter.formatTime(entry.eatenAt),
      Portion: entry.portionLabel,
      Portions: formatter.formatValue(entry.portionFactor, PORTION_UNIT),
      ...listContentDetails(entry),
    },
  };
}

export function describeSavedFood(food: SavedFood, formatter: Formatter): RowDescription {
  return {
    icon: Star,
    tone: 'calories',
    name: `${SAVED_FOOD_KIND_NAMES[food.kind]} ${food.name}`,
    summary: formatter.formatKcal(food.kcal),
    fields: { Name: food.name, Portion: food.portionLabel, ...listNutrientFields(food, formatter) },
    details: {
      'Portion weight': formatOptional(food.portionWeightG, (weightG) =>
        formatter.formatQuantity(weightG, UNITS.gram),
      ),
      ...listContentDetails(food),
    },
  };
}

export function describeDailyTarget(target: DailyTarget, formatter: Formatter): RowDescription {
  return {
    icon: Flame,
    tone: 'calories',
    name: target.reason === 'weeklyAdjust' ? 'weekly calorie adjustment' : 'calorie target',
    summary: formatter.formatKcal(target.kcal),
    fields: {
      From: formatter.formatRelativeDate(target.date),
      ...listNutrientFields(target, formatter),
    },
    details: { 'Set at': formatter.formatTime(target.setAt) },
  };
}
