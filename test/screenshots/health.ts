import type { FakeDeviceState } from '@workout-meal-log/dev/fakeDevice';
import {
  DEFAULT_HEALTH_STATE,
  type FakeHealthState,
} from '@workout-meal-log/dev/fakeHealth/fakeHealthState';
import { createSampleNight, createSampleRun } from '@workout-meal-log/dev/fakeHealth/sampleRecords';
import { addDays } from '@workout-meal-log/domain/dates';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { buildHealthWorkout } from '../builders/health';
import { findVisibleText, openConnections, openTab, pressButton } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const RUN = createSampleRun('2026-10-15T05:10:00.000Z');
const CHANGES = {
  workouts: [{ record: RUN }],
  sleep: [{ record: createSampleNight('2026-10-14T21:05:00.000Z') }],
  weighIns: [],
};
const LONG_HISTORY = range(3000).map((dayIndex) => {
  const startedAt = `${addDays('2026-10-14', -dayIndex)}T05:00:00.000Z`;
  return { record: buildHealthWorkout({ externalId: startedAt, startedAt }) };
});

interface StoreState {
  state: string;
  health: Partial<FakeHealthState>;
  /** What the row says once it is connected. Without it, the store is left disconnected. */
  statusText?: RegExp;
}

const STORE_STATES: StoreState[] = [
  { state: 'off', health: {} },
  { state: 'connected', health: { changes: CHANGES }, statusText: /Synced/ },
  {
    state: 'importing',
    health: { changes: { ...CHANGES, workouts: LONG_HISTORY } },
    statusText: /history, \d\d/,
  },
  { state: 'partly-granted', health: { answer: 'partlyGranted' }, statusText: /Some access/ },
  { state: 'denied', health: { answer: 'denied' }, statusText: /Access is off/ },
  { state: 'no-data', health: { answer: 'writeOnly' }, statusText: /Synced/ },
  { state: 'failed', health: { isFailing: true }, statusText: /Couldn’t sync/ },
  {
    state: 'hidden-route',
    health: {
      changes: { ...CHANGES, workouts: [{ record: { ...RUN, needsRouteConsent: true } }] },
    },
    statusText: /Synced/,
  },
  { state: 'update-required', health: { availability: 'updateRequired' } },
  { state: 'unavailable', health: { availability: 'unavailable' } },
];

function buildDevice(health: Partial<FakeHealthState>): Partial<FakeDeviceState> {
  return { health: { ...DEFAULT_HEALTH_STATE, ...health } };
}

async function openHealthRow(page: Page, { statusText }: StoreState): Promise<void> {
  await openConnections(page);
  if (!statusText) return;
  await page.getByRole('switch', { name: 'Apple Health' }).click();
  await findVisibleText(page, statusText).waitFor();
}

function listStoreScenarios(storeState: StoreState): ScreenshotScenario[] {
  const base = { account: 'empty', device: buildDevice(storeState.health) } as const;
  return [
    {
      ...base,
      name: `health-row.${storeState.state}`,
      prepare: (page) => openHealthRow(page, storeState),
    },
    {
      ...base,
      name: `health.${storeState.state}`,
      async prepare(page) {
        await openHealthRow(page, storeState);
        await pressButton(page, 'Apple Health details');
      },
    },
  ];
}

export const scenarios: ScreenshotScenario[] = [
  ...STORE_STATES.flatMap(listStoreScenarios),
  {
    name: 'sleep.from-health',
    account: 'empty',
    device: buildDevice({ changes: CHANGES }),
    async prepare(page) {
      await pressButton(page, /Connect health data/);
      await pressButton(page, 'Connect health data');
      await findVisibleText(page, 'Recorded by Apple Watch').waitFor();
    },
  },
  {
    name: 'workout-detail.from-health',
    account: 'empty',
    device: buildDevice({ changes: CHANGES }),
    async prepare(page) {
      await openTab(page, 'Progress');
      await pressButton(page, 'Connect health data');
      await pressButton(page, /Outdoor run/);
    },
  },
];
