import { keyBy } from 'es-toolkit';

import { type ChangeDraft, draftSave } from '../changes';
import { selectOneNightPerDate, type SleepNight } from '../sleep';
import { getNearbyDateRange } from './getNearbyDateRange';
import type { ImportLogReader } from './ImportLogReader';

/** The selection is stable and the ids are equal, so `storedNight` wins a tie. */
function isPreferredNight(night: SleepNight, storedNight: SleepNight): boolean {
  return !selectOneNightPerDate([storedNight, night]).includes(storedNight);
}

/**
 * All imported nights of one date share an id. A night replaces the stored one that it outranks,
 * so that a nap from one file does not keep out the full night from another.
 */
export async function draftNewNights(
  nights: SleepNight[],
  reader: ImportLogReader,
): Promise<ChangeDraft[]> {
  if (nights.length === 0) return [];

  const storedNights = await reader.readSleepNights(getNearbyDateRange(nights));
  const storedById = keyBy(storedNights, ({ id }) => id);
  return nights.flatMap((night) => {
    const storedNight = storedById[night.id] ?? null;
    if (storedNight && !isPreferredNight(night, storedNight)) return [];
    return [draftSave('sleepNight', storedNight, night)];
  });
}
