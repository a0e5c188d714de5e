import { useNavigation } from '@react-navigation/native';
import type { CoachCardOf, PlanUpdate } from '@workout-meal-log/domain/coach';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardHeader } from '../../components/Card';
import { List } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { ProposalCard } from './ProposalCard';

function PlanUpdateRow({ before, after, descriptions }: PlanUpdate): ReactNode {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const { title, date } = after ?? before;
  return (
    <ListRow
      title={`${title} · ${formatRelativeDate(date)}`}
      subtitle={descriptions.join('\n')}
      onPress={after ? () => navigation.navigate('ProposedWorkout', { plan: after }) : undefined}
    />
  );
}

interface PlanUpdateCardProps {
  card: CoachCardOf<'planUpdate'>;
  /** Defaults to editing the first planned workout by hand. */
  onChange?: () => void;
}

export function PlanUpdateCard({ card, onChange }: PlanUpdateCardProps): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { reason, updates } = card;

  function editFirstPlan(): void {
    const [update] = updates;
    if (update) navigation.navigate('EditPlannedWorkout', { plannedId: update.before.id });
  }

  return (
    <ProposalCard card={card} confirmation="Plan updated" onChange={onChange ?? editFirstPlan}>
      <CardHeader
        icon={CalendarSync}
        tone="training"
        title="Plan update"
        detail={formatCount(updates.length, 'session')}
      />
      {reason !== '' && <Text style={styles.reason}>{reason}</Text>}
      <View>
        <List>
          {updates.map((update) => (
            <PlanUpdateRow key={update.before.id} {...update} />
          ))}
        </List>
      </View>
    </ProposalCard>
  );
}

const styles = StyleSheet.create({ reason: { paddingTop: spacing.xs } });
