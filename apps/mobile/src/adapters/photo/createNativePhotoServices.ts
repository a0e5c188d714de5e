import type { PhotoServices } from '../../services/PhotoServices';

// SCAFFOLD
export const createNativePhotoServices = (): PhotoServices => ({});
