import { useNavigation } from '@react-navigation/native';
import { addDays } from '@workout-meal-log/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { useLogQuery } from '../../../account/useLogQuery';
import { useFormatter } from '../../../formatting/FormatterContext';
import { joinDetails } from '../../../formatting/joinDetails';
import { describeTemplate } from '../describePlan';
import { readNextPlan } from '../planQueries';
import { ActionRow } from '../sheets/ActionRow';

/** Names the next planned workout after today, or offers to plan one. */
export function NextPlanRow(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { today } = formatter;
  const plan = useLogQuery({
    key: ['nextPlan', today],
    dependsOn: ['plannedWorkout'],
    read: (database) => readNextPlan(database, today),
  });

  if (!plan) {
    return (
      <ActionRow
        icon={CalendarPlus}
        title="Plan your next workout"
        subtitle="Choose a routine or build your own"
        hasChevron
        onPress={() => navigation.navigate('PlanWorkout', { date: addDays(today, 1) })}
      />
    );
  }
  return (
    <ActionRow
      icon={CalendarDays}
      title={`Next: ${plan.title}`}
      subtitle={joinDetails([
        formatter.formatRelativeDate(plan.date),
        describeTemplate(plan, formatter),
      ])}
      hasChevron
      onPress={() => navigation.navigate('PlannedWorkout', { plannedId: plan.id })}
    />
  );
}
