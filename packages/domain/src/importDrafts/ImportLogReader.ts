import type { BodyMetric } from '../body';
import type { EntityName } from '../changes';
import type { DateRange } from '../dates';
import type { FoodEntry } from '../nutrition';
import type { PlannedWorkout } from '../plans';
import type { SleepNight } from '../sleep';
import type { Workout } from '../workouts';

/** The reads that an import needs from the phone's log or the server's. */
export interface ImportLogReader {
  /** Returns those of `ids` that have a row. `ids` has no length limit. */
  readStoredIds: (entity: EntityName, ids: string[]) => Promise<string[]>;
  readWorkouts: (range: DateRange) => Promise<Workout[]>;
  readPlannedWorkouts: (range: DateRange) => Promise<PlannedWorkout[]>;
  readFoodEntries: (range: DateRange) => Promise<FoodEntry[]>;
  readBodyMetrics: (range: DateRange) => Promise<BodyMetric[]>;
  readSleepNights: (range: DateRange) => Promise<SleepNight[]>;
}
