import type { ReactNode } from 'react';

import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { Offer } from '../../../services/PurchaseServices';

export interface TierPriceProps {
  offer: Offer | undefined;
  isLoading: boolean;
}

export function TierPrice({ offer, isLoading }: TierPriceProps): ReactNode {
  if (isLoading) return <Skeleton height={20} width={104} />;
  if (!offer) return null;
  return (
    <Text variant="metricSmall">
      {offer.displayPrice}
      <Text variant="footnote" color="textSecondary">
        {' a month'}
      </Text>
    </Text>
  );
}
