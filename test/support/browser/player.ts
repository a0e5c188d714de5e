import { DEVICE_STORAGE_KEY, type FakeDeviceState } from '@workout-meal-log/dev/fakeDevice';
import {
  parsePlayerOutput,
  PLAYER_OUTPUT_STORAGE_KEY,
} from '@workout-meal-log/dev/fakePlayer/fakePlayerOutput';
import { type ChangeDraft, draftCreate } from '@workout-meal-log/domain/changes';
import { MS_PER_SECOND, toLocalDateTime } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Page } from 'playwright-core';

import { buildPlannedWorkout } from '../../builders/plans';
import { BROWSER_CLOCK, setDeviceState } from './appPage';

function readStoredItem(page: Page, key: string): Promise<string | null> {
  return page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
}

/** Drafts a planned workout that Today shows with its Start button. */
export function draftTodaysPlan(plan: Partial<PlannedWorkout>): ChangeDraft {
  const { date } = toLocalDateTime(BROWSER_CLOCK.now, BROWSER_CLOCK.timeZone);
  return draftCreate('plannedWorkout', buildPlannedWorkout({ date, ...plan }));
}

export async function readPlayerOutput(page: Page) {
  return parsePlayerOutput(await readStoredItem(page, PLAYER_OUTPUT_STORAGE_KEY));
}

export async function readDeviceState(page: Page): Promise<FakeDeviceState> {
  const storedDevice = String(await readStoredItem(page, DEVICE_STORAGE_KEY));
  return (JSON.parse(storedDevice) as { state: FakeDeviceState }).state;
}

/** Stops the app's clock, so that a timer outlasts a slow screenshot. `advanceClock` still moves it. */
export function freezeClock(page: Page): Promise<void> {
  return page.clock.setFixedTime(Date.now());
}

export async function advanceClock(page: Page, durationSec: number): Promise<void> {
  const state = await readDeviceState(page);
  await setDeviceState(page, { clockOffsetMs: state.clockOffsetMs + durationSec * MS_PER_SECOND });
}
