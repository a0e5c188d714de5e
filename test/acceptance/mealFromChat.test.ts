import { expect } from 'vitest';

import { findVisibleText, openActivityLog, openTab, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { sendChatMessage } from '../support/browser/coach';

test('a free user gets a food card with calories and macros', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });

  await sendChatMessage(page, 'two eggs and toast');

  await expect
    .poll(() => page.getByLabel('Conversation').textContent())
    .toMatch(/2\d\d\skcalProtein1\d\sgCarbs1\d\sgFat1\d\sg/);
});

test('an answered message uses one free message', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });

  await sendChatMessage(page, 'two eggs and toast');

  await expectVisible(findVisibleText(page, '9 of 10 free messages left'));
});

test('pressing Accept twice adds one entry by the coach', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await sendChatMessage(page, 'two eggs and toast');

  await page.getByRole('button', { name: 'Accept' }).dblclick();

  await expectVisible(findVisibleText(page, 'Added to your log'));
  await expect
    .poll(() => user.pullChangesOf('foodEntry'))
    .toMatchObject([{ operation: 'create', actor: 'coach' }]);
});

test('the Activity log names the coach for an accepted card', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await sendChatMessage(page, 'two eggs and toast');
  await pressButton(page, 'Accept');

  await openTab(page, 'Today');
  await openActivityLog(page);

  await expectVisible(page.getByRole('button', { name: /eggs and toast.*Coach/i }));
});
