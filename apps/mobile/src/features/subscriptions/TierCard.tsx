import type { Tier } from '@workout-meal-log/domain/api';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { useEntitlements } from './useEntitlements';

const TIER_TITLES: Record<Tier, string> = {
  free: 'Free plan',
  connect: 'Connect plan',
  coach: 'Coach plan',
};

export function TierCard(): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={TIER_TITLES[useEntitlements().tier]}
        subtitle="Unlimited logging, history and records"
      />
    </ListCard>
  );
}
