import type { Nutrients } from '@workout-meal-log/domain/nutrition';

import type { FoodPortion } from '../catalogFood';
import type { FoodTraits } from '../foodTraits';

/** A food that is ready to be written. A branded food has a `barcode` in place of an `id`. */
export interface SourceFood {
  id?: string;
  barcode?: number;
  name: string;
  brand?: string;
  /** Only common foods have this property. */
  common?: { aliases: string[]; traits: FoodTraits };
  nutrientsPer100G: Nutrients;
  portions: FoodPortion[];
}

export type ReportProgress = (message: string) => void;
