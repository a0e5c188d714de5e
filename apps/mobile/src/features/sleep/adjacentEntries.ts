import type { Instant } from '@workout-meal-log/domain/dates';
import type { FoodEntry } from '@workout-meal-log/domain/nutrition';
import type { SleepNight } from '@workout-meal-log/domain/sleep';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { partition, sortBy } from 'es-toolkit';

const MAX_FOOD_ENTRY_COUNT = 3;

export type AdjacentEntry = Workout | FoodEntry;

interface AdjacentEntries {
  before: AdjacentEntry[];
  after: AdjacentEntry[];
}

export function isWorkout(entry: AdjacentEntry): entry is Workout {
  return 'startedAt' in entry;
}

function getInstant(entry: AdjacentEntry): Instant {
  return isWorkout(entry) ? entry.startedAt : entry.eatenAt;
}

/**
 * Splits the entries of the two days around `night`, which must be in time order. It keeps every
 * workout, and the food entries that are nearest to the night.
 */
export function selectAdjacentEntries(
  night: SleepNight,
  workouts: Workout[],
  foodEntries: FoodEntry[],
): AdjacentEntries {
  function isBeforeNight(entry: AdjacentEntry): boolean {
    return entry.date < night.date || getInstant(entry) < night.start;
  }
  const [workoutsBefore, workoutsAfter] = partition(workouts, isBeforeNight);
  const [foodBefore, foodAfter] = partition(foodEntries, isBeforeNight);
  return {
    before: sortBy([...workoutsBefore, ...foodBefore.slice(-MAX_FOOD_ENTRY_COUNT)], [getInstant]),
    after: sortBy([...workoutsAfter, ...foodAfter.slice(0, MAX_FOOD_ENTRY_COUNT)], [getInstant]),
  };
}
