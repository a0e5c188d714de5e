import type { MapServices } from '@workout-meal-log/mobile/src/services/MapServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

// SCAFFOLD
export const createFakeMapServices: (core: FakeCoreServices) => MapServices = () => ({});
