import { createGarminUser, type GarminUser } from './garminUser';
import { createServerTest } from './serverTest';

const NOW = '2026-06-10T12:00:00.000Z';

/** A server test at noon on 10 June 2026, whose user has a Garmin account that is not linked yet. */
export const test = createServerTest({ getNow: () => NOW }).extend<{ garmin: GarminUser }>({
  garmin: ({ server, user }, provide) => provide(createGarminUser(server, user)),
});
