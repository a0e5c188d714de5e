import type { CoachServices } from '@workout-meal-log/server/src/services/CoachServices';

// SCAFFOLD
export const createFakeCoachServices = (): CoachServices => ({});
