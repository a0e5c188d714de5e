import { addDays } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';

import { ListCard } from '../../../components/list/ListCard';
import { useFormatter } from '../../../formatting/FormatterContext';
import { usePlannedIdInProgress } from '../../player';
import { useCalendarDays } from '../calendar/useCalendarDays';
import { PlanActionsSheet } from '../planned/PlanActionsSheet';
import { ActionRow } from '../sheets/ActionRow';

function MissedPlanRow({ plan }: { plan: PlannedWorkout }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon={CalendarClock}
        title={plan.title}
        subtitle="From yesterday · move or skip it"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PlanActionsSheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Lists yesterday's plans that are still open. Renders nothing when there are none. */
export function MissedPlansCard(): ReactNode {
  const yesterday = addDays(useFormatter().today, -1);
  const plannedIdInProgress = usePlannedIdInProgress();
  const missedPlans = useCalendarDays({ firstDate: yesterday, lastDate: yesterday })
    .flatMap(({ plans }) => plans)
    .filter(({ id, status }) => status === 'planned' && id !== plannedIdInProgress);
  if (missedPlans.length === 0) return null;

  return (
    <ListCard>
      {missedPlans.map((plan) => (
        <MissedPlanRow key={plan.id} plan={plan} />
      ))}
    </ListCard>
  );
}
