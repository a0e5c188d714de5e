import type { BodyMetric } from '@workout-meal-log/domain/body';
import { type DateRange, listDates, type LocalDate } from '@workout-meal-log/domain/dates';
import type { FoodEntry, Nutrients } from '@workout-meal-log/domain/nutrition';
import { selectOneNightPerDate, type SleepNight } from '@workout-meal-log/domain/sleep';
import type { Workout } from '@workout-meal-log/domain/workouts';

import { ALL_ROWS, type LogOwner, readRowsInRange, readTarget } from '../../logTools';

/** The lists are in time order. */
export interface LoggedDay {
  date: LocalDate;
  target: Nutrients | null;
  foodEntries: FoodEntry[];
  workouts: Workout[];
  bodyMetrics: BodyMetric[];
  night: SleepNight | null;
}

function selectRowsOfDate<Row extends { date: LocalDate }>(rows: Row[], date: LocalDate): Row[] {
  return rows.filter((row) => row.date === date).reverse();
}

/** Returns every day of `range`, oldest first. */
export async function readDays(owner: LogOwner, range: DateRange): Promise<LoggedDay[]> {
  const [firstTarget, newTargets, foodEntries, workouts, bodyMetrics, nights] = await Promise.all([
    readTarget(owner, range.firstDate),
    readRowsInRange(owner, 'dailyTarget', range),
    readRowsInRange(owner, 'foodEntry', range, ALL_ROWS),
    readRowsInRange(owner, 'workout', range),
    readRowsInRange(owner, 'bodyMetric', range),
    readRowsInRange(owner, 'sleepNight', range),
  ]);
  return listDates(range).map((date) => ({
    date,
    target: newTargets.find((target) => target.date <= date) ?? firstTarget,
    foodEntries: selectRowsOfDate(foodEntries, date),
    workouts: selectRowsOfDate(workouts, date),
    bodyMetrics: selectRowsOfDate(bodyMetrics, date),
    night: selectOneNightPerDate(selectRowsOfDate(nights, date))[0] ?? null,
  }));
}
