import type { LocalDate } from '@workout-meal-log/domain/dates';

// More points than a phone's chart is wide add drawing time and no detail.
export const MAX_CHART_POINT_COUNT = 370;

/** Keeps the last item of each date. `items` must be in time order. */
export function keepLastPerDate<Item extends { date: LocalDate }>(items: Item[]): Item[] {
  return items.filter(({ date }, index) => date !== items[index + 1]?.date);
}
