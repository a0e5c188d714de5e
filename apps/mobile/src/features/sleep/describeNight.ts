import { type LocalDate, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { computeAsleepMin, type SleepNight } from '@workout-meal-log/domain/sleep';

import type { Formatter } from '../../formatting/FormatterContext';
import type { ColorName } from '../../theme/colors';

const SOURCE_LABELS: Record<SleepNight['source'], string> = {
  manual: 'Entered by you',
  health: 'Health data',
  import: 'Imported',
};

interface SleepStage {
  label: string;
  color: ColorName;
  durationMin: number;
}

/** Returns the stages that occur in `night`, in the order in which they are stacked. */
export function listSleepStages(night: SleepNight): SleepStage[] {
  const stages: SleepStage[] = [
    { label: 'Deep', color: 'sleepDeep', durationMin: night.deepMin },
    { label: 'Light', color: 'sleepLight', durationMin: night.lightMin },
    { label: 'REM', color: 'sleepRem', durationMin: night.remMin },
    { label: 'Asleep', color: 'sleep', durationMin: night.unstagedMin },
    { label: 'Awake', color: 'sleepAwake', durationMin: night.awakeMin },
  ];
  return stages.filter(({ durationMin }) => durationMin > 0);
}

export function formatMinutes(durationMin: number, { formatDuration }: Formatter): string {
  return formatDuration(durationMin * SECONDS_PER_MINUTE);
}

export function formatTimeAsleep(night: SleepNight, formatter: Formatter): string {
  return formatMinutes(computeAsleepMin(night), formatter);
}

export function describeSource({ source, sourceName }: SleepNight): string {
  return sourceName === null ? SOURCE_LABELS[source] : `Recorded by ${sourceName}`;
}

export function describeWakeDate(wakeDate: LocalDate, { today, formatDate }: Formatter): string {
  return wakeDate === today ? 'Last night' : `Night before ${formatDate(wakeDate, 'long')}`;
}
