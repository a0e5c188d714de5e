import type { MapServices } from '../../services/MapServices';

// SCAFFOLD
export const createNativeMapServices = (): MapServices => ({});
