import { createAccountJobHandlers } from './features/account';
import { createGarminJobHandlers } from './features/garmin';
import type { JobHandler } from './jobs/jobWorkers';
import type { ServerServices } from './services/ServerServices';

export function createJobHandlers(services: ServerServices): JobHandler[] {
  return [...createAccountJobHandlers(services), ...createGarminJobHandlers(services)];
}
