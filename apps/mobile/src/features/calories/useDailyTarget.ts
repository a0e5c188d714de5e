import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { computeFormulaTarget, type DailyTarget } from '@workout-meal-log/domain/targets';

import { useLogQuery } from '../../account/useLogQuery';
import { useProfile } from '../../account/useProfile';
import { readDailyTarget } from './targetQueries';

/** A date before the first stored target gets the formula's value for the start weight. */
export function useDailyTarget(date: LocalDate): Nutrients & Pick<DailyTarget, 'adjustment'> {
  const profile = useProfile();
  const target = useLogQuery({
    key: ['dailyTarget', date],
    dependsOn: ['dailyTarget'],
    read: (database) => readDailyTarget(database, date),
  });
  const inputs = { profile, weightKg: profile.startWeightKg, date };
  return target ?? { ...computeFormulaTarget(inputs), adjustment: null };
}
