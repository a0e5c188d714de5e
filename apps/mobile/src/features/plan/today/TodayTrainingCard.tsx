import { useNavigation } from '@react-navigation/native';
import { getWeekRange } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { List, ListCard } from '../../../components/list/ListCard';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { WorkoutRow } from '../../workouts';
import { usePlansInRange } from '../calendar/usePlansInRange';
import { PlanStateBadge } from '../planned/PlanStateBadge';
import { TemplateRow } from '../TemplateRow';
import { MissedPlansCard } from './MissedPlansCard';
import { NextPlanRow } from './NextPlanRow';
import { PlannedTodayCard } from './PlannedTodayCard';
import { useTodayTraining } from './useTodayTraining';

function TodayPlanRow({ plan }: { plan: PlannedWorkout }): ReactNode {
  const navigation = useNavigation();
  return (
    <TemplateRow
      template={plan}
      badge={<PlanStateBadge plan={plan} />}
      onPress={() => navigation.navigate('PlannedWorkout', { plannedId: plan.id })}
    />
  );
}

function RestDayCard({ cancelledPlans }: { cancelledPlans: PlannedWorkout[] }): ReactNode {
  const weekPlans = usePlansInRange(getWeekRange(useFormatter().today));
  return (
    <Card style={styles.card}>
      <CardHeader icon={Dumbbell} tone="training" title="Training" />
      <Text variant="title" style={styles.title}>
        {weekPlans.length > 0 ? 'Rest day' : 'Nothing planned'}
      </Text>
      <List>
        {cancelledPlans.map((plan) => (
          <TodayPlanRow key={plan.id} plan={plan} />
        ))}
        <NextPlanRow />
      </List>
    </Card>
  );
}

export function TodayTrainingCard(): ReactNode {
  const { openPlans, cancelledPlans, workouts } = useTodayTraining();
  const [firstPlan, ...laterPlans] = openPlans;
  const isRestDay = !firstPlan && workouts.length === 0;

  return (
    <>
      {firstPlan && <PlannedTodayCard plan={firstPlan} />}
      {laterPlans.length > 0 && (
        <ListCard>
          {laterPlans.map((plan) => (
            <TodayPlanRow key={plan.id} plan={plan} />
          ))}
        </ListCard>
      )}
      <MissedPlansCard />
      {isRestDay && <RestDayCard cancelledPlans={cancelledPlans} />}
      {workouts.length > 0 && (
        <Card style={styles.card}>
          <CardHeader icon={CircleCheck} tone="training" title="Done today" />
          <List>
            {workouts.map((workout) => (
              <WorkoutRow key={workout.id} workout={workout} startFormat="time" />
            ))}
            {!firstPlan && <NextPlanRow />}
          </List>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
