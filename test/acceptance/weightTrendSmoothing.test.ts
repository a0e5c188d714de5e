import { expect } from 'vitest';

import { expectVisible, test } from '../support/browser/browserTest';
import { logWeighIn } from '../support/browser/logging';

const WEIGH_INS = [
  { weight: '80', expectedTrend: /Weight trend\s80\.0\skg/ },
  { weight: '82', expectedTrend: /Weight trend\s80\.2\skg/ },
  { weight: '80', expectedTrend: /Weight trend\s80\.2\skg/ },
];

test('moves the trend by less than 0.5 kg for each of 80, 82 and 80 kg', async ({
  openApp,
  user,
}) => {
  const page = await openApp({ session: user.session });

  for (const [index, { weight, expectedTrend }] of WEIGH_INS.entries()) {
    await logWeighIn(page, weight);

    await expect.poll(() => user.pullChangesOf('bodyMetric')).toHaveLength(index + 1);
    await expectVisible(page.getByRole('button', { name: expectedTrend }));
  }
});
