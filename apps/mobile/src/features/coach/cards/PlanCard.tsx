import { useNavigation } from '@react-navigation/native';
import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeader } from '../../../components/Card';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { formatDateRange } from '../../../formatting/formatDateRange';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { DateLabel, describeTemplate } from '../../plan';
import { ProposalCard } from '../../proposals';

function formatTitle(plans: PlannedWorkout[], formatter: Formatter): string {
  const firstDate = plans[0]?.date;
  const lastDate = plans.at(-1)?.date;
  if (!firstDate || !lastDate || firstDate === lastDate) return 'Plan';
  return `Plan · ${formatDateRange({ firstDate, lastDate }, formatter)}`;
}

interface PlanCardProps {
  card: CoachCardOf<'plan'>;
  onChange?: () => void;
}

export function PlanCard({ card, onChange }: PlanCardProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const plans = card.plannedWorkouts;
  return (
    <ProposalCard card={card} confirmation="Added to your plan" onChange={onChange}>
      <CardHeader
        icon={CalendarDays}
        tone="training"
        title={formatTitle(plans, formatter)}
        detail={formatter.formatCount(plans.length, 'session')}
      />
      <View>
        <List>
          {plans.map((plan) => (
            <ListRow
              key={plan.id}
              leading={<DateLabel date={plan.date} />}
              title={plan.title}
              subtitle={describeTemplate(plan, formatter)}
              onPress={() => navigation.navigate('ProposedWorkout', { plan })}
            />
          ))}
        </List>
      </View>
    </ProposalCard>
  );
}
