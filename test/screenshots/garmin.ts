import { draftCreate } from '@workout-meal-log/domain/changes';
import type { GarminLink } from '@workout-meal-log/domain/garmin';
import type { Page } from 'playwright-core';

import { buildLinkedStatus } from '../builders/garminStatus';
import { buildWorkout } from '../builders/workouts';
import {
  findVisibleText,
  openConnections,
  pressButton,
  setDeviceState,
} from '../support/browser/appPage';
import { receiveGarminRun } from '../support/browser/garmin';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const LINKS_BY_STATE: Record<string, Partial<GarminLink>> = {
  linked: {},
  expired: { error: 'authorizationExpired', lastSyncedAt: '2026-10-11T08:00:00.000Z' },
  'rate-limited': { error: 'rateLimited', scheduledWorkoutCount: 1 },
  'missing-permissions': {
    missingPermissions: ['ACTIVITY_EXPORT', 'WORKOUT_IMPORT'],
    scheduledWorkoutCount: 0,
    deviceName: null,
    lastSyncedAt: null,
  },
};

async function openLinkForm(page: Page): Promise<void> {
  await openConnections(page);
  await pressButton(page, 'Link Garmin Connect');
}

async function openConnectionsWithLink(page: Page, link: Partial<GarminLink>): Promise<void> {
  const json = buildLinkedStatus({ lastSyncedAt: '2026-10-15T15:22:00.000Z', ...link });
  await page.route('**/api/garmin', (route) => route.fulfill({ json }));
  await openConnections(page);
  await page.getByRole('button', { name: /^Garmin Connect/ }).waitFor();
}

async function openLink(page: Page, link: Partial<GarminLink> = {}): Promise<void> {
  await openConnectionsWithLink(page, link);
  await pressButton(page, /^Garmin Connect/);
}

const appRun = buildWorkout({
  type: 'run',
  title: 'Easy run',
  date: '2026-10-15',
  startedAt: '2026-10-15T14:40:00.000Z',
  durationSec: 2592,
  distanceM: 8000,
});

export const scenarios: ScreenshotScenario[] = [
  { name: 'garmin.row-unlinked', account: 'empty', prepare: openConnections },
  {
    name: 'garmin.row-expired',
    account: 'empty',
    prepare: (page) => openConnectionsWithLink(page, { error: 'authorizationExpired' }),
  },
  { name: 'garmin.unlinked', account: 'empty', prepare: openLinkForm },
  {
    name: 'garmin.link-failed',
    account: 'empty',
    async prepare(page) {
      const json = { code: 'garminUnavailable', message: '' };
      await page.route('**/api/garmin/link', (route) => route.fulfill({ status: 503, json }));
      await openLinkForm(page);
      await pressButton(page, 'Continue to Garmin');
      await findVisibleText(page, /^Not linked/).waitFor();
    },
  },
  {
    name: 'garmin.not-configured',
    account: 'empty',
    async prepare(page) {
      await openLinkForm(page);
      await page.route('**/api/garmin', (route) =>
        route.fulfill({ json: { isConfigured: false, link: null } }),
      );
      await findVisibleText(page, /can still reach your log/).waitFor();
    },
  },
  ...Object.entries(LINKS_BY_STATE).map(([state, link]): ScreenshotScenario => ({
    name: `garmin.${state}`,
    account: 'empty',
    prepare: (page) => openLink(page, link),
  })),
  {
    name: 'garmin.offline',
    account: 'empty',
    async prepare(page) {
      await openLink(page);
      await setDeviceState(page, { isOnline: false });
    },
  },
  {
    name: 'garmin.unlink',
    account: 'empty',
    async prepare(page) {
      await openLink(page);
      await pressButton(page, 'Unlink Garmin Connect');
    },
  },
  {
    name: 'garmin.run-on-today',
    account: 'empty',
    async prepare(page, user) {
      await receiveGarminRun(page, user);
      await findVisibleText(page, 'Berlin Running').waitFor();
    },
  },
  {
    name: 'garmin.added-samples',
    account: 'empty',
    drafts: [draftCreate('workout', appRun)],
    async prepare(page, user) {
      await receiveGarminRun(page, user);
      await pressButton(page, /Easy run/);
      await findVisibleText(page, /^Includes data/).waitFor();
    },
  },
];
