import type { LocalDate } from '@workout-meal-log/domain/dates';
import { computeAsleepMin, type SleepNight } from '@workout-meal-log/domain/sleep';
import { meanBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ChartHeadline } from '../../components/charts/ChartHeadline';
import { useFormatter } from '../../formatting/FormatterContext';
import { describeWakeDate, formatMinutes, formatTimeAsleep } from './describeNight';

interface SleepHeadlineProps {
  wakeDate: LocalDate;
  night: SleepNight | undefined;
  weekNights: SleepNight[];
}

export function SleepHeadline({ wakeDate, night, weekNights }: SleepHeadlineProps): ReactNode {
  const formatter = useFormatter();
  const average =
    weekNights.length > 1
      ? {
          value: formatMinutes(meanBy(weekNights, computeAsleepMin), formatter),
          caption: `${weekNights.length}-night average`,
        }
      : undefined;
  return (
    <ChartHeadline
      tone="sleep"
      title={describeWakeDate(wakeDate, formatter)}
      value={night && formatTimeAsleep(night, formatter)}
      detail={average}
    />
  );
}
