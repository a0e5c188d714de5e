import { useNavigation } from '@react-navigation/native';
import type { Tier } from '@workout-meal-log/domain/api';
import { TRIAL_MESSAGE_LIMIT } from '@workout-meal-log/domain/subscriptions';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

export function LockCard({ tier }: { tier: Tier }): ReactNode {
  const navigation = useNavigation();
  const title =
    tier === 'free'
      ? `You’ve used your ${TRIAL_MESSAGE_LIMIT} free messages`
      : 'Coach isn’t part of Connect';
  return (
    <Card style={styles.card}>
      <Column gap="xs" align="center">
        <IconBadge icon={Lock} />
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          Your plans stay, and logging is free.
        </Text>
      </Column>
      <Button label="Get Coach" onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, title: { paddingTop: spacing.sm } });
