import {
  BODY_FAT_RANGE_PCT,
  BODY_WEIGHT_RANGE_KG,
  WAIST_RANGE_CM,
} from '@workout-meal-log/domain/body';
import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { computePace } from '@workout-meal-log/domain/routes';
import {
  createRangeSchema,
  type DisplayUnits,
  UNITS,
  type ValueRange,
} from '@workout-meal-log/domain/units';
import { DISTANCE_RANGE_M, LOAD_RANGE_KG } from '@workout-meal-log/domain/workouts';
import { z } from 'zod';

import { parseQuantity } from '../../logTools';

const DIMENSIONS = {
  weight: { examples: '"80 kg" or "176 lb"', storedUnit: UNITS.kilogram },
  length: { examples: '"84 cm" or "33 in"', storedUnit: UNITS.centimetre },
  distance: { examples: '"5 km", "3.1 mi" or "400 m"', storedUnit: UNITS.metre },
};

const PACE_PATTERN = /^(\d{1,2}):([0-5]\d) ?(?:min)?\/(km|mi)$/;
const PACE_FORMAT = 'a pace such as "5:30/km" or "8:50/mi"';

/** Parses text into the stored (metric) value. The unit is required, so that it is never guessed. */
function createQuantitySchema(
  dimension: keyof DisplayUnits,
  { min, max }: ValueRange,
): z.ZodType<number, string> {
  const { examples, storedUnit } = DIMENSIONS[dimension];
  const formatError = `Expected text with a number and its unit, such as ${examples}`;
  const rangeError = `Expected ${min} to ${max} ${storedUnit.symbol}`;
  return z
    .string(formatError)
    .transform((text) => parseQuantity(text, dimension))
    .pipe(z.number(formatError).min(min, rangeError).max(max, rangeError))
    .describe(`With its unit, such as ${examples}`);
}

export const loadSchema = createQuantitySchema('weight', LOAD_RANGE_KG);
export const distanceSchema = createQuantitySchema('distance', DISTANCE_RANGE_M);
export const bodyWeightSchema = createQuantitySchema('weight', BODY_WEIGHT_RANGE_KG);
export const waistSchema = createQuantitySchema('length', WAIST_RANGE_CM);
export const bodyFatSchema = createRangeSchema(BODY_FAT_RANGE_PCT).describe('18.5 means 18.5%');

function parsePaceSecPerKm(text: string): number | null {
  const [, minutes, seconds, unitSymbol] = PACE_PATTERN.exec(text) ?? [];
  if (unitSymbol === undefined) return null;
  const durationSec = Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
  return computePace(durationSec, parseQuantity(`1 ${unitSymbol}`, 'distance'));
}

export const paceSchema = z
  .string(`Expected ${PACE_FORMAT}`)
  .transform(parsePaceSecPerKm)
  .pipe(z.number(`Expected ${PACE_FORMAT}`))
  .describe(`For a run or ride: ${PACE_FORMAT}`);
