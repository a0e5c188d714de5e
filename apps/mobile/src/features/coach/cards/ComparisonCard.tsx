import { useNavigation } from '@react-navigation/native';
import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';

export function ComparisonCard({ card }: { card: CoachCardOf<'comparison'> }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { earlier, later, headline, sleepSummary } = card.comparison;
  return (
    <Card style={styles.card}>
      <CardHeader
        icon={WORKOUT_TYPE_ICONS[later.type]}
        tone="training"
        title={later.title}
        detail={`${formatDate(earlier.date, 'short')} and ${formatDate(later.date, 'short')}`}
      />
      <Column gap="xxs">
        <Text variant="title">{headline}</Text>
        <Text color="textSecondary">{sleepSummary}</Text>
      </Column>
      {card.attribution && (
        <Text variant="caption" color="textSecondary">
          {card.attribution}
        </Text>
      )}
      <Button
        variant="secondary"
        size="medium"
        icon={ArrowLeftRight}
        label="See comparison"
        onPress={() => navigation.navigate('Compare', { workoutIds: [earlier.id, later.id] })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
