import type { StoreName, Subscription, Tier } from '@workout-meal-log/domain/api';
import { toLocalDateTime } from '@workout-meal-log/domain/dates';

import type { DateFormatter } from '../../formatting/dateFormatter';

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  connect: 'Connect',
  coach: 'Coach',
};

/** For use inside a sentence. */
export const STORE_LABELS: Record<StoreName, string> = {
  apple: 'the App Store',
  google: 'Google Play',
};

export function formatExpiryDate({ expiresAt }: Subscription, formatter: DateFormatter): string {
  return formatter.formatDate(toLocalDateTime(expiresAt, formatter.timeZone).date, 'short');
}

/** Says what happens next to the subscription, and when. */
export function describeSubscription(subscription: Subscription, formatter: DateFormatter): string {
  const { tier, status, renewalTier } = subscription;
  const date = formatExpiryDate(subscription, formatter);
  if (status === 'gracePeriod') return `Payment failed. Fix it by ${date}`;
  if (renewalTier === null) return `Ends on ${date}`;
  if (renewalTier !== tier) return `Changes to ${TIER_NAMES[renewalTier]} on ${date}`;
  return status === 'freeTrial' ? `Free until ${date}` : `Renews on ${date}`;
}
