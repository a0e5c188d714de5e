import type { Amount } from './amount';
import type { Serving } from './serving';
import type { FoodToken } from './tokens';

/** A food that the text names, with the amount that it states. */
export interface Mention {
  token: FoodToken;
  amount: Amount;
  /** Foods named before it that go in or on it, as in "turkey and swiss sandwich". */
  fillings: FoodToken[];
}

/** A mention with its final serving. */
export interface MealPart {
  token: FoodToken;
  serving: Serving;
}
