import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import type { FoodItem } from '@workout-meal-log/domain/nutrition';

import { buildBodyMetric } from './body';
import { buildCustomExercise } from './exercises';
import { buildFoodEntry, buildSavedFood } from './food';
import { buildPlannedWorkout, buildRoutine, buildStep } from './plans';
import { buildProfile } from './profile';
import { buildSleepNight } from './sleep';
import { buildDailyTarget } from './targets';
import { buildSet, buildWorkout, buildWorkoutSamples } from './workouts';

const FOOD_ITEM: FoodItem = {
  name: 'Crème "fraîche";=1+1',
  portionLabel: '1/2',
  weightG: 30.5,
  kcal: 90,
  proteinG: 0.7,
  carbsG: 0.9,
  fatG: 9,
};

function draftTraining(): ChangeDraft[] {
  const exercise = buildCustomExercise({ name: '=Sled push' });
  const steps = [
    buildStep({ exerciseId: exercise.id, isLinkedToNext: true, notes: '+5 kg' }),
    buildStep(),
  ];
  const routine = buildRoutine({ steps });
  const plan = buildPlannedWorkout({ steps, routineId: routine.id, status: 'done' });
  const sets = [
    buildSet({ exerciseId: exercise.id, weightKg: 62.5, notes: '-5 kg' }),
    buildSet({ rpe: 8.5, done: false, notes: "'x" }),
  ];
  const run = buildWorkout({
    type: 'run',
    date: '2026-06-02',
    startedAt: '2026-06-02T06:00:00.000Z',
    distanceM: 5012.5,
    sets: [],
  });
  const samples = buildWorkoutSamples({
    id: run.id,
    route: [{ offsetSec: 0.5, latitude: -33.8688, longitude: 151.2093, distanceM: 0 }],
    heartRates: [
      { offsetSec: 0, bpm: 96 },
      { offsetSec: 5, bpm: 104 },
    ],
  });

  return [
    draftCreate('customExercise', exercise),
    draftCreate('routine', routine),
    draftCreate('plannedWorkout', plan),
    draftCreate('workout', buildWorkout({ plannedId: plan.id, notes: ' Heavy,\n- slow ', sets })),
    // The run did not complete this plan, although it has the same date and type.
    draftCreate('plannedWorkout', buildPlannedWorkout({ type: 'run', date: run.date })),
    draftCreate('workout', run),
    draftCreate('workoutSamples', samples),
  ];
}

/** Drafts a row of every entity that has a CSV file, with text that a spreadsheet would change. */
export function draftCompleteLog(): ChangeDraft[] {
  const adjustment = { previousKcal: 2200, paceKgPerWeek: -0.5, observedKgPerWeek: null };
  return [
    ...draftTraining(),
    draftCreate('foodEntry', buildFoodEntry({ description: '=1+1', items: [FOOD_ITEM] })),
    draftCreate('savedFood', buildSavedFood({ name: '寿司 🍣', barcode: '04006381333931' })),
    draftCreate('dailyTarget', buildDailyTarget({ reason: 'weeklyAdjust', adjustment })),
    draftCreate('bodyMetric', buildBodyMetric({ weightKg: 79.65 })),
    draftCreate('sleepNight', buildSleepNight()),
    draftCreate('profile', buildProfile()),
  ];
}
