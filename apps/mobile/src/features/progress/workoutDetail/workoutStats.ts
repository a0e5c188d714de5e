import type { ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import type { RecordMetric } from '@workout-meal-log/domain/records';
import { computePace } from '@workout-meal-log/domain/routes';
import { computeVolumeKg, isWorkingSet, type Workout } from '@workout-meal-log/domain/workouts';

import { getPaceDisplay } from '../../../formatting/intensity';
import type { QuantityFormatter } from '../../../formatting/quantityFormatter';

export interface WorkoutStat {
  label: string;
  value: string;
  /** A new record of the workout type in one of these metrics puts a trophy on the stat. */
  recordMetrics?: RecordMetric[];
}

/** Returns the totals that `workout` has a value for. */
export function listWorkoutStats(
  { type, durationSec, distanceM, kcal, sets }: Workout,
  { getExercise }: ExerciseCatalog,
  formatter: QuantityFormatter,
): WorkoutStat[] {
  const stats: WorkoutStat[] = [];
  if (distanceM) {
    const value = formatter.formatDistance(distanceM, { fractionDigits: 2 });
    stats.push({ label: 'Distance', value, recordMetrics: ['farthest'] });
  }
  const time = formatter.formatStopwatch(durationSec);
  stats.push({ label: 'Time', value: time, recordMetrics: ['fastest', 'longest'] });

  const paceSecPerKm = computePace(durationSec, distanceM);
  if (paceSecPerKm !== null) {
    const { label, format } = getPaceDisplay(type, formatter);
    stats.push({ label, value: format(paceSecPerKm) });
  }

  const volumeKg = computeVolumeKg(sets, getExercise);
  if (volumeKg > 0) {
    stats.push({ label: 'Volume', value: formatter.formatWeight(volumeKg, { fractionDigits: 0 }) });
  }
  const setCount = sets.filter(isWorkingSet).length;
  if (setCount > 0 && !distanceM) {
    stats.push({ label: 'Sets', value: formatter.formatNumber(setCount) });
  }
  if (kcal) stats.push({ label: 'Energy', value: formatter.formatKcal(kcal) });
  return stats;
}
