import type { Subscription } from '@workout-meal-log/domain/api';
import { addDays } from '@workout-meal-log/domain/dates';
import { FREE_TRIAL_DAYS } from '@workout-meal-log/domain/subscriptions';

import type { DateFormatter } from '../../../formatting/dateFormatter';
import { formatExpiryDate, TIER_NAMES } from '../subscriptionText';
import { getPaywallAction, type PaywallSelection } from './paywallAction';

export interface BillingMilestones {
  todayText: string;
  nextDate: string;
  nextText: string;
}

function describeExpiry({ tier, status, renewalTier }: Subscription): string {
  if (status === 'gracePeriod') return 'Ends unless paid';
  if (renewalTier === null) return `${TIER_NAMES[tier]} ends`;
  if (renewalTier !== tier) return `${TIER_NAMES[renewalTier]} starts`;
  return status === 'freeTrial' ? 'First payment' : 'Next payment';
}

function getCurrentMilestones(
  subscription: Subscription,
  formatter: DateFormatter,
): BillingMilestones {
  const { tier, status } = subscription;
  return {
    todayText: status === 'freeTrial' ? 'Free week' : `${TIER_NAMES[tier]} is active`,
    nextDate: formatExpiryDate(subscription, formatter),
    nextText: describeExpiry(subscription),
  };
}

/** Returns what follows the selection's action; `null` for a purchase whose price is unknown. */
export function getBillingMilestones(
  selection: PaywallSelection,
  formatter: DateFormatter,
): BillingMilestones | null {
  const { tier, offer, subscription } = selection;
  const action = getPaywallAction(selection);
  if (subscription && action !== 'upgrade') {
    const renewalTier = action === 'downgrade' ? tier : subscription.renewalTier;
    return getCurrentMilestones({ ...subscription, renewalTier }, formatter);
  }
  if (!offer) return null;
  if (action === 'startTrial') {
    return {
      todayText: 'Free week starts',
      nextDate: formatter.formatDate(addDays(formatter.today, FREE_TRIAL_DAYS), 'short'),
      nextText: `First payment, ${offer.displayPrice}`,
    };
  }
  return {
    todayText:
      action === 'upgrade' ? `${TIER_NAMES[tier]} starts` : `First payment, ${offer.displayPrice}`,
    nextDate: 'Every month',
    nextText: `Renews at ${offer.displayPrice}`,
  };
}
