import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import { hasPlausibleDuration } from '@workout-meal-log/domain/records';
import { groupBy, range, sumBy } from 'es-toolkit';

import type { WorkoutTotals } from '../progressQueries';

const CHART_WEEK_COUNT = 12;
export const RECENT_WEEK_COUNT = 4;

export interface TrainingWeek {
  firstDate: LocalDate;
  workoutCount: number;
  durationSec: number;
  distanceM: number;
}

/** Returns the `CHART_WEEK_COUNT` whole weeks that end with the week of `today`. */
export function getChartRange(today: LocalDate): DateRange {
  const { lastDate } = getWeekRange(today);
  return { firstDate: addDays(lastDate, 1 - CHART_WEEK_COUNT * DAYS_PER_WEEK), lastDate };
}

/** Returns every week of the chart, oldest first. A timer that was left running adds no time. */
export function computeTrainingWeeks(workouts: WorkoutTotals[], today: LocalDate): TrainingWeek[] {
  const workoutsByWeek = groupBy(workouts, ({ date }) => getWeekRange(date).firstDate);
  return range(CHART_WEEK_COUNT).map((weekIndex) => {
    const firstDate = addDays(getChartRange(today).firstDate, weekIndex * DAYS_PER_WEEK);
    const weekWorkouts = workoutsByWeek[firstDate] ?? [];
    const timedWorkouts = weekWorkouts.filter(hasPlausibleDuration);
    return {
      firstDate,
      workoutCount: weekWorkouts.length,
      durationSec: sumBy(timedWorkouts, ({ durationSec }) => durationSec),
      distanceM: sumBy(weekWorkouts, ({ distanceM }) => distanceM ?? 0),
    };
  });
}

export function countRecentWorkouts(workouts: WorkoutTotals[], today: LocalDate): number {
  const firstDate = addDays(today, 1 - RECENT_WEEK_COUNT * DAYS_PER_WEEK);
  return workouts.filter(({ date }) => date >= firstDate && date <= today).length;
}
