import type { Workout } from '@workout-meal-log/domain/workouts';
import { uniq } from 'es-toolkit';

const listFormat = new Intl.ListFormat('en');

/** Garmin requires its device to be named beside anything that is derived from its data. */
export function describeAttribution(
  rows: Pick<Workout, 'source' | 'sourceName'>[],
): string | undefined {
  const garminRows = rows.filter(({ source }) => source === 'garmin');
  const deviceNames = uniq(garminRows.map(({ sourceName }) => sourceName ?? 'Garmin'));
  if (deviceNames.length === 0) return undefined;
  return `Includes data from ${listFormat.format(deviceNames)}.`;
}
