import { randomUUID } from 'node:crypto';

import type { ChatMessage, CoachCardOf } from '@workout-meal-log/domain/coach';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import { buildFoodEntry } from './food';

export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    sequence: 1,
    role: 'coach',
    text: 'Here you go.',
    photoId: null,
    cards: [],
    createdAt: '2026-06-10T10:00:00.000Z',
    ...overrides,
  };
}

export function buildFoodCard(): CoachCardOf<'food'> {
  const foodEntry = buildFoodEntry({
    description: 'Two eggs and toast',
    meal: 'lunch',
    source: 'text',
    kcal: 220,
    proteinG: 16,
    carbsG: 15,
    fatG: 11,
    items: [
      {
        name: 'Egg',
        portionLabel: '2 eggs',
        weightG: 100,
        kcal: 140,
        proteinG: 13,
        carbsG: 1,
        fatG: 10,
      },
      {
        name: 'Toast',
        portionLabel: '1 slice',
        weightG: 28,
        kcal: 80,
        proteinG: 3,
        carbsG: 14,
        fatG: 1,
      },
    ],
  });
  return { id: randomUUID(), kind: 'food', foodEntry };
}

export function buildPlanUpdateCard(
  before: PlannedWorkout,
  after: PlannedWorkout | null,
): CoachCardOf<'planUpdate'> {
  return {
    id: randomUUID(),
    kind: 'planUpdate',
    reason: 'You completed every set.',
    updates: [{ before, after, descriptions: ['Bench press: 80 kg → 82.5 kg'] }],
  };
}
