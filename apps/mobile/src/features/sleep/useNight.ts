import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { SleepNight } from '@workout-meal-log/domain/sleep';

import { useLogQuery } from '../../account/useLogQuery';
import { useFormatter } from '../../formatting/FormatterContext';
import { readLatestNight, readNight } from './sleepQueries';

export function useNight(wakeDate: LocalDate): SleepNight | null {
  return useLogQuery({
    key: ['night', wakeDate],
    dependsOn: ['sleepNight'],
    read: (database) => readNight(database, wakeDate),
  });
}

export function useLatestNight(): SleepNight | null {
  const { today } = useFormatter();
  return useLogQuery({
    key: ['latestNight', today],
    dependsOn: ['sleepNight'],
    read: (database) => readLatestNight(database, today),
  });
}
