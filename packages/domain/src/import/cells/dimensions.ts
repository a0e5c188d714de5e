import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_SECOND, SECONDS_PER_MINUTE } from '../../dates';
import { UNITS } from '../../units';
import { normalizeLabel, splitHeaderWords } from './text';

const POUNDS_PER_STONE = 14;
export const METRES_PER_YARD = 0.9144;
const METRES_PER_FOOT = 0.3048;
const KILOJOULES_PER_KCAL = 4.184;

/** A kind of quantity, and the units in which files write it. */
export interface Dimension {
  /** The stored value of 1 in a unit, by the unit's normalized name. */
  factorsByUnitName: ReadonlyMap<string, number>;
  /** Asked when a file states no unit. If it is `null`, such a value is in the stored unit. */
  questionId: 'weightUnit' | 'distanceUnit' | 'lengthUnit' | 'durationUnit' | null;
}

function createDimension(
  questionId: Dimension['questionId'],
  units: [factor: number, spaceSeparatedNames: string][],
): Dimension {
  const entries = units.flatMap(([factor, names]) =>
    names.split(' ').map((name) => [normalizeLabel(name), factor] as const),
  );
  return { questionId, factorsByUnitName: new Map(entries) };
}

export const WEIGHT = createDimension('weightUnit', [
  [1, 'kg kgs kilo kilos kilogram kilograms кг'],
  [UNITS.pound.storedValuePerUnit, 'lb lbs pound pounds'],
  [UNITS.pound.storedValuePerUnit * POUNDS_PER_STONE, 'st stone stones'],
]);

export const DISTANCE = createDimension('distanceUnit', [
  [1, 'm meter meters metre metres metros metri м'],
  [UNITS.kilometre.storedValuePerUnit, 'k km kms kilometer kilometers kilometre kilometres км'],
  [UNITS.mile.storedValuePerUnit, 'mi mile miles'],
  [METRES_PER_YARD, 'yd yds yard yards'],
  [METRES_PER_FOOT, 'ft foot feet'],
]);

export const LENGTH = createDimension('lengthUnit', [
  [1, 'cm centimeters centimetres см'],
  [UNITS.inch.storedValuePerUnit, 'in inch inches'],
]);

export const DURATION = createDimension('durationUnit', [
  [1 / MS_PER_SECOND, 'ms milliseconds'],
  [1, 's sec secs second seconds sek sekunden secondes seg segundos sn с сек 秒 초'],
  [SECONDS_PER_MINUTE, 'm min mins minute minutes minuten minutos mn dk м мин хв 分 分钟 分鐘 분'],
  [
    SECONDS_PER_MINUTE * MINUTES_PER_HOUR,
    'h hr hrs hour hours std stunden heures horas u t tim godz sa ч год 時間 小时 小時 시간',
  ],
  [MS_PER_DAY / MS_PER_SECOND, 'd days'],
]);

export const ENERGY = createDimension(null, [
  [1, 'kcal cal cals'],
  [1 / KILOJOULES_PER_KCAL, 'kj kilojoule kilojoules'],
]);

export const NUTRIENT_MASS = createDimension(null, [[1, 'g gram grams г']]);
export const PERCENTAGE = createDimension(null, [[1, '% percent']]);
export const COUNT = createDimension(null, [[1, 'rep reps x each']]);

/** Returns the factor of the last word of `header` that names a unit, as in `Dist_km`. */
export function findHeaderFactor(header: string, dimension: Dimension): number | undefined {
  return splitHeaderWords(header)
    .map((word) => dimension.factorsByUnitName.get(word))
    .findLast((factor) => factor !== undefined);
}

export function isUnitName(normalizedWord: string): boolean {
  return [WEIGHT, DISTANCE, LENGTH, DURATION, ENERGY, NUTRIENT_MASS, PERCENTAGE].some(
    ({ factorsByUnitName }) => factorsByUnitName.has(normalizedWord),
  );
}
