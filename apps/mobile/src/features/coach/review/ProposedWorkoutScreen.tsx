import type { StaticScreenProps } from '@react-navigation/native';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useFormatter } from '../../../formatting/FormatterContext';
import { TemplateDetails } from '../../plan';

export function ProposedWorkoutScreen({
  route,
}: StaticScreenProps<{ plan: PlannedWorkout }>): ReactNode {
  const { plan } = route.params;
  const { formatRelativeDate } = useFormatter();
  return (
    <Screen header={<NavigationBar title="Proposed workout" />}>
      <TemplateDetails
        template={plan}
        overline={formatRelativeDate(plan.date)}
        badges={<Badge icon={Sparkles} label="Coach" />}
      />
    </Screen>
  );
}
