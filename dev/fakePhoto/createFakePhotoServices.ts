import type { PhotoServices } from '@workout-meal-log/mobile/src/services/PhotoServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

// SCAFFOLD
export const createFakePhotoServices: (core: FakeCoreServices) => PhotoServices = () => ({});
