import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import {
  renderTierCard,
  stubRejectedReceipt,
  stubVerifiedReceipt,
} from '@workout-meal-log/test/support/screens/paywall';
import { asyncNoop, noop } from 'es-toolkit';

import type { SubscriptionStore } from '../../services/PurchaseServices';

function createStoreWithUnfinishedPurchase(finish = asyncNoop): Partial<SubscriptionStore> {
  return { listUnfinishedPurchases: async () => [{ purchaseToken: 'token', finish }] };
}

test('verifies and finishes an unfinished purchase after launch', async () => {
  const finish = jest.fn(asyncNoop);

  await renderTierCard({
    store: createStoreWithUnfinishedPurchase(finish),
    fetch: stubVerifiedReceipt({ tier: 'coach' }),
  });

  expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
  expect(finish).toHaveBeenCalledTimes(1);
});

test.each([
  { reason: 'is unreachable', stubFetch: createStubFetch({}) },
  { reason: 'rejects it', stubFetch: stubRejectedReceipt() },
])('leaves a purchase unfinished when the server $reason', async ({ stubFetch }) => {
  const fetch = jest.fn(stubFetch);
  const finish = jest.fn(asyncNoop);

  await renderTierCard({ store: createStoreWithUnfinishedPurchase(finish), fetch });

  await screen.findByText('Free plan');
  expect(fetch).toHaveBeenCalledWith('/api/entitlements/receipts', expect.anything());
  expect(finish).not.toHaveBeenCalled();
});

test.each(['isOnline', 'isInForeground'])('delivers again when %s becomes true', async (field) => {
  const fetch = jest.fn(createStubFetch({}));
  const { device } = await renderTierCard({ store: createStoreWithUnfinishedPurchase(), fetch });
  await setDeviceState(device, { [field]: false });
  fetch.mockImplementation(stubVerifiedReceipt({ tier: 'coach' }));

  await setDeviceState(device, { [field]: true });

  expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
});

test('delivers a purchase that is approved while the app is open', async () => {
  const subscribe = jest.fn<SubscriptionStore['subscribe']>().mockReturnValue(noop);
  await renderTierCard({ store: { subscribe }, fetch: stubVerifiedReceipt({ tier: 'coach' }) });
  const emitPurchase = subscribe.mock.lastCall?.[0];

  await act(async () => emitPurchase?.({ purchaseToken: 'token', finish: asyncNoop }));

  expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
});
