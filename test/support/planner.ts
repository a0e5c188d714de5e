import { randomUUID } from 'node:crypto';

import {
  createPlan,
  type PlannerContext,
  type PlanRequest,
  type SessionRequest,
} from '@workout-meal-log/domain/planner';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

/** The default `today` of `planSessions`. */
export const MONDAY = '2026-06-08';

export function planSessions(
  sessions: Partial<SessionRequest>[],
  options: Partial<PlanRequest> = {},
  context: Partial<PlannerContext> = {},
) {
  const defaultSession: SessionRequest = {
    type: 'strength',
    count: 1,
    weekdays: [],
    durationMin: null,
    distanceM: null,
    focus: null,
  };
  return createPlan(
    {
      period: 'next7Days',
      excludedWeekdays: [],
      equipment: [],
      ...options,
      sessions: sessions.map((session) => ({ ...defaultSession, ...session })),
    },
    {
      today: MONDAY,
      units: 'metric',
      workouts: [],
      existingPlans: [],
      createdBy: 'coach',
      createId: randomUUID,
      ...context,
    },
  );
}

export function findLastSet([plan]: PlannedWorkout[], exerciseId: string) {
  return plan?.steps.find((step) => step.exerciseId === exerciseId)?.sets.at(-1);
}
