import type { LocalDate } from '@workout-meal-log/domain/dates';

// More points than a phone's chart is wide add drawing time and no detail.
const MAX_POINT_COUNT = 370;

/** Keeps the last item of each date. `items` must be in time order. */
export function keepLastPerDate<Item extends { date: LocalDate }>(items: Item[]): Item[] {
  return items.filter(({ date }, index) => date !== items[index + 1]?.date);
}

/**
 * Keeps evenly spaced items, always with the first and the last. Pass `totalCount` when `items`
 * is one part of a longer series.
 */
export function downsampleItems<Item>(items: Item[], totalCount = items.length): Item[] {
  const stride = Math.ceil(totalCount / MAX_POINT_COUNT);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}
