import type { PlayerServices } from '../../services/PlayerServices';

// SCAFFOLD
export const createNativePlayerServices = (): PlayerServices => ({});
