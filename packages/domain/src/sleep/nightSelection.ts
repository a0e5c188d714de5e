import { orderBy, uniqBy } from 'es-toolkit';

import { computeAsleepMin, hasSleepStages, type SleepNight } from './sleepNight';

/**
 * Keeps one night per date, in date order. It prefers a manual entry, then a night with stages,
 * then the longer one. The id breaks a tie, so that every device selects the same night.
 */
export function selectOneNightPerDate(nights: SleepNight[]): SleepNight[] {
  const rankedNights = orderBy(
    nights,
    ['date', ({ source }) => source === 'manual', hasSleepStages, computeAsleepMin, 'id'],
    ['asc', 'desc', 'desc', 'desc', 'asc'],
  );
  return uniqBy(rankedNights, ({ date }) => date);
}
