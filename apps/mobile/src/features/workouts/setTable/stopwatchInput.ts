import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { DURATION_RANGE_SEC } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';
import { z } from 'zod';

/** A number pad has no colon, so digits fill `h:mm:ss` from the right: `130` becomes `1:30`. */
export function maskStopwatchInput(text: string): string {
  const significantDigits = text.replace(/\D/g, '').replace(/^0+/, '');
  if (significantDigits === '') return '';

  const digits = significantDigits.padStart('mss'.length, '0');
  const hours = digits.slice(0, -4);
  const minutes = digits.slice(-4, -2);
  const seconds = digits.slice(-2);
  return compact([hours, minutes, seconds]).join(':');
}

function parseStopwatchInput(maskedText: string): number | null {
  if (maskedText === '') return null;
  const [seconds = 0, minutes = 0, hours = 0] = maskedText.split(':').map(Number).reverse();
  return (hours * MINUTES_PER_HOUR + minutes) * SECONDS_PER_MINUTE + seconds;
}

/** Converts the result of `maskStopwatchInput` to seconds, or to `null` when empty. */
export const stopwatchInputSchema = z
  .string()
  .transform(parseStopwatchInput)
  .pipe(z.number().max(DURATION_RANGE_SEC.max, 'Enter a shorter time').nullable());
