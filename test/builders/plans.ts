import { randomUUID } from 'node:crypto';

import type { PlannedWorkout, Routine, Step } from '@workout-meal-log/domain/plans';
import type { SetValues } from '@workout-meal-log/domain/workouts';

export function buildSetTarget(overrides: Partial<SetValues> = {}): SetValues {
  return {
    kind: 'normal',
    reps: 5,
    weightKg: 80,
    durationSec: null,
    distanceM: null,
    ...overrides,
  };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  return {
    kind: 'reps',
    exerciseId: 'bench-press',
    sets: [buildSetTarget()],
    restSec: 90,
    countIn: false,
    isLinkedToNext: false,
    paceSecPerKm: null,
    effort: null,
    notes: '',
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    id: randomUUID(),
    title: 'Upper body',
    type: 'strength',
    notes: '',
    steps: [buildStep()],
    ...overrides,
  };
}

export function buildPlannedWorkout(overrides: Partial<PlannedWorkout> = {}): PlannedWorkout {
  return {
    ...buildRoutine(),
    date: '2026-06-10',
    status: 'planned',
    createdBy: 'user',
    routineId: null,
    ...overrides,
  };
}
