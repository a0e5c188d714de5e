import type { Page } from 'playwright-core';

import { openActivityLog, pressButton, setDeviceState } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { openWorkoutForm } from '../support/browser/exercisePicker';
import { logWeighIn, typeFoodText } from '../support/browser/logging';

async function logOneEntryOfEachKind(page: Page) {
  await typeFoodText(page, 'banana');
  await page.getByRole('checkbox', { name: 'Banana', exact: true }).click();
  await pressButton(page, 'Add to dinner');

  await logWeighIn(page, '79,6');

  await pressButton(page, /Connect health data/);
  await pressButton(page, 'Add last night');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await openWorkoutForm(page);
  await pressButton(page, 'Save workout');
  await page.getByText(/4\schanges saved and waiting to sync/).waitFor();
}

test('entries made offline reach a second phone after a restart', async ({ openApp, user }) => {
  const firstPhone = await openApp({ session: user.session });
  await firstPhone.getByText('Nothing logged yet').waitFor();
  await setDeviceState(firstPhone, { isOnline: false });
  await logOneEntryOfEachKind(firstPhone);

  await firstPhone.reload();
  await firstPhone.getByText(/4\schanges saved/).waitFor();
  await setDeviceState(firstPhone, { isOnline: true });
  const secondPhone = await openApp({ session: user.session });
  await openActivityLog(secondPhone);

  for (const name of ['Banana', 'weigh-in', 'last night’s sleep', 'Strength']) {
    await expectVisible(secondPhone.getByRole('button', { name: `Undo: Added ${name}` }));
  }
});

test('an undo on a second phone removes the entry from the first', async ({ openApp, user }) => {
  const firstPhone = await openApp({ session: user.session });
  await logWeighIn(firstPhone, '79.6');
  await firstPhone.getByRole('button', { name: /Weight trend 79\.6/ }).waitFor();
  const secondPhone = await openApp({ session: user.session });
  await openActivityLog(secondPhone);

  await pressButton(secondPhone, 'Undo: Added weigh-in');

  await expectVisible(firstPhone.getByRole('button', { name: /Add a weigh-in/ }));
});
