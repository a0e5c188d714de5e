import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useRow } from '../../../account/useLogQuery';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { DeletedScreen } from '../../../components/screen/DeletedScreen';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { useCloseScreen } from '../../../components/screen/useCloseScreen';
import { useFormatter } from '../../../formatting/FormatterContext';
import { TemplateDetails } from '../steps/TemplateDetails';
import { AUTHOR_BADGES } from './planAuthors';
import { PlanMenuButton } from './PlanMenuButton';
import { PlanStateBadge } from './PlanStateBadge';
import { StartPlanButton } from './StartPlanButton';

type PlannedWorkoutScreenProps = StaticScreenProps<{ plannedId: string }>;

export function PlannedWorkoutScreen({ route }: PlannedWorkoutScreenProps): ReactNode {
  const { plannedId } = route.params;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { formatRelativeDate } = useFormatter();
  const plan = useRow('plannedWorkout', plannedId);
  if (!plan) return <DeletedScreen title="No longer on your plan" />;

  const authorBadge = AUTHOR_BADGES[plan.createdBy];
  const headerActions = (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel="Edit workout"
        onPress={() => navigation.navigate('EditPlannedWorkout', { plannedId })}
      />
      <PlanMenuButton plan={plan} onDeleted={closeScreen} />
    </>
  );
  return (
    <Screen
      header={<NavigationBar trailing={headerActions} />}
      footer={plan.status !== 'done' && <StartPlanButton plan={plan} />}
    >
      <TemplateDetails
        template={plan}
        overline={formatRelativeDate(plan.date)}
        badges={
          <>
            <PlanStateBadge plan={plan} />
            {authorBadge && <Badge {...authorBadge} />}
          </>
        }
      />
    </Screen>
  );
}
