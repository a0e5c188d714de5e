const INCHES_PER_FOOT = 12;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** A unit in which a stored metric value is displayed and typed. */
export interface Unit {
  symbol: string;
  /** The stored value of 1 in this unit. */
  storedValuePerUnit: number;
  maxFractionDigits: number;
}

/** Both bounds are inclusive stored values. */
export interface ValueRange {
  min: number;
  max: number;
}

export const UNITS = {
  kilogram: { symbol: 'kg', storedValuePerUnit: 1, maxFractionDigits: 2 },
  pound: { symbol: 'lb', storedValuePerUnit: 0.45359237, maxFractionDigits: 1 },
  centimetre: { symbol: 'cm', storedValuePerUnit: 1, maxFractionDigits: 1 },
  inch: { symbol: 'in', storedValuePerUnit: 2.54, maxFractionDigits: 2 },
  foot: { symbol: 'ft', storedValuePerUnit: 30.48, maxFractionDigits: 0 },
  metre: { symbol: 'm', storedValuePerUnit: 1, maxFractionDigits: 0 },
  kilometre: { symbol: 'km', storedValuePerUnit: 1000, maxFractionDigits: 2 },
  mile: { symbol: 'mi', storedValuePerUnit: 1609.344, maxFractionDigits: 2 },
  gram: { symbol: 'g', storedValuePerUnit: 1, maxFractionDigits: 1 },
  kilocalorie: { symbol: 'kcal', storedValuePerUnit: 1, maxFractionDigits: 0 },
  minute: { symbol: 'min', storedValuePerUnit: 60, maxFractionDigits: 0 },
  percent: { symbol: '%', storedValuePerUnit: 1, maxFractionDigits: 1 },
} satisfies Record<string, Unit>;

/** Weights are stored in kilograms, lengths in centimetres and distances in metres. */
export interface DisplayUnits {
  weight: Unit;
  length: Unit;
  distance: Unit;
}

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: { weight: UNITS.kilogram, length: UNITS.centimetre, distance: UNITS.kilometre },
  imperial: { weight: UNITS.pound, length: UNITS.inch, distance: UNITS.mile },
};

export function toStoredValue(displayValue: number, unit: Unit): number {
  return displayValue * unit.storedValuePerUnit;
}

export function toDisplayValue(storedValue: number, unit: Unit): number {
  return storedValue / unit.storedValuePerUnit;
}

/** Rounds to the nearest inch. */
export function toFeetAndInches(lengthCm: number): { feet: number; inches: number } {
  const totalInches = Math.round(toDisplayValue(lengthCm, UNITS.inch));
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
