import { Hono } from 'hono';

import type { ServerServices } from '../../services/ServerServices';

// SCAFFOLD
export const createPhotoRoutes: (services: ServerServices) => Hono = () => new Hono();
