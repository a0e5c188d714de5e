import type { CheckoutResult } from './checkout';
import type { PaywallSelection } from './paywallAction';
import type { OffersState } from './useOffers';

type CheckoutStatus = CheckoutResult['status'];

export type NoticeName =
  Exclude<CheckoutStatus, 'verified'> | 'offline' | 'unavailable' | 'gracePeriod';

/** Returns the most pressing notice, because the paywall has room for one. */
export function selectNotice(
  { tier, subscription }: PaywallSelection,
  offersStatus: OffersState['status'],
  checkoutStatus: CheckoutStatus | undefined,
): NoticeName | null {
  if (checkoutStatus === 'pending' || checkoutStatus === 'unconfirmed') {
    // The purchase may be delivered in the background while the paywall is still open.
    return subscription?.tier === tier ? null : checkoutStatus;
  }
  if (offersStatus === 'offline') return 'offline';
  if (checkoutStatus && checkoutStatus !== 'verified') return checkoutStatus;
  if (subscription?.status === 'gracePeriod') return 'gracePeriod';
  return offersStatus === 'unavailable' ? 'unavailable' : null;
}
