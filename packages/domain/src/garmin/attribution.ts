import type { Workout } from '../workouts';

/** Garmin requires this name wherever its data is shown. Returns `null` for any other source. */
export function getGarminAttribution({
  source,
  sourceName,
}: Pick<Workout, 'source' | 'sourceName'>): string | null {
  return source === 'garmin' ? (sourceName ?? 'Garmin') : null;
}
