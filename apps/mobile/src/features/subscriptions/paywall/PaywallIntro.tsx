import type { PaidTier, Tier } from '@workout-meal-log/domain/api';
import { includesTier } from '@workout-meal-log/domain/subscriptions';
import type { ReactNode } from 'react';

import { ScreenIntro } from '../../../components/screen/ScreenIntro';
import type { Offers } from '../../../services/PurchaseServices';

const TITLES: Record<PaidTier, string> = {
  coach: 'Add a coach to your log',
  connect: 'Get more from your log',
};

const FREE_FEATURES_TEXT = 'Logging, history, records and health sync stay free.';

interface PaywallIntroProps {
  currentTier: Tier;
  requestedTier: PaidTier;
  offers: Offers | undefined;
}

export function PaywallIntro({ currentTier, requestedTier, offers }: PaywallIntroProps): ReactNode {
  if (includesTier(currentTier, requestedTier)) {
    return (
      <ScreenIntro
        title="Your plan"
        message="Change or cancel whenever you like. Your log and your chat history stay yours."
      />
    );
  }
  const hasFreeWeek =
    currentTier === 'free' && offers?.coach.hasFreeWeek && offers.connect.hasFreeWeek;
  const termsText = hasFreeWeek
    ? 'Both plans start with a free week.'
    : 'Cancel whenever you like.';
  return (
    <ScreenIntro title={TITLES[requestedTier]} message={`${FREE_FEATURES_TEXT} ${termsText}`} />
  );
}
