import type { JobHandler } from '../../jobs/jobWorkers';
import type { ServerServices } from '../../services/ServerServices';
import { importActivities } from './activities/importActivities';
import { checkLink, confirmDeregistration, maintainLinks } from './link/checkLink';
import { syncWorkouts } from './workouts/syncWorkouts';

export function createGarminJobHandlers(services: ServerServices): JobHandler[] {
  if (!services.garmin) return [];
  return [
    { name: 'importGarminActivities', run: (userId) => importActivities(services, userId) },
    { name: 'syncGarminWorkouts', run: (userId) => syncWorkouts(services, userId) },
    { name: 'checkGarminLink', run: (userId) => checkLink(services, userId) },
    {
      name: 'confirmGarminDeregistration',
      run: (userId) => confirmDeregistration(services, userId),
    },
    { name: 'maintainGarminLinks', run: () => maintainLinks(services), cron: '17 3 * * *' },
  ];
}
