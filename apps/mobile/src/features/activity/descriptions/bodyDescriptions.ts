import type { BodyMetric } from '@workout-meal-log/domain/body';
import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import type { Profile } from '@workout-meal-log/domain/profile';
import { computeAsleepMin, type SleepNight } from '@workout-meal-log/domain/sleep';
import { UNITS } from '@workout-meal-log/domain/units';
import Moon from 'lucide-react-native/icons/moon';
import User from 'lucide-react-native/icons/user';
import Weight from 'lucide-react-native/icons/weight';

import type { Formatter } from '../../../formatting/FormatterContext';
import {
  ACTIVITY_LABELS,
  describeGoal,
  FIGURE_LABELS,
  formatHeight,
  SEX_LABELS,
  TARGET_MODE_LABELS,
  UNIT_SYSTEM_LABELS,
} from '../../profile';
import { formatOptional, type RowDescription } from './RowDescription';

export function describeBodyMetric(metric: BodyMetric, formatter: Formatter): RowDescription {
  const { formatQuantity, units } = formatter;
  const weight = formatOptional(metric.weightKg, formatter.formatWeight);
  const waist = formatOptional(metric.waistCm, (value) => formatQuantity(value, units.length));
  const bodyFat = formatOptional(metric.bodyFatPct, (value) =>
    formatQuantity(value, UNITS.percent),
  );
  return {
    icon: Weight,
    tone: 'body',
    name: 'weigh-in',
    summary: weight ?? waist ?? bodyFat ?? '',
    fields: {
      Date: formatter.formatRelativeDate(metric.date),
      Weight: weight,
      Waist: waist,
      'Body fat': bodyFat,
    },
    details: { Time: formatter.formatTime(metric.measuredAt) },
  };
}

export function describeSleepNight(night: SleepNight, formatter: Formatter): RowDescription {
  function formatMinutes(durationMin: number): string {
    return durationMin > 0 ? formatter.formatDuration(durationMin * SECONDS_PER_MINUTE) : '';
  }

  return {
    icon: Moon,
    tone: 'sleep',
    name: night.date === formatter.today ? 'last night’s sleep' : 'sleep',
    summary: formatMinutes(computeAsleepMin(night)),
    fields: {
      'Wake date': formatter.formatRelativeDate(night.date),
      Asleep: formatMinutes(computeAsleepMin(night)),
      Bedtime: formatter.formatTime(night.start),
      'Wake time': formatter.formatTime(night.end),
      Deep: formatMinutes(night.deepMin),
      Light: formatMinutes(night.lightMin),
      REM: formatMinutes(night.remMin),
      Awake: formatMinutes(night.awakeMin),
      Source: night.sourceName,
    },
  };
}

export function describeProfile(profile: Profile, formatter: Formatter): RowDescription {
  return {
    icon: User,
    tone: 'neutral',
    name: 'profile',
    summary: describeGoal(profile, formatter),
    fields: {
      Goal: describeGoal(profile, formatter),
      Activity: ACTIVITY_LABELS[profile.activity],
      'Calorie target': TARGET_MODE_LABELS[profile.targetMode],
      Sex: SEX_LABELS[profile.sex],
      'Birth year': String(profile.birthYear),
      Height: formatHeight(profile.heightCm, formatter),
      'Starting weight': formatter.formatWeight(profile.startWeightKg),
      Units: UNIT_SYSTEM_LABELS[profile.units],
      'Exercise figure': FIGURE_LABELS[profile.figure],
      'Time zone': profile.timeZone,
    },
  };
}
