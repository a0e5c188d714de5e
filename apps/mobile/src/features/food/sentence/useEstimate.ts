import {
  combineFoods,
  getFoodKey,
  getTotalWeightG,
  joinFoodNames,
  type PortionedFood,
} from '@workout-meal-log/domain/nutrition';
import { difference, isEqual, uniq, upperFirst } from 'es-toolkit';
import { useState } from 'react';

import type { EditableItem } from '../items/editableItems';
import type { Sentence } from '../search/interpretFoodText';

interface Corrections {
  /** By the key of the original item; `null` for a removed one. */
  replacements: Record<string, PortionedFood | null>;
  addedFoods: PortionedFood[];
  /** Unmatched words for which the user has since chosen a food. */
  resolvedWords: string[];
}

const NO_CORRECTIONS: Corrections = { replacements: {}, addedFoods: [], resolvedWords: [] };

/** A parsed sentence with the user's corrections. */
export interface Estimate {
  items: EditableItem[];
  unmatchedWords: string[];
  /** The one entry that accepting writes; `null` once every item is removed. */
  food: PortionedFood | null;
  addFood: (food: PortionedFood, resolvedWords?: string[]) => void;
}

/** Equal for the same amount of the same food. */
function getAmountKey(food: PortionedFood): string {
  return `${getFoodKey(food)}/${getTotalWeightG(food) ?? food.portionFactor}`;
}

/** A parsed item keeps its key, and so its correction, while more text is typed after it. */
function listOriginals(
  sentence: Sentence,
  addedFoods: PortionedFood[],
): { key: string; food: PortionedFood }[] {
  return [
    ...sentence.foods.map((food, index) => ({
      key: `${index}/${getAmountKey(food)}`,
      food,
    })),
    ...addedFoods.map((food, index) => ({ key: `added/${index}`, food })),
  ];
}

/** The entry is named by the typed text, unless one of its foods or amounts was changed. */
function combineEstimate(text: string, sentence: Sentence, items: EditableItem[]): PortionedFood {
  const foods = items.map(({ food }) => food);
  const matchesText = isEqual(foods.map(getAmountKey), sentence.foods.map(getAmountKey));
  const description = matchesText
    ? upperFirst(text.trim().replace(/\s+/g, ' '))
    : joinFoodNames(foods);
  return combineFoods(foods, { description, source: 'text' });
}

/** Corrections are dropped when `text` is cleared. */
export function useEstimate(text: string, sentence: Sentence | null): Estimate | null {
  const [corrections, setCorrections] = useState(NO_CORRECTIONS);
  const { replacements, addedFoods, resolvedWords } = corrections;
  if (text === '' && corrections !== NO_CORRECTIONS) setCorrections(NO_CORRECTIONS);
  if (!sentence) return null;

  const items = listOriginals(sentence, addedFoods).flatMap<EditableItem>((original) => {
    const food = original.key in replacements ? replacements[original.key] : original.food;
    if (!food) return [];
    return {
      food,
      onChange: (replacement) =>
        setCorrections({
          ...corrections,
          replacements: { ...replacements, [original.key]: replacement },
        }),
    };
  });

  return {
    items,
    unmatchedWords: uniq(difference(sentence.unmatchedWords, resolvedWords)),
    food: items.length === 0 ? null : combineEstimate(text, sentence, items),
    addFood: (food, words = []) =>
      setCorrections({
        replacements,
        addedFoods: [...addedFoods, food],
        resolvedWords: [...resolvedWords, ...words],
      }),
  };
}
