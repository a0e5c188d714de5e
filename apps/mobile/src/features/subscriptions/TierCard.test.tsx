import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildEntitlements } from '@workout-meal-log/test/builders/entitlements';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { renderTierCard } from '@workout-meal-log/test/support/screens/paywall';

import { readCachedEntitlements } from './entitlementsCache';

const fetchCoachTier = createStubFetch({
  'GET /api/entitlements': { body: buildEntitlements({ tier: 'coach' }) },
});

test('counts the trial messages that are left', async () => {
  await renderTierCard({ entitlements: { trialMessagesUsed: 4 } });

  expect(await screen.findByText('6 of 10 coach messages left')).toBeOnTheScreen();
});

test('shows the cached tier while the server is unreachable', async () => {
  await renderTierCard({ entitlements: { tier: 'connect' } });

  expect(await screen.findByText('Connect plan')).toBeOnTheScreen();
});

test('caches the tier that the server reports for this account only', async () => {
  const { services, session } = await renderTierCard({ fetch: fetchCoachTier });

  await screen.findByText('Coach plan');

  expect(readCachedEntitlements(services.keyValueStore, session.userId).tier).toBe('coach');
  expect(readCachedEntitlements(services.keyValueStore, 'other-user').tier).toBe('free');
});

test('refreshes the tier when the app returns to the foreground', async () => {
  const fetch = jest.fn(createStubFetch({}));
  const { device } = await renderTierCard({ fetch });
  await setDeviceState(device, { isInForeground: false });
  fetch.mockImplementation(fetchCoachTier);

  await setDeviceState(device, { isInForeground: true });

  expect(await screen.findByText('Coach plan')).toBeOnTheScreen();
});

test.each([
  { expectedText: 'Renews on 1 Jul', subscription: {} },
  { expectedText: 'Free until 1 Jul', subscription: { status: 'freeTrial' } },
  { expectedText: 'Ends on 1 Jul', subscription: { renewalTier: null } },
  { expectedText: 'Changes to Connect on 1 Jul', subscription: { renewalTier: 'connect' } },
  { expectedText: 'Payment failed. Fix it by 1 Jul', subscription: { status: 'gracePeriod' } },
] as const)(
  'describes a subscription as "$expectedText"',
  async ({ expectedText, subscription }) => {
    await renderTierCard({ entitlements: { tier: 'coach', subscription } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
