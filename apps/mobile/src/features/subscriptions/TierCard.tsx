import { useNavigation } from '@react-navigation/native';
import {
  countTrialMessagesLeft,
  TRIAL_MESSAGE_LIMIT,
} from '@workout-meal-log/domain/subscriptions';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AdaptiveRow, Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { describeSubscription, TIER_NAMES } from './subscriptionText';
import { useEntitlements } from './useEntitlements';

export function TierCard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const entitlements = useEntitlements();
  const { tier, subscription } = entitlements;
  const statusText = subscription
    ? describeSubscription(subscription, formatter)
    : `${countTrialMessagesLeft(entitlements)} of ${TRIAL_MESSAGE_LIMIT} coach messages left`;
  const statusColor = subscription?.status === 'gracePeriod' ? 'danger' : 'textSecondary';

  return (
    <Card>
      <AdaptiveRow gap="sm">
        <Column flex={1}>
          <Text variant="bodyStrong">{TIER_NAMES[tier]} plan</Text>
          <Text variant="footnote" color={statusColor}>
            {statusText}
          </Text>
        </Column>
        <Button
          size="medium"
          variant={subscription ? 'secondary' : 'primary'}
          label={subscription ? 'Manage' : 'See plans'}
          onPress={() => navigation.navigate('Paywall', { tier: subscription?.tier })}
        />
      </AdaptiveRow>
    </Card>
  );
}
