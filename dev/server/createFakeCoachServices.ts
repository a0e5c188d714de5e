import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { createCoachServices } from '@workout-meal-log/server/src/adapters/coach/createCoachServices';
import type { CoachServices } from '@workout-meal-log/server/src/services/CoachServices';

import { createFakeCoachModel } from '../fakeCoachModel/createFakeCoachModel';

// The name is constant, so photos outlive a restart of the dev server, as its database does.
const PHOTO_DIRECTORY = path.join(tmpdir(), `workout-meal-log-photos-${userInfo().uid}`);

/** The real catalog and photo store, with the fake model. It reads no environment variable. */
export function createFakeCoachServices(): CoachServices {
  const services = createCoachServices({ PHOTO_DIRECTORY });
  return { ...services, coachModel: createFakeCoachModel(services.foodCatalog) };
}
