// The coach writes English sentences that are stored, so these phrases ignore the device's locale.
import { DateTime, Duration } from 'luxon';

import { type LocalDate, SECONDS_PER_MINUTE } from '../dates';
import {
  DISPLAY_UNITS,
  formatNumberInput,
  toDisplayValue,
  type Unit,
  UNITS,
  type UnitSystem,
} from '../units';

const MAX_SECONDS_PHRASE_SEC = 120;

/** `82.5 kg`, with a no-break space. */
export function describeQuantity(storedValue: number, unit: Unit): string {
  return `${Number(formatNumberInput(storedValue, unit)).toLocaleString('en-US')}\u00A0${unit.symbol}`;
}

export function describeWeight(weightKg: number, units: UnitSystem): string {
  return describeQuantity(weightKg, DISPLAY_UNITS[units].weight);
}

export function describeDistance(distanceM: number, units: UnitSystem): string {
  return describeQuantity(distanceM, DISPLAY_UNITS[units].distance);
}

/** `75 seconds`, `45 min` or `1 h 56 min` */
export function describeDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  if (seconds < MAX_SECONDS_PHRASE_SEC && seconds !== SECONDS_PER_MINUTE) {
    return seconds === 1 ? '1 second' : `${seconds} seconds`;
  }
  const totalMinutes = Math.round(seconds / SECONDS_PER_MINUTE);
  const { hours, minutes } = Duration.fromObject({ minutes: totalMinutes }).shiftTo(
    'hours',
    'minutes',
  );
  const parts = [hours > 0 && `${hours}\u00A0h`, minutes > 0 && `${minutes}\u00A0min`];
  return parts.filter(Boolean).join(' ');
}

/** Converts seconds per kilometre to seconds per kilometre or mile. */
export function toDisplayPace(paceSecPerKm: number, units: UnitSystem): number {
  return (
    paceSecPerKm * toDisplayValue(DISPLAY_UNITS[units].distance.storedValuePerUnit, UNITS.kilometre)
  );
}

/** `Tue 19 Oct` */
export function describeDate(date: LocalDate): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat('ccc d LLL');
}
