import { useNavigation } from '@react-navigation/native';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { useIsLargeText } from '../../../components/largeText';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WORKOUT_TYPE_ICONS } from '../../../components/workoutTypes';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { ExerciseThumbnail } from '../../exerciseAnimation';
import { useExercises } from '../../exercises';
import { usePlannedIdInProgress } from '../../player';
import { describeTemplate } from '../describePlan';
import { StartPlanButton } from '../planned/StartPlanButton';

const FIGURE_SIZE = 96;

export function PlannedTodayCard({ plan }: { plan: PlannedWorkout }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getExercise } = useExercises();
  const isLargeText = useIsLargeText();
  const isInProgress = usePlannedIdInProgress() === plan.id;
  const firstExerciseId = plan.steps.find(({ kind }) => kind !== 'rest')?.exerciseId;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PlannedWorkout', { plannedId: plan.id })}
        style={styles.summary}
      >
        <Column flex={1} gap="sm">
          <CardHeader
            icon={WORKOUT_TYPE_ICONS[plan.type]}
            tone="training"
            title={isInProgress ? 'In progress' : 'Planned today'}
          />
          <Column gap="xxs">
            <Text variant="title" numberOfLines={2}>
              {plan.title}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {describeTemplate(plan, formatter)}
            </Text>
          </Column>
        </Column>
        {firstExerciseId && !isLargeText && (
          <View style={styles.figure}>
            <ExerciseThumbnail
              exercise={getExercise(firstExerciseId)}
              size={FIGURE_SIZE}
              variant="plain"
            />
          </View>
        )}
      </Touchable>
      <StartPlanButton plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figure: { marginVertical: -spacing.md, marginRight: spacing.sm },
});
