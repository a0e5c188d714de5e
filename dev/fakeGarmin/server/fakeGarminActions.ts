import { getUtcOffsetMs, MS_PER_SECOND } from '@workout-meal-log/domain/dates';
import type { GarminActivity } from '@workout-meal-log/server/src/features/garmin/activities/garminActivity';

import { createDemoContext, type DemoClock } from '../../demo/DemoContext';
import { buildHeartRates, buildRoute } from '../../demo/workouts/cardioSamples';
import { postJson } from '../../server/postJson';
import { FAKE_GARMIN_CREDENTIALS } from './fakeGarminState';
import type { FakeGarmin } from './startFakeGarmin';

const RUN = { distanceM: 8040, durationSec: 2592, kcal: 612, steadyBpm: 146 };

/** Approves the consent page at `authorizationUrl`, and returns the URL to which it redirects. */
export async function approveAuthorization(
  { url }: FakeGarmin,
  authorizationUrl: string,
  accountId: string,
): Promise<URL> {
  const query = new URL(authorizationUrl).searchParams;
  query.set('account', accountId);
  const response = await fetch(`${url}/oauth/authorize?${query.toString()}`, {
    redirect: 'manual',
  });
  return new URL(response.headers.get('Location') ?? '');
}

export function sendWebhook(serverUrl: string, body: unknown): Promise<Response> {
  return postJson(`${serverUrl}/garmin/webhooks/${FAKE_GARMIN_CREDENTIALS.webhookSecret}`, body);
}

/** Returns the details of an outdoor run that ended at `clock.now`. */
export function buildFakeRun(clock: DemoClock): GarminActivity {
  const nowMs = Date.parse(clock.now);
  const startSec = Math.floor(nowMs / MS_PER_SECOND) - RUN.durationSec;
  const heartRates = buildHeartRates(createDemoContext(clock), RUN.durationSec, RUN.steadyBpm);
  return {
    summary: {
      activityId: startSec,
      activityType: 'RUNNING',
      activityName: 'Berlin Running',
      startTimeInSeconds: startSec,
      startTimeOffsetInSeconds: getUtcOffsetMs(nowMs, clock.timeZone) / MS_PER_SECOND,
      durationInSeconds: RUN.durationSec,
      distanceInMeters: RUN.distanceM,
      activeKilocalories: RUN.kcal,
      deviceName: 'Forerunner 265',
    },
    samples: buildRoute(RUN.distanceM, RUN.durationSec).map((point, index) => ({
      startTimeInSeconds: startSec + Math.round(point.offsetSec),
      timerDurationInSeconds: Math.round(point.offsetSec),
      latitudeInDegree: point.latitude,
      longitudeInDegree: point.longitude,
      heartRate: heartRates[index]?.bpm,
    })),
  };
}
