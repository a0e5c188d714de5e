import type { PlayerServices } from '@workout-meal-log/mobile/src/services/PlayerServices';

import type { FakeCoreServices } from '../createFakeCoreServices';

// SCAFFOLD
export const createFakePlayerServices: (core: FakeCoreServices) => PlayerServices = () => ({});
