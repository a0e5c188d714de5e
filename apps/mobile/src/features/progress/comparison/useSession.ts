import type { SessionRecord } from '@workout-meal-log/domain/coach';
import { getGarminAttribution } from '@workout-meal-log/domain/garmin';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { useFormatter } from '../../../formatting/FormatterContext';
import { NO_BREAK_SPACE } from '../../../formatting/quantityFormatter';
import { useExercises } from '../../exercises';
import { useNight } from '../../sleep';
import { type HeartRateSummary, summarizeHeartRate } from '../workoutDetail/heartRateSummary';
import { listWorkoutStats, type WorkoutStat } from '../workoutDetail/workoutStats';

/** A workout with everything that a comparison shows about it. */
export interface Session extends SessionRecord {
  heartRateSummary: HeartRateSummary | null;
  stats: WorkoutStat[];
  garminAttributions: string[];
}

export interface SessionPair {
  earlier: Session;
  later: Session;
}

export function useSession(workout: Workout): Session {
  const samples = useRow('workoutSamples', workout.id);
  const heartRates = samples?.heartRates;
  const garminAttributions = compact(compact([workout, samples]).map(getGarminAttribution));
  const nights = compact([useNight(workout.date)]);
  const heartRateSummary = useMemo(
    () => (heartRates?.length ? summarizeHeartRate(heartRates) : null),
    [heartRates],
  );
  const stats = listWorkoutStats(workout, useExercises(), useFormatter());
  if (heartRateSummary)
    stats.push({
      label: 'Heart rate',
      value: `${heartRateSummary.averageBpm}${NO_BREAK_SPACE}bpm`,
    });
  return {
    workout,
    heartRates: heartRates ?? [],
    nights,
    heartRateSummary,
    stats,
    garminAttributions,
  };
}
