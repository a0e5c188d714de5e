import { getFoodKey, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import { useState } from 'react';

/** The foods that are chosen but not logged yet. It holds each food once. */
export interface Plate {
  foods: PortionedFood[];
  /** Returns `food` in the amount that is on the plate. */
  findFood: (food: PortionedFood) => PortionedFood | undefined;
  /** Adds `food`, or replaces its amount. */
  putFood: (food: PortionedFood) => void;
  removeFood: (food: PortionedFood) => void;
  clearFoods: () => void;
}

function isSameFood(first: PortionedFood, second: PortionedFood): boolean {
  return getFoodKey(first) === getFoodKey(second);
}

/** Each new value of `scannedFood`, which the scanner passes as a route parameter, is added once. */
export function usePlate(scannedFood: PortionedFood | undefined): Plate {
  const [foods, setFoods] = useState<PortionedFood[]>([]);
  const [lastScannedFood, setLastScannedFood] = useState<PortionedFood>();

  function findFood(food: PortionedFood): PortionedFood | undefined {
    return foods.find((plateFood) => isSameFood(plateFood, food));
  }

  function putFood(food: PortionedFood): void {
    if (!findFood(food)) setFoods([...foods, food]);
    else setFoods(foods.map((plateFood) => (isSameFood(plateFood, food) ? food : plateFood)));
  }

  if (scannedFood && scannedFood !== lastScannedFood) {
    setLastScannedFood(scannedFood);
    putFood(scannedFood);
  }

  return {
    foods,
    findFood,
    putFood,
    removeFood: (food) => setFoods(foods.filter((plateFood) => !isSameFood(plateFood, food))),
    clearFoods: () => setFoods([]),
  };
}
