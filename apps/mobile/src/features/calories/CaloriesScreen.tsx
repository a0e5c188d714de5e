import { useNavigation } from '@react-navigation/native';
import {
  computeSignedPaceKgPerWeek,
  projectWeightAtTarget,
} from '@workout-meal-log/domain/targets';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ChartHeadline } from '../../components/charts/ChartHeadline';
import { NavigationBar } from '../../components/screen/NavigationBar';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../formatting/FormatterContext';
import { MacroTargetsCard } from './MacroTargetsCard';
import { ProjectedWeightCard } from './ProjectedWeightCard';
import { SafetyNotice } from './SafetyNotice';
import { useDailyTarget } from './useDailyTarget';
import { useTargetInputs } from './useTargetInputs';
import { WeeklyAdjustments } from './WeeklyAdjustments';

export function CaloriesScreen(): ReactNode {
  const navigation = useNavigation();
  const { today, formatKcal, formatWeight } = useFormatter();
  const target = useDailyTarget(today);
  const inputs = useTargetInputs();
  const projection = projectWeightAtTarget(inputs, target);
  const paceText = formatWeight(computeSignedPaceKgPerWeek(inputs), { isSigned: true });

  const editButton = (
    <Button
      variant="secondary"
      size="medium"
      label="Edit"
      accessibilityLabel="Edit target"
      onPress={() => navigation.navigate('CalorieTarget')}
    />
  );
  return (
    <Screen header={<NavigationBar title="Calories" trailing={editButton} />}>
      <ChartHeadline
        tone="calories"
        title="Daily target"
        value={formatKcal(target.kcal)}
        detail={{ value: paceText, caption: 'weekly pace' }}
      />
      <MacroTargetsCard target={target} />
      <SafetyNotice inputs={inputs} targetKcal={target.kcal} projection={projection} />
      <ProjectedWeightCard weights={projection.weights} />
      <WeeklyAdjustments targetKcal={target.kcal} />
      <Button
        variant="secondary"
        size="medium"
        label="Change goal or pace"
        onPress={() => navigation.navigate('Goal')}
      />
    </Screen>
  );
}
