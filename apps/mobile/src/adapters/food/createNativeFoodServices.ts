import type { FoodServices } from '../../services/FoodServices';

// SCAFFOLD
export const createNativeFoodServices = (): FoodServices => ({});
