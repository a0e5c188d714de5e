import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import {
  DISPLAY_UNITS,
  type DisplayUnits,
  toDisplayValue,
  type Unit,
  UNITS,
  type UnitSystem,
} from '@workout-meal-log/domain/units';
import { memoize, round } from 'es-toolkit';

export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const UNKNOWN_VALUE = '–';
const SECONDS_PER_HOUR = SECONDS_PER_MINUTE * MINUTES_PER_HOUR;

// The stored value of a speed is in kilometres an hour.
const SPEED_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: 'km/h', storedValuePerUnit: 1, maxFractionDigits: 1 },
  imperial: {
    symbol: 'mph',
    storedValuePerUnit: toDisplayValue(UNITS.mile.storedValuePerUnit, UNITS.kilometre),
    maxFractionDigits: 1,
  },
};

const KILOBYTE: Unit = { symbol: 'KB', storedValuePerUnit: 1000, maxFractionDigits: 0 };
const MEGABYTE: Unit = { symbol: 'MB', storedValuePerUnit: 1_000_000, maxFractionDigits: 1 };

interface NumberOptions {
  /** Shows exactly this many decimals. By default, trailing zeros are omitted. */
  fractionDigits?: number;
  /** Also shows the sign of a positive value. */
  isSigned?: boolean;
}

/** Every function takes a stored (metric) value and returns text in the user's units and locale. */
export interface QuantityFormatter {
  unitSystem: UnitSystem;
  units: DisplayUnits;
  speedUnit: Unit;
  /** Metres for a track distance such as 400 m, and otherwise `units.distance`. */
  getDistanceUnit: (distanceM: number) => Unit;
  /** `1,415`. Rounds to a whole number unless `fractionDigits` is given. */
  formatNumber: (value: number, options?: NumberOptions) => string;
  /** `1 set` or `3 sets`. `plural` defaults to `singular` with an s. */
  formatCount: (count: number, singular: string, plural?: string) => string;
  /** `82.5`, for a column whose header names the unit. */
  formatValue: (storedValue: number, unit: Unit, options?: NumberOptions) => string;
  /** `82.5 kg` */
  formatQuantity: (storedValue: number, unit: Unit, options?: NumberOptions) => string;
  formatWeight: (weightKg: number, options?: NumberOptions) => string;
  /** `400 m`, `5 km` or `3.11 mi` */
  formatDistance: (distanceM: number, options?: NumberOptions) => string;
  formatKcal: (kcal: number, options?: NumberOptions) => string;
  /** `45 s`, `52 min` or `7 h 24 min` */
  formatDuration: (durationSec: number) => string;
  /** `1:12` or `1:05:09` */
  formatStopwatch: (durationSec: number) => string;
  /** `5:08 /km`, or `– /km` for `null`. */
  formatPace: (paceSecPerKm: number | null) => string;
  /** `26.4`, for a column whose header names `speedUnit`. */
  formatSpeedValue: (paceSecPerKm: number | null) => string;
  /** `26.4 km/h`, `16.4 mph`, or `– km/h` for `null`. */
  formatSpeed: (paceSecPerKm: number | null) => string;
  /** `18 KB` or `2.4 MB`, and at least `1 KB`. */
  formatFileSize: (sizeBytes: number) => string;
}

export function convertPaceToKmPerHour(paceSecPerKm: number): number {
  return SECONDS_PER_HOUR / paceSecPerKm;
}

export function convertSpeedToSecPerKm(speedKmPerHour: number): number {
  return SECONDS_PER_HOUR / speedKmPerHour;
}

function joinWords(...words: (string | number)[]): string {
  return words.join(NO_BREAK_SPACE);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatDuration(durationSec: number): string {
  if (durationSec > 0 && durationSec < SECONDS_PER_MINUTE) {
    return joinWords(Math.round(durationSec), 's');
  }
  const totalMinutes = Math.round(durationSec / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return joinWords(minutes, 'min');
  return minutes === 0 ? joinWords(hours, 'h') : joinWords(hours, 'h', minutes, 'min');
}

function formatStopwatch(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const seconds = padTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
  if (hours === 0) return `${totalMinutes}:${seconds}`;
  return `${hours}:${padTwoDigits(totalMinutes % MINUTES_PER_HOUR)}:${seconds}`;
}

export function createQuantityFormatter(locale: string, unitSystem: UnitSystem): QuantityFormatter {
  const units = DISPLAY_UNITS[unitSystem];
  const speedUnit = SPEED_UNITS[unitSystem];
  // Constructing a NumberFormat is slow on Hermes.
  const getNumberFormat = memoize(
    (minimumFractionDigits: number) => new Intl.NumberFormat(locale, { minimumFractionDigits }),
  );

  function formatRounded(value: number, maxDigits: number, options: NumberOptions = {}): string {
    const magnitude = round(Math.abs(value), options.fractionDigits ?? maxDigits);
    const digits = getNumberFormat(options.fractionDigits ?? 0).format(magnitude);
    if (magnitude === 0) return digits;
    if (value < 0) return `${MINUS_SIGN}${digits}`;
    return options.isSigned ? `+${digits}` : digits;
  }

  function formatValue(storedValue: number, unit: Unit, options?: NumberOptions): string {
    return formatRounded(toDisplayValue(storedValue, unit), unit.maxFractionDigits, options);
  }

  function formatQuantity(storedValue: number, unit: Unit, options?: NumberOptions): string {
    return joinWords(formatValue(storedValue, unit, options), unit.symbol);
  }

  function getDistanceUnit(distanceM: number): Unit {
    // A distance that was typed in miles, such as 0.5, is not a whole number of metres.
    const isMetric = unitSystem === 'metric' || Number.isInteger(distanceM);
    return isMetric && distanceM < UNITS.kilometre.storedValuePerUnit
      ? UNITS.metre
      : units.distance;
  }

  function formatSpeedValue(paceSecPerKm: number | null): string {
    if (!paceSecPerKm) return UNKNOWN_VALUE;
    return formatValue(convertPaceToKmPerHour(paceSecPerKm), speedUnit, { fractionDigits: 1 });
  }

  return {
    unitSystem,
    units,
    speedUnit,
    getDistanceUnit,
    formatSpeedValue,
    formatValue,
    formatQuantity,
    formatDuration,
    formatStopwatch,
    formatNumber: (value, options) => formatRounded(value, 0, options),
    formatCount: (count, singular, plural = `${singular}s`) =>
      joinWords(formatRounded(count, 0), count === 1 ? singular : plural),
    formatWeight: (weightKg, options) => formatQuantity(weightKg, units.weight, options),
    formatKcal: (kcal, options) => formatQuantity(kcal, UNITS.kilocalorie, options),
    formatSpeed: (paceSecPerKm) => joinWords(formatSpeedValue(paceSecPerKm), speedUnit.symbol),
    formatDistance: (distanceM, options) =>
      formatQuantity(distanceM, options ? units.distance : getDistanceUnit(distanceM), options),
    formatFileSize: (sizeBytes) =>
      sizeBytes < MEGABYTE.storedValuePerUnit
        ? formatQuantity(Math.max(sizeBytes, KILOBYTE.storedValuePerUnit), KILOBYTE)
        : formatQuantity(sizeBytes, MEGABYTE),
    formatPace(paceSecPerKm) {
      const kilometresPerUnit = toDisplayValue(units.distance.storedValuePerUnit, UNITS.kilometre);
      const pace = paceSecPerKm ? formatStopwatch(paceSecPerKm * kilometresPerUnit) : UNKNOWN_VALUE;
      return joinWords(pace, `/${units.distance.symbol}`);
    },
  };
}
