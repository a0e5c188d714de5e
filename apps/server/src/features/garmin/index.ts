export { hasAiConsent, matchAiReadable } from './aiConsent';
export { createGarminCallbackRoutes } from './garminCallbackRoutes';
export { createGarminJobHandlers } from './garminJobs';
export { createGarminRoutes } from './garminRoutes';
export { disconnectGarmin } from './link/disconnectGarmin';
export { queueGarminSync } from './workouts/syncWorkouts';
