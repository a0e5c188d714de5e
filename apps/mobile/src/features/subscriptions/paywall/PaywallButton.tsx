import type { PaidTier } from '@workout-meal-log/domain/api';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { useShowToast } from '../../../components/toast/ToastContext';
import { useServices } from '../../../services/ServicesContext';
import { STORE_LABELS, TIER_NAMES } from '../subscriptionText';
import { getPaywallAction, type PaywallSelection } from './paywallAction';
import type { Checkout } from './useCheckout';
import type { OffersState } from './useOffers';

export interface PaywallState {
  selection: PaywallSelection;
  offersState: OffersState;
  checkout: Checkout;
}

function ManageButton({ tier }: { tier: PaidTier }): ReactNode {
  const { subscriptionStore, reportError } = useServices();
  const showToast = useShowToast();

  function openManagement(): void {
    subscriptionStore.openManagement(tier).catch((error: unknown) => {
      reportError(error);
      const message = `Open ${STORE_LABELS[subscriptionStore.name]} to manage your plan`;
      showToast({ message, isError: true });
    });
  }

  return <Button label="Manage subscription" onPress={openManagement} />;
}

export function PaywallButton({ selection, offersState, checkout }: PaywallState): ReactNode {
  const { tier, subscription } = selection;
  const closeScreen = useCloseScreen();
  const action = getPaywallAction(selection);
  if (action === 'manageElsewhere') return null;
  if (action === 'manage') return <ManageButton tier={subscription?.tier ?? tier} />;
  if (offersState.status === 'unavailable') {
    return <Button label="Try again" onPress={offersState.reloadOffers} />;
  }
  if (checkout.lastStatus === 'pending') return <Button label="Done" onPress={closeScreen} />;
  if (checkout.lastStatus === 'unconfirmed') {
    return <Button label="Check again" onPress={() => checkout.start('restore')} />;
  }

  const labels = {
    startTrial: 'Start free week',
    subscribe: `Subscribe to ${TIER_NAMES[tier]}`,
    upgrade: `Upgrade to ${TIER_NAMES[tier]}`,
    downgrade: `Switch to ${TIER_NAMES[tier]}`,
  };
  return (
    <Button
      label={labels[action]}
      accessibilityLabel={offersState.status === 'loading' ? 'Loading prices' : undefined}
      isBusy={checkout.isPurchasing || offersState.status === 'loading'}
      isDisabled={checkout.isRestoring || offersState.status === 'offline'}
      onPress={() => checkout.start({ tier, isDowngrade: action === 'downgrade' })}
    />
  );
}
