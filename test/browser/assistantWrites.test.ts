import { expect } from 'vitest';

import { linkCurrentClient } from '../support/assistant/mcpClients';
import {
  findVisibleText,
  openActivityLog,
  openConnections,
  pressButton,
} from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { grantTier } from '../support/entitlementsClient';

const WEIGH_IN_CALL = { name: 'log_body_metrics', arguments: { weight: '79.6 kg' } };

test('an assistant’s write appears in the open app with its actor', async ({ openApp, user }) => {
  await grantTier(user, 'connect');
  const assistant = await linkCurrentClient(user);
  const phone = await openApp({ session: user.session });
  await openActivityLog(phone);

  await assistant.callTool(WEIGH_IN_CALL);

  await expectVisible(phone.getByRole('button', { name: 'Undo: Added weigh-in' }));
  await expectVisible(findVisibleText(phone, /^Assistant/));
});

test('Revoke in the app fails the assistant’s next call', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const assistant = await linkCurrentClient(user);
  const phone = await openApp({ session: user.session });
  await openConnections(phone);

  await pressButton(phone, 'Revoke Test assistant');
  await pressButton(phone, 'Revoke access');
  await findVisibleText(phone, 'no longer has access').waitFor();

  await expect(assistant.callTool(WEIGH_IN_CALL)).rejects.toThrow('Unauthorized');
});
