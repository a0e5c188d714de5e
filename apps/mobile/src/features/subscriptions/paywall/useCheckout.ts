import { useMutation } from '@tanstack/react-query';
import type { EntitlementsResponse, PaidTier } from '@workout-meal-log/domain/api';

import { useAccount } from '../../../account/AccountContext';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { useShowToast } from '../../../components/toast/ToastContext';
import { useServices } from '../../../services/ServicesContext';
import { TIER_NAMES } from '../subscriptionText';
import { type CheckoutResult, purchaseSubscription, restoreSubscription } from './checkout';

type CheckoutRequest = 'restore' | { tier: PaidTier; isDowngrade: boolean };

export interface Checkout {
  /** Closes the paywall when the server confirms a subscription. */
  start: (request: CheckoutRequest) => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  lastStatus: CheckoutResult['status'] | undefined;
}

function describeConfirmation({ tier, subscription }: EntitlementsResponse): string {
  const renewalTier = subscription?.renewalTier ?? tier;
  return renewalTier === tier
    ? `Your ${TIER_NAMES[tier]} plan is active`
    : `${TIER_NAMES[renewalTier]} starts at your next renewal`;
}

export function useCheckout(): Checkout {
  const context = { account: useAccount(), services: useServices() };
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();

  const { mutate, isPending, variables, data } = useMutation({
    networkMode: 'always',
    mutationFn: (request: CheckoutRequest) =>
      request === 'restore' ? restoreSubscription(context) : purchaseSubscription(context, request),
    onSuccess(result) {
      if (result.status !== 'verified') return;
      context.services.playHaptic('success');
      showToast({ message: describeConfirmation(result.entitlements) });
      closeScreen();
    },
  });

  return {
    start: mutate,
    isPurchasing: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    lastStatus: data?.status,
  };
}
