import type { StoreServices } from '@workout-meal-log/server/src/services/StoreServices';

// SCAFFOLD
export const createFakeStoreServices = (): StoreServices => ({});
