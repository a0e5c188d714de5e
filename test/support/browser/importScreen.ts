import type { Page } from 'playwright-core';

import { pressButton } from './appPage';

export async function openImportScreen(page: Page): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, 'Import history');
}

/** Goes from Today to the Import screen and picks a file with the content `text`. */
export async function chooseImportFile(
  page: Page,
  text: string,
  name = 'workouts.csv',
): Promise<void> {
  await openImportScreen(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a CSV file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
