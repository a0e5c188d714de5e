import type { Profile } from '@workout-meal-log/domain/profile';
import { toFeetAndInches, UNITS } from '@workout-meal-log/domain/units';

import type { Formatter } from '../../formatting/FormatterContext';

export const GOAL_LABELS = { lose: 'Lose', maintain: 'Maintain', gain: 'Gain' };
export const SEX_LABELS = { male: 'Male', female: 'Female' };
export const FIGURE_LABELS = { male: 'Man', female: 'Woman' };
export const TARGET_MODE_LABELS = { fixed: 'Fixed', followWeight: 'Follows weight' };
export const UNIT_SYSTEM_LABELS = { metric: 'Metric', imperial: 'Imperial' };
export const ACTIVITY_LABELS = {
  sedentary: 'Mostly sitting',
  light: 'Lightly active',
  moderate: 'Moderately active',
  active: 'Very active',
  veryActive: 'Extremely active',
};

export function describeGoal({ goal, paceKgPerWeek }: Profile, formatter: Formatter): string {
  if (goal === 'maintain') return 'Maintain weight';
  return `${GOAL_LABELS[goal]} ${formatter.formatWeight(paceKgPerWeek)} a week`;
}

export function formatHeight(heightCm: number, { units, formatQuantity }: Formatter): string {
  if (units.length === UNITS.centimetre) return formatQuantity(heightCm, units.length);
  const { feet, inches } = toFeetAndInches(heightCm);
  return `${feet}′${inches}″`;
}
