import { randomUUID } from 'node:crypto';

import type { CustomExercise } from '@workout-meal-log/domain/exercises';

export function buildCustomExercise(overrides: Partial<CustomExercise> = {}): CustomExercise {
  return {
    id: randomUUID(),
    name: 'Landmine press',
    category: 'strength',
    equipment: 'barbell',
    loadType: 'external',
    measure: 'reps',
    primaryMuscles: ['shoulders'],
    animationId: null,
    isArchived: false,
    ...overrides,
  };
}
