import { type DisplayUnits, type Unit, UNITS } from '@workout-meal-log/domain/units';

/** The measurements other than the weight. */
export type MeasurementName = 'waist' | 'bodyFat';

interface MeasurementType {
  label: string;
  column: 'waistCm' | 'bodyFatPct';
  unit: Unit;
}

export function getMeasurementType(name: MeasurementName, units: DisplayUnits): MeasurementType {
  return name === 'waist'
    ? { label: 'Waist', column: 'waistCm', unit: units.length }
    : { label: 'Body fat', column: 'bodyFatPct', unit: UNITS.percent };
}
