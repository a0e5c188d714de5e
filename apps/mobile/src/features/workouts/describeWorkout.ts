import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { computePace } from '@workout-meal-log/domain/routes';
import { computeVolumeKg, isWorkingSet, type Workout } from '@workout-meal-log/domain/workouts';

import type { QuantityFormatter } from '../../formatting/quantityFormatter';

/** The distance, volume or set count: `5.00 km`, `4,868 kg` or `6 sets`, if the workout has one. */
export function describeWorkoutTotal(
  { distanceM, sets }: Workout,
  getExercise: ExerciseCatalog['getExercise'],
  formatter: QuantityFormatter,
): string | undefined {
  if (distanceM) return formatter.formatDistance(distanceM, { fractionDigits: 2 });

  const volumeKg = computeVolumeKg(sets, getExercise);
  if (volumeKg > 0) return formatter.formatWeight(volumeKg, { fractionDigits: 0 });

  const setCount = sets.filter(isWorkingSet).length;
  return setCount > 0 ? formatter.formatCount(setCount, 'set') : undefined;
}

/** `52 min · 15 sets`, `5 km · 5:08 /km` for a run, or `1 h 10 min · 32 km`. */
export function describeWorkout(
  { type, durationSec, distanceM, sets }: Workout,
  formatter: QuantityFormatter,
): string {
  const paceSecPerKm = computePace(durationSec, distanceM);
  if (type === 'run' && distanceM && paceSecPerKm !== null) {
    return `${formatter.formatDistance(distanceM)} · ${formatter.formatPace(paceSecPerKm)}`;
  }

  const duration = formatter.formatDuration(durationSec);
  if (distanceM) return `${duration} · ${formatter.formatDistance(distanceM)}`;

  const setCount = sets.filter(isWorkingSet).length;
  const setNoun = type === 'yoga' || type === 'hold' ? 'hold' : 'set';
  return setCount > 0 ? `${duration} · ${formatter.formatCount(setCount, setNoun)}` : duration;
}
