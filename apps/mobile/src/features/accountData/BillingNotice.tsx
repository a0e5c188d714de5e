import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { SheetMessage } from '../../components/sheet/Sheet';
import { useServices } from '../../services/ServicesContext';
import { useEntitlements } from '../subscriptions';

/** Only the user can cancel a store subscription, so one that will renew gets a warning. */
export function BillingNotice(): ReactNode {
  const { subscriptionStore, reportError } = useServices();
  const { subscription } = useEntitlements();

  if (!subscription?.renewalTier) {
    return <SheetMessage>It doesn’t cancel a store subscription.</SheetMessage>;
  }

  const manageAction = {
    label: 'Manage',
    onPress: () => void subscriptionStore.openManagement(subscription.tier).catch(reportError),
  };
  return (
    <Banner
      icon={CreditCard}
      title="Cancel your subscription first."
      message="Deleting your account doesn’t stop the store from billing you."
      action={subscription.store === subscriptionStore.name ? manageAction : undefined}
    />
  );
}
