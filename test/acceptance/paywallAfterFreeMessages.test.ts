import { findVisibleText, openTab, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { sendChatMessage } from '../support/browser/coach';
import { setTrialMessagesUsed } from '../support/entitlementsClient';

test('sending after ten free messages opens the paywall', async ({ openApp, user }) => {
  await setTrialMessagesUsed(user, 9);
  const page = await openApp({ session: user.session });
  await openTab(page, 'Coach');
  await findVisibleText(page, '1 of 10 free messages left').waitFor();
  // Another phone uses the tenth message, so this one still shows its composer.
  await setTrialMessagesUsed(user, 10);

  await sendChatMessage(page, 'two eggs and toast');

  await expectVisible(page.getByRole('radio', { name: /^Coach/, checked: true }));
});

test('the tenth reply replaces the composer with a link to the paywall', async ({
  openApp,
  user,
}) => {
  await setTrialMessagesUsed(user, 9);
  const page = await openApp({ session: user.session });
  await sendChatMessage(page, 'two eggs and toast');

  await pressButton(page, 'Get Coach');

  await expectVisible(page.getByRole('radio', { name: /^Coach/, checked: true }));
});
