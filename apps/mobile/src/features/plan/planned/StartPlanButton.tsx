import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components/Button';
import { usePlannedIdInProgress } from '../../player';
import { useStartPlan } from './useStartPlan';

interface StartPlanButtonProps {
  plan: PlannedWorkout;
  size?: 'large' | 'medium';
  style?: StyleProp<ViewStyle>;
}

export function StartPlanButton({ plan, ...props }: StartPlanButtonProps): ReactNode {
  const startPlan = useStartPlan();
  const label = usePlannedIdInProgress() === plan.id ? 'Resume' : 'Start';
  return (
    <Button
      variant="training"
      icon={Play}
      isIconFilled
      label={label}
      onPress={() => startPlan(plan)}
      {...props}
    />
  );
}
