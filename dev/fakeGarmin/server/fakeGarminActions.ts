import {
  type Instant,
  MS_PER_SECOND,
  toInstant,
  toLocalDateTime,
} from '@workout-meal-log/domain/dates';
import type { GarminActivity } from '@workout-meal-log/server/src/features/garmin/activities/garminActivity';

import { createDemoContext, type DemoClock } from '../../demo/DemoContext';
import { buildHeartRates, buildRoute } from '../../demo/workouts/cardioSamples';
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
  return fetch(`${serverUrl}/garmin/webhooks/${FAKE_GARMIN_CREDENTIALS.webhookSecret}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function getUtcOffsetSec(instant: Instant, timeZone: string): number {
  const dateTime = toLocalDateTime(instant, timeZone);
  const offsetMs =
    Date.parse(toInstant(dateTime, 'UTC')) - Date.parse(toInstant(dateTime, timeZone));
  return offsetMs / MS_PER_SECOND;
}

/** Returns the details of an outdoor run that ended at `clock.now`. */
export function buildFakeRun(clock: DemoClock): GarminActivity {
  const startSec = Math.floor(Date.parse(clock.now) / MS_PER_SECOND) - RUN.durationSec;
  const heartRates = buildHeartRates(createDemoContext(clock), RUN.durationSec, RUN.steadyBpm);
  return {
    summary: {
      activityId: startSec,
      activityType: 'RUNNING',
      activityName: 'Berlin Running',
      startTimeInSeconds: startSec,
      startTimeOffsetInSeconds: getUtcOffsetSec(clock.now, clock.timeZone),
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
