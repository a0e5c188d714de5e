import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';
import { renderPaywall } from '@workout-meal-log/test/support/screens/paywall';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

import type { Offers, SubscriptionStore } from '../../../services/PurchaseServices';

const OFFERS_WITHOUT_FREE_WEEK: Offers = {
  connect: { displayPrice: '4,49 €', hasFreeWeek: false },
  coach: { displayPrice: '10,99 €', hasFreeWeek: false },
};

test('shows the prices as the store formats them', async () => {
  await renderPaywall({ store: { fetchOffers: async () => OFFERS_WITHOUT_FREE_WEEK } });

  expect(await screen.findByText('10,99 € a month')).toBeOnTheScreen();
  expect(screen.getByText('4,49 € a month')).toBeOnTheScreen();
});

test('dates the first payment of the selected tier a week from today', async () => {
  await renderPaywall();

  await selectOption('Connect');

  expect(await screen.findByText('First payment, $3.99')).toBeOnTheScreen();
  expect(screen.getByText('17 Jun')).toBeOnTheScreen();
});

test('does not offer the free week to a user who is not eligible', async () => {
  await renderPaywall({ store: { fetchOffers: async () => OFFERS_WITHOUT_FREE_WEEK } });

  await screen.findByText('10,99 € a month');

  expect(screen.queryByText(/free week/i)).not.toBeOnTheScreen();
});

test('says before purchase that the assistant needs custom connectors', async () => {
  await renderPaywall();

  expect(await screen.findByText(/supports custom connectors/)).toBeOnTheScreen();
});

test('selects the tier that the route names', async () => {
  await renderApp();

  await openRoute('Paywall', { tier: 'connect' });

  expect(await screen.findByRole('radio', { name: 'Connect' })).toBeChecked();
});

test('disables purchases while offline', async () => {
  const { device } = await renderPaywall();

  await setDeviceState(device, { isOnline: false });

  expect(await screen.findByText(/Plans and prices need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe to Coach' })).toBeDisabled();
});

test('loads the prices on a retry after the store was unavailable', async () => {
  const fetchOffers = jest
    .fn(async () => OFFERS_WITHOUT_FREE_WEEK)
    .mockRejectedValueOnce(new Error('Billing unavailable'));
  await renderPaywall({ store: { fetchOffers } });

  await pressButton('Try again');

  expect(await screen.findByText('10,99 € a month')).toBeOnTheScreen();
});

test("opens the store's management page for a subscriber", async () => {
  const openManagement = jest.fn<SubscriptionStore['openManagement']>().mockResolvedValue();
  await renderPaywall({ entitlements: { tier: 'connect' }, store: { openManagement } });

  await pressButton('Manage subscription');

  expect(openManagement).toHaveBeenCalledWith('connect');
});

test('asks for a new payment method in the grace period', async () => {
  await renderPaywall({ entitlements: { tier: 'coach', subscription: { status: 'gracePeriod' } } });

  expect(await screen.findByText('Your last payment failed.')).toBeOnTheScreen();
});

test('offers no upgrade to a subscriber of the other store', async () => {
  await renderPaywall({ entitlements: { tier: 'connect', subscription: { store: 'google' } } });

  await selectOption('Coach');

  expect(await screen.findByText('Billed through Google Play.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Coach' })).not.toBeOnTheScreen();
});
