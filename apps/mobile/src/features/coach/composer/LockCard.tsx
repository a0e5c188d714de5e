import { useNavigation } from '@react-navigation/native';
import type { Tier } from '@workout-meal-log/domain/api';
import { TRIAL_MESSAGE_LIMIT } from '@workout-meal-log/domain/subscriptions';
import type { ReactNode } from 'react';

import { LockedFeatureCard } from '../../../components/LockedFeatureCard';

export function LockCard({ tier }: { tier: Tier }): ReactNode {
  const navigation = useNavigation();
  const title =
    tier === 'free'
      ? `You’ve used your ${TRIAL_MESSAGE_LIMIT} free messages`
      : 'Coach isn’t part of Connect';
  return (
    <LockedFeatureCard
      title={title}
      message="Your plans stay, and logging is free."
      actionLabel="Get Coach"
      onAction={() => navigation.navigate('Paywall')}
    />
  );
}
