// Quantities are text in the user's units, in the form that the tools also accept as input.
import { toDisplayPace } from '@workout-meal-log/domain/coach';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import {
  DISPLAY_UNITS,
  formatNumberInput,
  type Unit,
  type UnitSystem,
} from '@workout-meal-log/domain/units';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { round } from 'es-toolkit';

export function formatQuantity(storedValue: number | null, unit: Unit): string | null {
  return storedValue === null ? null : `${formatNumberInput(storedValue, unit)} ${unit.symbol}`;
}

export function formatWeight(weightKg: number | null, units: UnitSystem): string | null {
  return formatQuantity(weightKg, DISPLAY_UNITS[units].weight);
}

export function formatLength(lengthCm: number | null, units: UnitSystem): string | null {
  return formatQuantity(lengthCm, DISPLAY_UNITS[units].length);
}

export function formatDistance(distanceM: number | null, units: UnitSystem): string | null {
  return formatQuantity(distanceM, DISPLAY_UNITS[units].distance);
}

/** `5:30/km` or `8:51/mi` */
export function formatPace(paceSecPerKm: number | null, units: UnitSystem): string | null {
  if (paceSecPerKm === null) return null;
  const paceSec = Math.round(toDisplayPace(paceSecPerKm, units));
  const minutes = Math.floor(paceSec / SECONDS_PER_MINUTE);
  const seconds = String(paceSec % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${minutes}:${seconds}/${DISPLAY_UNITS[units].distance.symbol}`;
}

/** A ride has a speed, such as `26.1 km/h`, and any other workout a pace. */
export function createPaceView(
  type: WorkoutType | null,
  paceSecPerKm: number | null,
  units: UnitSystem,
): object {
  if (type !== 'ride' || paceSecPerKm === null) return { pace: formatPace(paceSecPerKm, units) };
  const speed = (MINUTES_PER_HOUR * SECONDS_PER_MINUTE) / toDisplayPace(paceSecPerKm, units);
  return { speed: `${round(speed, 1)} ${DISPLAY_UNITS[units].distance.symbol}/h` };
}
