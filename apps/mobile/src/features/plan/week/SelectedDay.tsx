import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { type CalendarDay, isEmptyDay, type PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { AdaptiveRow, Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { describeTemplate } from '../describePlan';
import { AUTHOR_BADGES } from '../planned/planAuthors';
import { PlanMenuButton } from '../planned/PlanMenuButton';
import { PlanStateBadge } from '../planned/PlanStateBadge';
import { StartPlanButton } from '../planned/StartPlanButton';
import { DATE_COLUMN_WIDTH } from './DateLabel';
import { DayCard } from './DayCard';
import { DayListCard } from './DayListCard';

const REST_DAY_CONTENT = {
  past: { subtitle: 'No workout logged', label: 'Log a workout', routeName: 'LogWorkout' },
  upcoming: { subtitle: 'Nothing planned', label: 'Plan a workout', routeName: 'PlanWorkout' },
} as const;

function PlanNotes({ plan }: { plan: PlannedWorkout }): ReactNode {
  const authorIcon = AUTHOR_BADGES[plan.createdBy]?.icon;
  return (
    <Row gap="md" align="flex-start">
      <Column align="center" style={styles.notesIcon}>
        {authorIcon && <Icon glyph={authorIcon} size="small" color="textSecondary" />}
      </Column>
      <Text variant="footnote" color="textSecondary" numberOfLines={3} style={styles.fill}>
        {plan.notes}
      </Text>
    </Row>
  );
}

function PlanCard({ plan }: { plan: PlannedWorkout }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <DayCard
      date={plan.date}
      title={plan.title}
      subtitle={describeTemplate(plan, formatter)}
      badge={<PlanStateBadge plan={plan} />}
      trailing={<PlanMenuButton plan={plan} variant="plain" />}
    >
      {plan.notes !== '' && <PlanNotes plan={plan} />}
      <AdaptiveRow gap="sm">
        <Button
          variant="secondary"
          size="medium"
          label="View steps"
          onPress={() => navigation.navigate('PlannedWorkout', { plannedId: plan.id })}
          style={styles.fill}
        />
        <StartPlanButton plan={plan} size="medium" style={styles.fill} />
      </AdaptiveRow>
    </DayCard>
  );
}

function RestDayCard({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { today } = useFormatter();
  const { subtitle, label, routeName } = REST_DAY_CONTENT[date < today ? 'past' : 'upcoming'];
  return (
    <DayCard date={date} title="Rest day" subtitle={subtitle}>
      <Button
        variant="secondary"
        size="medium"
        label={label}
        onPress={() => navigation.navigate(routeName, { date })}
      />
    </DayCard>
  );
}

export function SelectedDay({ day }: { day: CalendarDay }): ReactNode {
  if (isEmptyDay(day)) return <RestDayCard date={day.date} />;
  return (
    <>
      {day.workouts.length > 0 && <DayListCard days={[{ ...day, plans: [] }]} />}
      {day.plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notesIcon: { width: DATE_COLUMN_WIDTH, paddingTop: spacing.xxs },
});
