import { clamp, pick } from 'es-toolkit';

import type { ChangeDraft } from '../changes';
import { draftWorkoutCreation } from '../planCompletion';
import type { PlannedWorkout } from '../plans';
import { DURATION_RANGE_SEC, type Workout, type WorkoutSamples, workoutSchema } from '../workouts';
import { createSampleSeries } from './createSampleSeries';
import { type ExternalWorkout, getExternalWorkoutId } from './externalWorkout';
import { findLoggedWorkout } from './loggedWorkout';
import { draftSamplesMerge } from './mergeWorkouts';

const FALLBACK_TITLE = 'Workout';

/** The part of the log around an external workout. */
export interface NearbyLog {
  /** The stored workouts from the day before its date to the day after. */
  workouts: Workout[];
  /** The planned workouts of its date. */
  plannedWorkouts: PlannedWorkout[];
  /** The stored samples of the workout that `findStoredWorkout` returns. Others are ignored. */
  samples: WorkoutSamples[];
  /** Whether a workout with its id has ever existed. If so, it is not created again. */
  hasHistory: boolean;
}

/** Returns the row that `external` created earlier, else the same session from another source. */
export function findStoredWorkout(external: ExternalWorkout, workouts: Workout[]): Workout | null {
  const ownId = getExternalWorkoutId(external);
  return workouts.find(({ id }) => id === ownId) ?? findLoggedWorkout(external, workouts);
}

/** An invalid optional value is dropped, so that it does not cost the whole workout. */
export function createWorkoutRow(external: ExternalWorkout): Workout {
  const { title, distanceM, kcal, sourceName } = workoutSchema.shape;
  const { min, max } = DURATION_RANGE_SEC;
  return {
    ...pick(external, ['type', 'date', 'startedAt', 'source']),
    id: getExternalWorkoutId(external),
    plannedId: null,
    title: title.safeParse(external.title).data ?? FALLBACK_TITLE,
    notes: '',
    durationSec: clamp(Math.round(external.durationSec), min, max),
    distanceM: distanceM.safeParse(external.distanceM).data ?? null,
    kcal: kcal.safeParse(external.kcal).data ?? null,
    sets: [],
    sourceName: sourceName.safeParse(external.sourceName).data ?? null,
  };
}

/** Drafts the series of `external` that `before`, the stored samples of `workout`, lacks. */
export function draftExternalSamples(
  external: ExternalWorkout,
  workout: Workout,
  before: WorkoutSamples | null,
): ChangeDraft[] {
  const { id, source, sourceName } = createWorkoutRow(external);
  // The start of a workout that was typed in is a guess, so offsets count from the recording's own.
  const series = createSampleSeries(external, external.startedAt);
  return draftSamplesMerge(workout, before, { id, source, sourceName, ...series });
}

/**
 * Drafts a new workout with its samples and the completion of its plan. For one that is already
 * stored, drafts only the samples that it lacks, so a repeated delivery drafts nothing.
 */
export function draftExternalWorkout(external: ExternalWorkout, log: NearbyLog): ChangeDraft[] {
  const storedWorkout = findStoredWorkout(external, log.workouts);
  if (storedWorkout) {
    const storedSamples = log.samples.find(({ id }) => id === storedWorkout.id) ?? null;
    return draftExternalSamples(external, storedWorkout, storedSamples);
  }
  if (log.hasHistory) return [];

  const workout = createWorkoutRow(external);
  return [
    ...draftWorkoutCreation(workout, log.plannedWorkouts),
    ...draftExternalSamples(external, workout, null),
  ];
}
