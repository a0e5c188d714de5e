import { MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { LocationFix } from '@workout-meal-log/domain/player';
import type { LocationTracker } from '@workout-meal-log/mobile/src/services/PlayerServices';

import type { FakeCoreServices } from '../createFakeCoreServices';
import { requestPermission } from '../fakeDevice';
import { updatePlayerOutput } from './fakePlayerOutput';

// A loop of about 3 km in Berlin's Tiergarten, at about 5:00 a kilometre.
const LOOP_CENTER = { latitude: 52.5145, longitude: 13.3601 };
const LOOP_RADIUS_M = 460;
const BEND_COUNT = 5;
const BEND_DEPTH_M = 35;
const LAP_DURATION_MS = 900_000;
const ACCURACY_M = 5;
const METRES_PER_DEGREE = { latitude: 111_270, longitude: 67_900 };

function createFix(timeMs: number): LocationFix {
  const angleRad = (2 * Math.PI * (timeMs % LAP_DURATION_MS)) / LAP_DURATION_MS;
  const radiusM = LOOP_RADIUS_M + BEND_DEPTH_M * Math.sin(BEND_COUNT * angleRad);
  return {
    timeMs,
    latitude: LOOP_CENTER.latitude + (radiusM * Math.sin(angleRad)) / METRES_PER_DEGREE.latitude,
    longitude: LOOP_CENTER.longitude + (radiusM * Math.cos(angleRad)) / METRES_PER_DEGREE.longitude,
    accuracyM: ACCURACY_M,
  };
}

/** Delivers a fix for every second of the fake clock, also for the seconds that the clock skips. */
export function createFakeLocationTracker({
  device,
  clock,
  keyValueStore,
}: FakeCoreServices): LocationTracker {
  let interval: ReturnType<typeof setInterval> | undefined;

  return {
    getPermission: async () => device.getState().permissions.location,
    requestPermission: () => requestPermission(device, 'location'),
    async start(onFix) {
      let nextFixMs = Date.parse(clock.getNow());
      clearInterval(interval);
      interval = setInterval(() => {
        const nowMs = Date.parse(clock.getNow());
        for (; nextFixMs <= nowMs; nextFixMs += MS_PER_SECOND) onFix(createFix(nextFixMs));
      }, MS_PER_SECOND);
      updatePlayerOutput(keyValueStore, { isTrackingLocation: true });
    },
    async stop() {
      clearInterval(interval);
      updatePlayerOutput(keyValueStore, { isTrackingLocation: false });
    },
  };
}
