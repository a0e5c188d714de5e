import type { PurchaseServices } from '@workout-meal-log/mobile/src/services/PurchaseServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

// SCAFFOLD
export const createFakePurchaseServices: (core: FakeCoreServices) => PurchaseServices = () => ({});
