import { Hono } from 'hono';

import type { ServerServices } from '../../services/ServerServices';

// SCAFFOLD
export const createCoachRoutes: (services: ServerServices) => Hono = () => new Hono();
