import type { StaticScreenProps } from '@react-navigation/native';
import type { PaidTier } from '@workout-meal-log/domain/api';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useServices } from '../../../services/ServicesContext';
import { useEntitlements } from '../useEntitlements';
import { getBillingMilestones } from './billingMilestones';
import { BillingTimeline } from './BillingTimeline';
import { PaywallFooter } from './PaywallFooter';
import { PaywallIntro } from './PaywallIntro';
import { TierOption } from './TierOption';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';

// The requested tier comes first, so that a small phone shows it without scrolling.
const TIER_ORDERS: Record<PaidTier, PaidTier[]> = {
  coach: ['coach', 'connect'],
  connect: ['connect', 'coach'],
};

/** `tier` is selected at first: the lowest tier with the feature that the user asked for. */
type PaywallScreenProps = StaticScreenProps<{ tier?: PaidTier } | undefined>;

export function PaywallScreen({ route }: PaywallScreenProps): ReactNode {
  const requestedTier = route.params?.tier ?? 'coach';
  const [selectedTier, setSelectedTier] = useState(requestedTier);
  const { tier: currentTier, subscription } = useEntitlements();
  const storeName = useServices().subscriptionStore.name;
  const formatter = useFormatter();
  const offersState = useOffers();
  const checkout = useCheckout();

  const { offers } = offersState;
  const selection = { tier: selectedTier, offer: offers?.[selectedTier], subscription, storeName };
  const milestones = getBillingMilestones(selection, formatter);
  const restoreButton = (
    <Button
      variant="secondary"
      size="medium"
      label="Restore"
      isBusy={checkout.isRestoring}
      isDisabled={checkout.isPurchasing || offersState.status === 'offline'}
      onPress={() => checkout.start('restore')}
    />
  );

  return (
    <Screen
      header={<NavigationBar dismissIcon="close" trailing={restoreButton} />}
      footer={<PaywallFooter selection={selection} offersState={offersState} checkout={checkout} />}
    >
      <PaywallIntro currentTier={currentTier} requestedTier={requestedTier} offers={offers} />
      {TIER_ORDERS[requestedTier].map((tier) => (
        <TierOption
          key={tier}
          tier={tier}
          offer={offers?.[tier]}
          isLoading={offersState.status === 'loading'}
          isCurrent={tier === currentTier}
          isSelected={tier === selectedTier}
          onPress={() => setSelectedTier(tier)}
        />
      ))}
      {milestones && <BillingTimeline {...milestones} />}
    </Screen>
  );
}
