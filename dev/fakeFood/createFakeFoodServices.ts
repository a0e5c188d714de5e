import type { FoodServices } from '@workout-meal-log/mobile/src/services/FoodServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

// SCAFFOLD
export const createFakeFoodServices: (core: FakeCoreServices) => FoodServices = () => ({});
