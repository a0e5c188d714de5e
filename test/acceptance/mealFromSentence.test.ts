import { expect } from 'vitest';

import { openActivityLog, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { typeFoodText } from '../support/browser/logging';

test('shows the calories and macros of each food in a sentence', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });

  await typeFoodText(page, 'two eggs and toast');

  await expectVisible(page.getByRole('button', { name: /egg.*143\skcal.*Protein 13 grams/i }));
  await expectVisible(page.getByRole('button', { name: /toast.*\d+\skcal.*Carbs \d+ grams/i }));
});

test('accepting a sentence adds one entry by the coach', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await typeFoodText(page, 'two eggs and toast');

  await pressButton(page, 'Add to dinner');

  await expect
    .poll(() => user.pullChangesOf('foodEntry'))
    .toMatchObject([{ actor: 'coach', after: { description: 'Two eggs and toast' } }]);
});

test('the Activity log names the coach for an accepted sentence', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await typeFoodText(page, 'two eggs and toast');
  await pressButton(page, 'Add to dinner');

  await openActivityLog(page);

  await expectVisible(page.getByRole('button', { name: /Two eggs and toast.*Coach/i }));
});
