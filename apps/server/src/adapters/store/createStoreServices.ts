import { z } from 'zod';

import type { StoreServices } from '../../services/StoreServices';

// SCAFFOLD
export const storeEnvironmentSchema = z.object({});
export const createStoreServices: (environment: object) => StoreServices = () => ({});
