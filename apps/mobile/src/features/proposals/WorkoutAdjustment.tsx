import type { Workout } from '@workout-meal-log/domain/workouts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../components/Card';
import { FailureCard } from '../../components/FailureCard';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../services/useIsOnline';
import { spacing } from '../../theme/tokens';
import { PlanUpdateCard } from './PlanUpdateCard';
import { useAdjustment } from './useAdjustment';

function CoachNote({ text }: { text: string }): ReactNode {
  return (
    <Card style={styles.note}>
      <CardHeader icon={Sparkles} title="Coach" />
      <Text aria-live="polite">{text}</Text>
    </Card>
  );
}

/** Shows how the coach would adjust the coming sessions after `workout`. */
export function WorkoutAdjustment({ workout }: { workout: Workout }): ReactNode {
  const isOnline = useIsOnline();
  const { isEligible, query } = useAdjustment(workout);
  const message = query.data;
  if (!isEligible || message === null) return null;

  if (message) {
    const card = message.cards.find((candidate) => candidate.kind === 'planUpdate');
    return card ? <PlanUpdateCard card={card} /> : <CoachNote text={message.text} />;
  }
  if (!isOnline) {
    return (
      <CoachNote text="Needs connection. Open Coach when you’re online for a review of this session." />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <FailureCard
        title="Coach couldn’t review this"
        message="Your workout is saved."
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <CoachNote text="Comparing this session with your plan…" />;
}

const styles = StyleSheet.create({ note: { gap: spacing.sm } });
