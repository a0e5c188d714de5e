import type { Instant } from '@workout-meal-log/domain/dates';
import type { CatalogDatabase } from '@workout-meal-log/food-catalog';

import type { CoachModel } from './CoachModel';
import type { PhotoStore } from './PhotoStore';

export interface CoachServices {
  coachModel: CoachModel;
  /** The time that all model calls for one message may take together. */
  coachTimeoutMs: number;
  photoStore: PhotoStore;
  foodCatalog: CatalogDatabase;
  /** With the user's time zone, it determines what "today" means. */
  getNow: () => Instant;
}
