import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import { useStartWorkout } from '../../player';

export function useStartPlan(): (plan: PlannedWorkout) => void {
  const startWorkout = useStartWorkout();
  return ({ id, title, type, steps, routineId }) =>
    startWorkout({ title, type, steps, routineId, plannedId: id });
}
