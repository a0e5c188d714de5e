import { minBy, round, sum } from 'es-toolkit';

import type { UnitSystem } from '../units';

/** Weights are in the display unit, because a gym has plates in either kilograms or pounds. */
interface BarbellEquipment {
  /** The first is the standard bar. */
  barWeights: [number, ...number[]];
  /** Heaviest first. */
  plateWeights: number[];
}

export const BARBELL_EQUIPMENT: Record<UnitSystem, BarbellEquipment> = {
  metric: { barWeights: [20, 15, 10, 0], plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
  imperial: { barWeights: [45, 35, 25, 0], plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

// Every plate weighs a whole number of these increments.
const WEIGHT_INCREMENT = 1.25;

interface BarbellLoad {
  /** Heaviest first. */
  platesPerSide: number[];
  /** The weight of the bar with these plates. */
  totalWeight: number;
}

/** Returns the heaviest load up to `targetWeight`, with the fewest plates. */
export function computeBarbellLoad(
  targetWeight: number,
  barWeight: number,
  plateWeights: number[],
): BarbellLoad {
  const maxIncrementCount = Math.floor(round((targetWeight - barWeight) / 2 / WEIGHT_INCREMENT, 2));
  // Taking the heaviest plate first is not enough: from 25s and 15s, 30 is two 15s.
  const platesByIncrementCount: (number[] | undefined)[] = [[]];
  for (let incrementCount = 1; incrementCount <= maxIncrementCount; incrementCount++) {
    const options = plateWeights.flatMap((plateWeight) => {
      const otherPlates = platesByIncrementCount[incrementCount - plateWeight / WEIGHT_INCREMENT];
      return otherPlates ? [[plateWeight, ...otherPlates]] : [];
    });
    platesByIncrementCount.push(minBy(options, (plates) => plates.length));
  }

  const platesPerSide = platesByIncrementCount.findLast((plates) => plates !== undefined) ?? [];
  return { platesPerSide, totalWeight: barWeight + 2 * sum(platesPerSide) };
}
