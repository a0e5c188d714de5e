import type { DateRange } from '@workout-meal-log/domain/dates';
import { buildCalendarDays, type CalendarDay } from '@workout-meal-log/domain/plans';

import { useLogQuery } from '../../../account/useLogQuery';
import { readWorkoutsInRange } from '../../workouts';
import { readPlansInRange } from '../planQueries';

export function useCalendarDays(range: DateRange): CalendarDay[] {
  return useLogQuery({
    key: ['calendarDays', range],
    dependsOn: ['plannedWorkout', 'workout'],
    read: (database) =>
      buildCalendarDays(
        range,
        readPlansInRange(database, range),
        readWorkoutsInRange(database, range),
      ),
  });
}
