import { compact } from 'es-toolkit';

import { type ChangeDraft, draftDelete, draftSave } from '../changes';
import { draftWorkoutDeletion } from '../planCompletion';
import type { PlannedWorkout } from '../plans';
import type { Workout, WorkoutSamples } from '../workouts';
import type { SampleSeries } from './createSampleSeries';
import { isLoggedInApp, isRecording } from './externalWorkout';
import { findLoggedWorkout } from './loggedWorkout';

const EMPTY_SERIES: SampleSeries = { route: [], heartRates: [] };

/** Two rows of one session. A merge keeps `workout` and deletes `recording`. */
export interface DuplicateWorkouts {
  workout: Workout;
  recording: Workout;
}

interface WorkoutMerge extends DuplicateWorkouts {
  workoutSamples: WorkoutSamples | null;
  recordingSamples: WorkoutSamples | null;
  /** The row that `recording.plannedId` names. */
  recordingPlan: PlannedWorkout | null;
}

/** A merge would lose the sets or notes that the user has added to a recording. */
function isMergeableRecording(workout: Workout): boolean {
  return isRecording(workout) && workout.sets.length === 0 && workout.notes === '';
}

/** Pairs `newWorkout` with the stored row of the same session, if one of them is a recording. */
export function findDuplicateWorkouts(
  newWorkout: Workout,
  storedWorkouts: Workout[],
): DuplicateWorkouts | null {
  if (isMergeableRecording(newWorkout)) {
    const workout = findLoggedWorkout(newWorkout, storedWorkouts);
    return workout && { workout, recording: newWorkout };
  }
  if (isRecording(newWorkout)) return null;

  const recording = findLoggedWorkout(newWorkout, storedWorkouts.filter(isMergeableRecording));
  return recording && { workout: newWorkout, recording };
}

/** A longer series replaces one from an earlier delivery, but never one from another device. */
function selectSeries<Sample>(stored: Sample[], received: Sample[], isOwn: boolean): Sample[] {
  const canReplace = isOwn || stored.length === 0;
  return canReplace && received.length > stored.length ? received : stored;
}

/** Drafts what `before`, the stored samples of `workout`, lacks of a recording's samples. */
export function draftSamplesMerge(
  workout: Workout,
  before: WorkoutSamples | null,
  received: WorkoutSamples,
): ChangeDraft[] {
  const isOwnWorkout = workout.id === received.id;
  const isSameDevice =
    before?.source === received.source && before.sourceName === received.sourceName;
  const stored = before ?? EMPTY_SERIES;
  // In another workout, the phone may have recorded the route before this device added heart rates.
  const route = selectSeries(stored.route, received.route, isOwnWorkout);
  const heartRates = selectSeries(stored.heartRates, received.heartRates, isSameDevice);
  const hasNewSeries = route !== stored.route || heartRates !== stored.heartRates;
  // Even without a series, the recording's source keeps `workout` out of the health store.
  const needsSource = isLoggedInApp(workout) && (before === null || isLoggedInApp(before));
  if (!hasNewSeries && !needsSource) return [];

  // A row that holds Garmin data stays marked: attribution and the AI consent depend on it.
  const { source, sourceName } = before?.source === 'garmin' ? before : received;
  const after = { id: workout.id, route, heartRates, source, sourceName };
  return [draftSave('workoutSamples', before, after)];
}

/** Drafts the log that would have resulted had `recording` arrived after `workout`. */
export function draftWorkoutMerge(merge: WorkoutMerge): ChangeDraft[] {
  const { workout, workoutSamples, recording, recordingSamples, recordingPlan } = merge;
  const { id, source, sourceName } = recording;
  const receivedSamples = recordingSamples ?? { id, source, sourceName, ...EMPTY_SERIES };
  const plannedId = workout.plannedId ?? recording.plannedId;
  const surplusPlan = recording.plannedId === plannedId ? null : recordingPlan;

  return compact([
    plannedId !== workout.plannedId && draftSave('workout', workout, { ...workout, plannedId }),
    ...draftSamplesMerge(workout, workoutSamples, receivedSamples),
    ...draftWorkoutDeletion(recording, surplusPlan),
    recordingSamples && draftDelete('workoutSamples', recordingSamples),
  ]);
}
