import { z } from 'zod';

import type { CoachServices } from '../../services/CoachServices';

// SCAFFOLD
export const coachEnvironmentSchema = z.object({});
export const createCoachServices: (environment: object) => CoachServices = () => ({});
