import type { Page } from 'playwright-core';

import { fillField, pressButton } from './appPage';

export async function openWorkoutForm(page: Page): Promise<void> {
  await pressButton(page, 'Add workout');
  await pressButton(page, 'Log a finished workout');
}

export async function openExercisePicker(page: Page): Promise<void> {
  await openWorkoutForm(page);
  await pressButton(page, /Add sets/);
}

export async function selectExercise(page: Page, name: string): Promise<void> {
  await fillField(page, 'Search exercises', name);
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function waitForThumbnails(page: Page): Promise<void> {
  await page
    .getByTestId('pendingThumbnail')
    .locator('..')
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
}
