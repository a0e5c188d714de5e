import type { FakeDeviceState } from '@workout-meal-log/dev/fakeDevice';
import {
  DEFAULT_FAKE_WATCH_STATE,
  type FakeWatchState,
} from '@workout-meal-log/dev/fakeWatch/fakeWatchState';
import type { Locator, Page } from 'playwright-core';

/** A window this wide shows the preview panel, with the app in a frame. */
export const WORKBENCH_VIEWPORT = { width: 900, height: 900 };

export function buildWatchDevice(link: FakeWatchState['link']): Partial<FakeDeviceState> {
  return { watch: { ...DEFAULT_FAKE_WATCH_STATE, link } };
}

function findWatch(page: Page): Locator {
  return page.getByRole('region', { name: 'Watch' });
}

export async function pressWatchButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names)
    await findWatch(page).getByRole('button', { name, exact: true }).click();
}
