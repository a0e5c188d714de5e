import { findVisibleText, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { receiveGarminRun } from '../support/browser/garmin';

test('a run from a linked Garmin shows its heart rate, splits and device', async ({
  openApp,
  user,
}) => {
  const page = await openApp({ session: user.session });

  await receiveGarminRun(page, user);
  await pressButton(page, /Berlin Running/);

  await expectVisible(findVisibleText(page, /Average \d+ · max \d+ bpm/));
  await expectVisible(findVisibleText(page, 'Splits'));
  await expectVisible(findVisibleText(page, 'Today, 16:40 · Garmin Forerunner 265'));
});
