import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { CalendarDay, PlannedWorkout } from '@workout-meal-log/domain/plans';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { WORKOUT_TYPE_LABELS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import { describeTemplate } from '../describePlan';
import { PlanStateBadge } from '../planned/PlanStateBadge';
import { DateLabel } from './DateLabel';
import { LoggedWorkoutRow } from './LoggedWorkoutRow';

function PlanRow({ plan }: { plan: PlannedWorkout }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  // A count of exercises already identifies a strength workout.
  const typeLabel = plan.type !== 'strength' && WORKOUT_TYPE_LABELS[plan.type];
  return (
    <ListRow
      leading={<DateLabel date={plan.date} />}
      title={plan.title}
      titleColor={plan.status === 'planned' ? 'textPrimary' : 'textSecondary'}
      subtitle={joinDetails([typeLabel, describeTemplate(plan, formatter)])}
      trailing={<PlanStateBadge plan={plan} />}
      onPress={() => navigation.navigate('PlannedWorkout', { plannedId: plan.id })}
    />
  );
}

function RestDayRow({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const isUpcoming = date >= useFormatter().today;
  return (
    <ListRow
      leading={
        <View style={styles.restDate}>
          <DateLabel date={date} />
        </View>
      }
      title="Rest day"
      titleColor="textTertiary"
      trailing={
        isUpcoming && (
          <View role="img" aria-label="Plan this day">
            <Icon glyph={Plus} color="textSecondary" />
          </View>
        )
      }
      hasChevron={false}
      onPress={isUpcoming ? () => navigation.navigate('PlanWorkout', { date }) : undefined}
    />
  );
}

function renderDayRows({ date, workouts, plans }: CalendarDay): ReactNode[] {
  const rows = [
    ...workouts.map((workout) => <LoggedWorkoutRow key={workout.id} workout={workout} />),
    ...plans.map((plan) => <PlanRow key={plan.id} plan={plan} />),
  ];
  return rows.length > 0 ? rows : [<RestDayRow key={date} date={date} />];
}

/** Renders nothing when `days` is empty. */
export function DayListCard({ days }: { days: CalendarDay[] }): ReactNode {
  return days.length > 0 && <ListCard>{days.flatMap(renderDayRows)}</ListCard>;
}

const styles = StyleSheet.create({ restDate: { paddingVertical: 9 } });
