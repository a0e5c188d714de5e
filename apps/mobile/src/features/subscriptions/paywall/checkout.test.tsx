import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';
import {
  renderPaywall,
  stubRejectedReceipt,
  stubVerifiedReceipt,
} from '@workout-meal-log/test/support/screens/paywall';
import { asyncNoop } from 'es-toolkit';

import type { StorePurchase, SubscriptionStore } from '../../../services/PurchaseServices';

async function restorePurchases(): Promise<StorePurchase[]> {
  return [{ purchaseToken: 'token', finish: asyncNoop }];
}

async function pressPurchaseButton(label: string): Promise<void> {
  await screen.findByText('$9.99 a month');
  await pressButton(label);
}

test('closes the paywall with the new tier once the server has verified', async () => {
  await renderPaywall({ fetch: stubVerifiedReceipt({ tier: 'coach' }) });

  await pressPurchaseButton('Start free week');

  expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).not.toBeOnTheScreen();
});

test.each([
  { status: 'pending', expectedText: 'Waiting for approval.' },
  { status: 'cancelled', expectedText: 'Purchase cancelled.' },
] as const)('explains a $status purchase', async ({ status, expectedText }) => {
  await renderPaywall({ store: { requestPurchase: async () => ({ status }) } });

  await pressPurchaseButton('Start free week');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows an error when the payment fails', async () => {
  await renderPaywall({ store: { requestPurchase: () => Promise.reject(new Error('Declined')) } });

  await pressPurchaseButton('Start free week');

  expect(await screen.findByRole('alert')).toHaveTextContent(/did not go through/);
});

test('confirms a paid purchase on a second check after the server was unreachable', async () => {
  const fetch = jest.fn(createStubFetch({}));
  await renderPaywall({ fetch });
  await pressPurchaseButton('Start free week');
  await screen.findByText('Your purchase went through.');
  fetch.mockImplementation(stubVerifiedReceipt({ tier: 'coach' }));

  await pressButton('Check again');

  expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
});

test('restores a subscription that the store account already owns', async () => {
  await renderPaywall({
    store: { requestPurchase: async () => ({ status: 'alreadyOwned' }), restorePurchases },
    fetch: stubVerifiedReceipt({ tier: 'coach' }),
  });

  await pressPurchaseButton('Start free week');

  expect(await screen.findByText('Your Coach plan is active')).toBeOnTheScreen();
});

test('restores a subscription', async () => {
  await renderPaywall({
    store: { restorePurchases },
    fetch: stubVerifiedReceipt({ tier: 'connect' }),
  });

  await pressButton('Restore');

  expect(await screen.findByText('Your Connect plan is active')).toBeOnTheScreen();
});

test('finds nothing to restore in an expired subscription', async () => {
  await renderPaywall({
    store: { restorePurchases },
    fetch: stubVerifiedReceipt({ tier: 'free' }),
  });

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore.')).toBeOnTheScreen();
});

test('explains that a subscription belongs to another account', async () => {
  await renderPaywall({ store: { restorePurchases }, fetch: stubRejectedReceipt() });

  await pressButton('Restore');

  expect(await screen.findByRole('alert')).toHaveTextContent(/not valid for this account/);
});

test('activates an upgrade immediately', async () => {
  await renderPaywall({
    entitlements: { tier: 'connect' },
    fetch: stubVerifiedReceipt({ tier: 'coach' }),
  });
  await selectOption('Coach');

  await pressPurchaseButton('Upgrade to Coach');

  expect(await screen.findByText('Your Coach plan is active')).toBeOnTheScreen();
});

test('requests a lower tier as a downgrade', async () => {
  const requestPurchase = jest
    .fn<SubscriptionStore['requestPurchase']>()
    .mockResolvedValue({ status: 'cancelled' });
  const { session } = await renderPaywall({
    entitlements: { tier: 'coach' },
    store: { requestPurchase },
  });
  await selectOption('Connect');

  await pressPurchaseButton('Switch to Connect');

  expect(requestPurchase).toHaveBeenCalledWith({
    tier: 'connect',
    isDowngrade: true,
    userId: session.userId,
  });
});
