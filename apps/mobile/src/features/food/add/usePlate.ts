import { getFoodKey, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import { useState } from 'react';

/**
 * The foods that are chosen but not logged yet. Two of them may have the same food key, so a
 * `plateFood` parameter is an element of `foods`, compared by reference.
 */
export interface Plate {
  foods: PortionedFood[];
  /** Returns `food` if it is in `foods`, and otherwise the first element with its food key. */
  findFood: (food: PortionedFood) => PortionedFood | undefined;
  addFood: (food: PortionedFood) => void;
  replaceFood: (plateFood: PortionedFood, newFood: PortionedFood) => void;
  removeFood: (plateFood: PortionedFood) => void;
  setFoods: (foods: PortionedFood[]) => void;
}

/** Each new value of `scannedFood`, which the scanner passes as a route parameter, is added once. */
export function usePlate(scannedFood: PortionedFood | undefined): Plate {
  const [foods, setFoods] = useState<PortionedFood[]>([]);
  const [lastScannedFood, setLastScannedFood] = useState<PortionedFood>();

  function findFood(food: PortionedFood): PortionedFood | undefined {
    if (foods.includes(food)) return food;
    return foods.find((plateFood) => getFoodKey(plateFood) === getFoodKey(food));
  }

  function addFood(food: PortionedFood): void {
    setFoods([...foods, food]);
  }

  function replaceFood(plateFood: PortionedFood, newFood: PortionedFood): void {
    setFoods(foods.map((food) => (food === plateFood ? newFood : food)));
  }

  if (scannedFood && scannedFood !== lastScannedFood) {
    setLastScannedFood(scannedFood);
    addFood(scannedFood);
  }

  return {
    foods,
    findFood,
    addFood,
    replaceFood,
    removeFood: (plateFood) => setFoods(foods.filter((food) => food !== plateFood)),
    setFoods,
  };
}
