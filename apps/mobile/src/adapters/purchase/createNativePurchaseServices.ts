import type { PurchaseServices } from '../../services/PurchaseServices';

// SCAFFOLD
export const createNativePurchaseServices = (): PurchaseServices => ({});
