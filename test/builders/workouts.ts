import { randomUUID } from 'node:crypto';

import type { SetLog, Workout, WorkoutSamples } from '@workout-meal-log/domain/workouts';

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  const { date = '2026-06-10' } = overrides;
  return {
    id: randomUUID(),
    plannedId: null,
    type: 'strength',
    title: 'Upper body',
    notes: '',
    date,
    startedAt: `${date}T06:00:00.000Z`,
    durationSec: 2700,
    distanceM: null,
    kcal: null,
    sets: [],
    source: 'app',
    sourceName: null,
    ...overrides,
  };
}

export function buildSet(overrides: Partial<SetLog> = {}): SetLog {
  return {
    exerciseId: 'bench-press',
    kind: 'normal',
    reps: 5,
    weightKg: 80,
    durationSec: null,
    distanceM: null,
    rpe: null,
    notes: '',
    done: true,
    ...overrides,
  };
}

export function buildWorkoutSamples(overrides: Partial<WorkoutSamples> = {}): WorkoutSamples {
  return {
    id: randomUUID(),
    route: [],
    heartRates: [],
    source: 'app',
    sourceName: null,
    ...overrides,
  };
}
