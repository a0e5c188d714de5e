import { computeSplits } from '@workout-meal-log/domain/routes';
import { DISPLAY_UNITS, type UnitSystem } from '@workout-meal-log/domain/units';
import {
  computeAverageBpm,
  computeVolumeKg,
  type HeartRateSample,
  type RoutePoint,
  type Workout,
  type WorkoutSamples,
} from '@workout-meal-log/domain/workouts';
import { compact, round } from 'es-toolkit';
import { z } from 'zod';

import { describeAttribution, readRowById, type UserLog } from '../../logTools';
import { defineReadTool } from '../assistantTool';
import { idInputSchema, requireEntry } from '../inputs/idInput';
import { indexCursorSchema } from '../pages';
import { createPaceView, formatDistance, formatWeight } from '../views/quantities';
import { createWorkoutView } from '../views/trainingViews';

// A sample takes about seven tokens.
const PAGE_SAMPLE_COUNT = 1500;

function createSplitViews(
  { type }: Workout,
  route: RoutePoint[],
  units: UnitSystem,
): object[] | null {
  const splits = computeSplits(route, DISPLAY_UNITS[units].distance.storedValuePerUnit);
  if (splits.length === 0) return null;
  return splits.map(({ distanceM, paceSecPerKm }) => ({
    distance: formatDistance(distanceM, units),
    ...createPaceView(type, paceSecPerKm, units),
  }));
}

function createHeartRateView(heartRates: HeartRateSample[]): object | null {
  if (heartRates.length === 0) return null;
  const bpmValues = heartRates.map(({ bpm }) => bpm);
  return {
    averageBpm: computeAverageBpm(heartRates),
    minBpm: Math.min(...bpmValues),
    maxBpm: Math.max(...bpmValues),
    sampleCount: heartRates.length,
  };
}

function createDetailView(workout: Workout, samples: WorkoutSamples | null, log: UserLog): object {
  return {
    ...createWorkoutView(workout, log),
    volume: formatWeight(computeVolumeKg(workout.sets, log.getExercise) || null, log.units),
    splits: samples && createSplitViews(workout, samples.route, log.units),
    heartRate: samples && createHeartRateView(samples.heartRates),
  };
}

export const getWorkoutTool = defineReadTool({
  name: 'get_workout',
  title: 'Get a workout with its heart rate',
  description: `Returns one completed workout: sets, splits, and average, minimum and maximum heart rate, where recorded. With includeHeartRateSeries it adds every sample as [seconds since the start, bpm], ${PAGE_SAMPLE_COUNT} a page.`,
  inputSchema: z.strictObject({
    id: idInputSchema,
    includeHeartRateSeries: z.boolean().default(false),
    cursor: indexCursorSchema,
  }),
  async read({ id, includeHeartRateSeries, cursor }, log) {
    const workout = await requireEntry(log, 'workout', id);
    const samples = await readRowById(log, 'workoutSamples', id);
    const view = {
      ...(cursor ? { id } : createDetailView(workout, samples, log)),
      attribution: describeAttribution(compact([workout, samples])),
    };
    if (!includeHeartRateSeries && !cursor) return view;

    const heartRates = samples?.heartRates ?? [];
    const startIndex = Number(cursor ?? 0);
    const nextIndex = startIndex + PAGE_SAMPLE_COUNT;
    const page = heartRates.slice(startIndex, nextIndex);
    return {
      ...view,
      heartRateSeries: page.map(({ offsetSec, bpm }) => [round(offsetSec, 1), bpm]),
      nextCursor: nextIndex < heartRates.length ? String(nextIndex) : null,
    };
  },
});
