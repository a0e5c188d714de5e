import type { PlannedWorkout } from '../../plans';

// Below this share of the planned work, the target was too high to be worth repeating.
const MIN_NEAR_MISS_COMPLETION = 0.8;

export type Outcome = 'met' | 'nearMiss' | 'miss';

/** What a workout means for the coming ones. */
export interface Review {
  /** What happened, as whole sentences. */
  findings: string[];
  /** The coming plans in their given order, changed or not. */
  adjustedPlans: PlannedWorkout[];
}

export function classifyMiss(completion: number): Outcome {
  return completion >= MIN_NEAR_MISS_COMPLETION ? 'nearMiss' : 'miss';
}
