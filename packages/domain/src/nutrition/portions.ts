import { scaleNutrients } from './nutrients';
import { convertItemToFood, getTotalWeightG, type PortionedFood } from './portionedFood';
import { isMetricUnit, measureFood } from './portionLabel';

export const COMMON_PORTION_FACTORS = [0.25, 0.5, 0.75, 1, 1.5, 2];

// In grams or millilitres.
const SMALL_METRIC_AMOUNT = 50;
const SMALL_METRIC_STEP = 5;
const METRIC_STEP = 10;

export interface Portion {
  /** Such as `1 slice`; `null` for a plain weight. */
  label: string | null;
  weightG: number;
}

/** Replaces the factor. The previous factor is divided out, so it never applies twice. */
export function setPortionFactor(food: PortionedFood, portionFactor: number): PortionedFood {
  return { ...food, ...scaleNutrients(food, portionFactor / food.portionFactor), portionFactor };
}

/** Returns the items of `food`, at its factor. */
export function listItemFoods({ items, portionFactor }: PortionedFood): PortionedFood[] {
  return items.map((item) => setPortionFactor(convertItemToFood(item), portionFactor));
}

/** Returns one `portion` of `food`, or `food` itself when its weight is unknown. */
export function setPortion(food: PortionedFood, portion: Portion): PortionedFood {
  const weightG = getTotalWeightG(food);
  if (weightG === null) return food;
  return {
    ...food,
    ...scaleNutrients(food, portion.weightG / weightG),
    portionFactor: 1,
    portionLabel: portion.label,
    portionWeightG: portion.weightG,
  };
}

/** `amount` is in the unit that `measureFood` returns. */
export function setAmount(food: PortionedFood, amount: number): PortionedFood {
  const portionAmount = measureFood({ ...food, portionFactor: 1 }).amount;
  return setPortionFactor(food, amount / portionAmount);
}

function findNextMultiple(value: number, step: number, direction: 1 | -1): number {
  const stepCount = direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
  return (stepCount + direction) * step;
}

function findNextMetricAmount(amount: number, direction: 1 | -1): number {
  const step = amount + direction < SMALL_METRIC_AMOUNT ? SMALL_METRIC_STEP : METRIC_STEP;
  return findNextMultiple(amount, step, direction);
}

function findNextCount(count: number, direction: 1 | -1): number {
  const candidates = [...COMMON_PORTION_FACTORS, findNextMultiple(count, 1, direction)];
  return direction === 1
    ? Math.min(...candidates.filter((candidate) => candidate > count))
    : Math.max(...candidates.filter((candidate) => candidate < count));
}

/** Returns the next round amount in `direction`, or `null` when no smaller amount exists. */
export function stepAmount(food: PortionedFood, direction: 1 | -1): PortionedFood | null {
  const { amount, unit } = measureFood(food);
  const findNextAmount = isMetricUnit(unit) ? findNextMetricAmount : findNextCount;
  const nextAmount = findNextAmount(amount, direction);
  return nextAmount > 0 ? setAmount(food, nextAmount) : null;
}

/** Returns `replacement`, in the amount of `food` when both are measured in the same unit. */
export function swapFood(food: PortionedFood, replacement: PortionedFood): PortionedFood {
  const { amount, unit } = measureFood(food);
  const scaledReplacement = setAmount(replacement, amount);
  return measureFood(scaledReplacement).unit === unit ? scaledReplacement : replacement;
}
