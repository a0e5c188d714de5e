import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { partition } from 'es-toolkit';

import { useFormatter } from '../../../formatting/FormatterContext';
import { usePlannedIdInProgress } from '../../player';
import { useCalendarDays } from '../calendar/useCalendarDays';

interface TodayTraining {
  /** The one that is in progress comes first, also if it had been skipped or discarded. */
  openPlans: PlannedWorkout[];
  /** Skipped or discarded. */
  cancelledPlans: PlannedWorkout[];
  workouts: Workout[];
}

export function useTodayTraining(): TodayTraining {
  const { today } = useFormatter();
  const plannedIdInProgress = usePlannedIdInProgress();
  const [day] = useCalendarDays({ firstDate: today, lastDate: today });
  const [activePlans, otherPlans] = partition(
    day?.plans ?? [],
    ({ id }) => id === plannedIdInProgress,
  );
  const [pendingPlans, cancelledPlans] = partition(
    otherPlans,
    ({ status }) => status === 'planned',
  );
  return {
    openPlans: [...activePlans, ...pendingPlans],
    cancelledPlans,
    workouts: day?.workouts ?? [],
  };
}
