import { draftCreate } from '@workout-meal-log/domain/changes';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
} from '@workout-meal-log/domain/dates';
import { copyPlanToNextWeek, isEmptyDay } from '@workout-meal-log/domain/plans';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { useCommit } from '../../../account/useCommit';
import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useCalendarDays } from '../calendar/useCalendarDays';
import { usePlansInRange } from '../calendar/usePlansInRange';
import { useRoutines } from '../routines/useRoutines';

/**
 * Copies the plans of the week before to the empty days of `week` that are still ahead. Renders nothing
 * when there are none, or when `week` has plans of its own.
 */
export function RepeatWeekButton({ week }: { week: DateRange }): ReactNode {
  const { today, formatCount } = useFormatter();
  const { commit, commitError } = useCommit();
  const routines = useRoutines();
  const hasPlans = usePlansInRange(week).length > 0;
  const openDates = useCalendarDays(week)
    .filter((day) => day.date >= today && isEmptyDay(day))
    .map(({ date }) => date);
  const copies = usePlansInRange(getWeekRange(addDays(week.firstDate, -DAYS_PER_WEEK)))
    .map((plan) => copyPlanToNextWeek(plan, routines))
    .filter(({ date }) => openDates.includes(date));

  function copyPlans(): void {
    const drafts = copies.map((plan) => draftCreate('plannedWorkout', plan));
    commit(drafts, { confirmation: `${formatCount(drafts.length, 'workout')} planned` });
  }

  if (hasPlans || copies.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={Repeat}
        label="Repeat the week before"
        onPress={copyPlans}
      />
      <ErrorMessage message={commitError} />
    </>
  );
}
