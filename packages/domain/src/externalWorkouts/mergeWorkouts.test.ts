import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildSet, buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { describe, expect, test } from 'vitest';

import { listDraftedRows } from '../changes';
import { draftWorkoutMerge, findDuplicateWorkouts } from './mergeWorkouts';

const recordingPlan = buildPlannedWorkout({ status: 'done' });
const workout = buildWorkout();
const recording = buildWorkout({ source: 'garmin', plannedId: recordingPlan.id });

describe('findDuplicateWorkouts', () => {
  test.for([
    { name: 'workout', newWorkout: workout, stored: recording },
    { name: 'recording', newWorkout: recording, stored: workout },
  ])('keeps the workout from the app when the $name is new', ({ newWorkout, stored }) => {
    expect(findDuplicateWorkouts(newWorkout, [stored])).toEqual({ workout, recording });
  });

  test.for([
    { name: 'notes', edit: { notes: 'Windy' } },
    { name: 'sets', edit: { sets: [buildSet()] } },
  ])('ignores a recording to which the user added $name', ({ edit }) => {
    expect(findDuplicateWorkouts(workout, [{ ...recording, ...edit }])).toBeNull();
  });

  test('ignores two workouts of which neither is a recording', () => {
    expect(findDuplicateWorkouts(workout, [buildWorkout({ source: 'assistant' })])).toBeNull();
  });

  test('pairs an imported workout with a stored recording', () => {
    const importedWorkout = buildWorkout({ source: 'import' });

    expect(findDuplicateWorkouts(importedWorkout, [recording])).toEqual({
      workout: importedWorkout,
      recording,
    });
  });
});

describe('draftWorkoutMerge', () => {
  function draftMerge(plannedId: string | null) {
    const rows = { recording, recordingPlan, workoutSamples: null, recordingSamples: null };
    return draftWorkoutMerge({ ...rows, workout: { ...workout, plannedId } });
  }

  test('gives the plan of the recording to a workout that has none', () => {
    expect(listDraftedRows(draftMerge(null), 'workout')).toMatchObject([
      { id: workout.id, plannedId: recordingPlan.id },
    ]);
  });

  test('leaves a plan that both completed as it is', () => {
    expect(listDraftedRows(draftMerge(recordingPlan.id), 'plannedWorkout')).toEqual([]);
  });

  test('reopens the plan of the recording when the workout completed another', () => {
    expect(listDraftedRows(draftMerge(buildPlannedWorkout().id), 'plannedWorkout')).toMatchObject([
      { id: recordingPlan.id, status: 'planned' },
    ]);
  });
});
