import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';

import { fillField, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { logWeighIn } from '../support/browser/logging';

test('the export includes a weigh-in that was just logged', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await logWeighIn(page, '79.6');
  await pressButton(page, 'Profile');
  await pressButton(page, 'Download all data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);

  const files = unzipSync(await readFile(await download.path()));
  expect(strFromU8(files['csv/body-metrics.csv'] ?? new Uint8Array())).toContain(',79.6,');
});

test('deleting the account signs out a second phone', async ({ openApp, user }) => {
  const secondPhone = await openApp({ session: user.session });
  await secondPhone.getByText('Nothing logged yet').waitFor();
  const firstPhone = await openApp({ session: user.session });
  await pressButton(firstPhone, 'Profile');
  await pressButton(firstPhone, 'Delete account');
  await fillField(firstPhone, 'Type DELETE to confirm', 'DELETE');

  await pressButton(firstPhone, 'Delete account');
  await firstPhone.getByText('Account deleted.').waitFor();

  await expectVisible(secondPhone.getByText('Account deleted.'));
});
