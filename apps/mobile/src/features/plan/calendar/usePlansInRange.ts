import type { DateRange } from '@workout-meal-log/domain/dates';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';

import { useLogQuery } from '../../../account/useLogQuery';
import { readPlansInRange } from '../planQueries';

export function usePlansInRange(range: DateRange): PlannedWorkout[] {
  return useLogQuery({
    key: ['plansInRange', range],
    dependsOn: ['plannedWorkout'],
    read: (database) => readPlansInRange(database, range),
  });
}
