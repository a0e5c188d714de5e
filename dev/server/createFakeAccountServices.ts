// SCAFFOLD
import type { AccountServices } from '@workout-meal-log/server/src/services/AccountServices';

export function createFakeAccountServices(): AccountServices {
  return {};
}
