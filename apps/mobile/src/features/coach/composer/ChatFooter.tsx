import { useNavigation } from '@react-navigation/native';
import {
  canMessageCoach,
  countTrialMessagesLeft,
  TRIAL_MESSAGE_LIMIT,
} from '@workout-meal-log/domain/subscriptions';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '../../../components/progress/ProgressRing';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { useEntitlements } from '../../subscriptions';
import { LockCard } from './LockCard';

function AllowanceCounter({ remainingCount }: { remainingCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.counter}>
      <ProgressRing
        progress={remainingCount / TRIAL_MESSAGE_LIMIT}
        color="textSecondary"
        diameter={14}
        strokeWidth={3}
      />
      <Text variant="footnote" color="textSecondary" style={styles.counterText}>
        {remainingCount} of {TRIAL_MESSAGE_LIMIT} free messages left
      </Text>
      <TextButton label="See plans" onPress={() => navigation.navigate('Paywall')} />
    </Row>
  );
}

/** Shows the composer in `children`, or a lock card when the tier allows no further message. */
export function ChatFooter({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const entitlements = useEntitlements();
  if (!canMessageCoach(entitlements)) return <LockCard tier={entitlements.tier} />;

  return (
    <Column gap="sm" style={[styles.footer, { backgroundColor: colors.background }]}>
      {entitlements.tier === 'free' && (
        <AllowanceCounter remainingCount={countTrialMessagesLeft(entitlements)} />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Extends to the frame's edges, because the keyboard lifts the footer over the messages.
  footer: {
    marginHorizontal: -spacing.screenMargin,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  counter: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs },
  counterText: { flex: 1 },
});
