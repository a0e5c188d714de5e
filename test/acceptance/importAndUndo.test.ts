import { countBy } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { buildHevyCsv, buildHevyHistory } from '../builders/importFiles';
import { findVisibleText, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { chooseImportFile, openImportScreen } from '../support/browser/importScreen';
import type { TestUser } from '../support/testUser';

async function importFiftyWorkouts(page: Page) {
  await chooseImportFile(page, buildHevyCsv(buildHevyHistory(50)));
  await pressButton(page, /^Import 50\sworkouts$/);
  await findVisibleText(page, /^Imported 50\sworkouts$/).waitFor();
}

async function countWorkoutChanges(user: TestUser) {
  return countBy(await user.pullChangesOf('workout'), ({ operation }) => operation);
}

test('removes all 50 imported workouts and marks the batch undone', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await importFiftyWorkouts(page);

  await pressButton(page, 'Undo import');

  await expectVisible(page.getByRole('button', { name: /^workouts\.csv.*Undone$/ }));
  await expect.poll(() => countWorkoutChanges(user)).toEqual({ create: 50, delete: 50 });
});

test('undoes an import from another phone of the account', async ({ openApp, user }) => {
  await importFiftyWorkouts(await openApp({ session: user.session }));
  const otherPage = await openApp({ session: user.session });
  await openImportScreen(otherPage);
  await pressButton(otherPage, /^workouts\.csv.*Imported$/);

  await pressButton(otherPage, 'Undo all');

  await expect.poll(() => countWorkoutChanges(user)).toEqual({ create: 50, delete: 50 });
});
