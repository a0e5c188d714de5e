import { expect } from 'vitest';

import { pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { grantTier } from '../support/entitlementsClient';

test('the barcode button opens the paywall for a free user', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Add meal');

  await pressButton(page, 'Scan barcode');

  await expectVisible(page.getByRole('radio', { name: /^Connect/, checked: true }));
});

test('scanning a known UPC adds an entry with the label values', async ({ openApp, user }) => {
  await grantTier(user, 'connect');
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Scan barcode');

  await pressButton(page, 'Scan known sample');
  await pressButton(page, 'Add to dinner');

  await expect
    .poll(() => user.pullChangesOf('foodEntry'))
    .toMatchObject([
      {
        after: {
          description: 'Greek yogurt, plain',
          source: 'barcode',
          barcode: '00012345678905',
          kcal: 74,
          proteinG: 10,
          carbsG: 4,
          fatG: 2,
        },
      },
    ]);
});
