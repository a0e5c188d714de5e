import { SESSION_STORAGE_KEY } from '@workout-meal-log/dev/createFakeCoreServices';
import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STORAGE_KEY,
  type FakeDeviceState,
} from '@workout-meal-log/dev/fakeDevice';
import type { Session } from '@workout-meal-log/domain/api';
import type { Instant } from '@workout-meal-log/domain/dates';
import { compact } from 'es-toolkit';
import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';

const ACTION_TIMEOUT_MS = 60_000;

/** Thursday 15 October 2026, 17:24 in Berlin. The app's clock runs on from here. */
export const BROWSER_CLOCK = { now: '2026-10-15T15:24:00.000Z', timeZone: 'Europe/Berlin' };

export interface AppPageOptions {
  /** Omit it to start at Welcome. */
  session?: Session;
  now?: Instant;
  device?: Partial<FakeDeviceState>;
  context?: BrowserContextOptions;
}

/** Opens the preview as a phone of its own, with empty storage. */
export async function openAppPage(
  browser: Browser,
  previewUrl: string,
  options: AppPageOptions,
): Promise<Page> {
  const { session, now = BROWSER_CLOCK.now } = options;
  const state = {
    ...DEFAULT_DEVICE_STATE,
    clockOffsetMs: Date.parse(now) - Date.now(),
    ...options.device,
  };
  const storedItems = compact([
    { name: DEVICE_STORAGE_KEY, value: JSON.stringify({ state }) },
    session && { name: SESSION_STORAGE_KEY, value: JSON.stringify(session) },
  ]);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: BROWSER_CLOCK.timeZone,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage: storedItems }] },
    ...options.context,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(previewUrl);
  return page;
}

/** Changes the fake device, as the preview panel does. */
export async function setDeviceState(page: Page, change: Partial<FakeDeviceState>): Promise<void> {
  await page.evaluate(
    ([key, stateChange]) => {
      const { state } = JSON.parse(String(localStorage.getItem(key))) as { state: object };
      localStorage.setItem(key, JSON.stringify({ state: { ...state, ...stateChange } }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [DEVICE_STORAGE_KEY, change] as const,
  );
}

// A modal sheet is last in the document, so `last` prefers it to the screen below it.

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(page, name);
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function findVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openConnections(page: Page): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, /^Connections/);
}

export async function openActivityLog(page: Page): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, /^Activity log/);
}
