import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import { compact } from 'es-toolkit';

/** One food of a sentence or a saved meal. */
export interface EditableItem {
  food: PortionedFood;
  /** `null` removes the item. */
  onChange: (food: PortionedFood | null) => void;
}

/** A change to one item calls `onChange` with the whole new list. */
export function listEditableItems(
  foods: PortionedFood[],
  onChange: (foods: PortionedFood[]) => void,
): EditableItem[] {
  function replaceFood(replacedIndex: number, replacement: PortionedFood | null): void {
    onChange(compact(foods.map((food, index) => (index === replacedIndex ? replacement : food))));
  }

  return foods.map((food, index) => ({
    food,
    onChange: (replacement) => replaceFood(index, replacement),
  }));
}
