import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { toStoredValue, UNITS } from '@workout-meal-log/domain/units';

import { NO_BREAK_SPACE, type QuantityFormatter } from '../../../formatting/quantityFormatter';

export function getSpeedSymbol({ units }: QuantityFormatter): string {
  return units.distance === UNITS.mile ? 'mph' : 'km/h';
}

/** `26.4`, for a column whose header names the unit. */
export function formatSpeedValue(paceSecPerKm: number, formatter: QuantityFormatter): string {
  const kilometresPerHour = (SECONDS_PER_MINUTE * MINUTES_PER_HOUR) / paceSecPerKm;
  const metresPerHour = toStoredValue(kilometresPerHour, UNITS.kilometre);
  return formatter.formatValue(metresPerHour, formatter.units.distance, { fractionDigits: 1 });
}

/** `26.4 km/h` or `16.4 mph` */
export function formatSpeed(paceSecPerKm: number, formatter: QuantityFormatter): string {
  return [formatSpeedValue(paceSecPerKm, formatter), getSpeedSymbol(formatter)].join(
    NO_BREAK_SPACE,
  );
}
