import { draftCreate } from '@workout-meal-log/domain/changes';
import { addDays, type DateRange, DAYS_PER_WEEK } from '@workout-meal-log/domain/dates';
import { copyPlanToNextWeek } from '@workout-meal-log/domain/plans';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { useCommit } from '../../../account/useCommit';
import { useLogQuery } from '../../../account/useLogQuery';
import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { useFormatter } from '../../../formatting/FormatterContext';
import { readPlansInRange } from '../planQueries';

/** Copies the plans of one week earlier into `range`. Renders nothing when there are none. */
export function RepeatWeekButton({ range }: { range: DateRange }): ReactNode {
  const { formatCount } = useFormatter();
  const { commit, commitError } = useCommit();
  const sourceRange = {
    firstDate: addDays(range.firstDate, -DAYS_PER_WEEK),
    lastDate: addDays(range.lastDate, -DAYS_PER_WEEK),
  };
  const sourcePlans = useLogQuery({
    key: ['plansInRange', sourceRange],
    dependsOn: ['plannedWorkout'],
    read: (database) => readPlansInRange(database, sourceRange),
  });

  function copyPlans(): void {
    const drafts = sourcePlans.map((plan) =>
      draftCreate('plannedWorkout', copyPlanToNextWeek(plan)),
    );
    commit(drafts, { confirmation: `${formatCount(drafts.length, 'workout')} planned` });
  }

  if (sourcePlans.length === 0) return null;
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
