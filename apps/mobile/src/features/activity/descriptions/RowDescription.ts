import type { Exercise } from '@workout-meal-log/domain/exercises';
import type { LucideIcon } from 'lucide-react-native';

import type { Formatter } from '../../../formatting/FormatterContext';
import type { Tone } from '../../../theme/tones';

export interface DescriptionContext extends Formatter {
  getExercise: (exerciseId: string) => Exercise;
}

/** A row in the user's words and units. */
export interface RowDescription {
  icon: LucideIcon;
  tone: Tone;
  /** Follows a verb, as in "Added weigh-in". */
  name: string;
  /** The most telling value. */
  summary: string;
  /** Text by label, in display order. An empty or `null` value is not shown. */
  fields: Record<string, string | null>;
  /** Further fields, which are shown only when an update changes them. */
  details?: Record<string, string | null>;
}

export function formatOptional<Value>(
  value: Value | null,
  format: (value: Value) => string,
): string | null {
  return value === null ? null : format(value);
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
