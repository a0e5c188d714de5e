import { BODY_FAT_RANGE_PCT, BODY_WEIGHT_RANGE_KG, WAIST_RANGE_CM } from '../../body';
import { MS_PER_DAY, MS_PER_SECOND } from '../../dates';
import { ENERGY_RANGE_KCAL, MACRO_RANGE_G } from '../../nutrition';
import {
  DISTANCE_RANGE_M,
  DURATION_RANGE_SEC,
  LOAD_RANGE_KG,
  REPS_RANGE,
  RPE_RANGE,
} from '../../workouts';
import {
  COUNT,
  DISTANCE,
  DURATION,
  ENERGY,
  LENGTH,
  NUTRIENT_MASS,
  PERCENTAGE,
  WEIGHT,
} from '../cells/dimensions';
import type { QuantityRule } from '../cells/RowReader';

export const QUANTITY_RULES = {
  // Some apps write assistance as a negative weight.
  signedLoad: {
    dimension: WEIGHT,
    range: { min: -LOAD_RANGE_KG.max, max: LOAD_RANGE_KG.max },
    unitField: 'weightUnit',
  },
  reps: { dimension: COUNT, range: REPS_RANGE },
  setCount: { dimension: COUNT, range: { min: 1, max: 50 } },
  rpe: { dimension: COUNT, range: RPE_RANGE },
  duration: { dimension: DURATION, range: DURATION_RANGE_SEC },
  distance: { dimension: DISTANCE, range: DISTANCE_RANGE_M, unitField: 'distanceUnit' },
  energy: { dimension: ENERGY, range: ENERGY_RANGE_KCAL },
  // Cronometer writes burned energy as a negative number.
  signedEnergy: {
    dimension: ENERGY,
    range: { min: -ENERGY_RANGE_KCAL.max, max: ENERGY_RANGE_KCAL.max },
  },
  macro: { dimension: NUTRIENT_MASS, range: MACRO_RANGE_G },
  bodyWeight: { dimension: WEIGHT, range: BODY_WEIGHT_RANGE_KG, unitField: 'unit' },
  fatMass: { dimension: WEIGHT, range: { ...BODY_WEIGHT_RANGE_KG, min: 0 }, unitField: 'unit' },
  bodyFat: { dimension: PERCENTAGE, range: BODY_FAT_RANGE_PCT },
  waist: { dimension: LENGTH, range: WAIST_RANGE_CM },
  sleepDuration: { dimension: DURATION, range: { min: 0, max: MS_PER_DAY / MS_PER_SECOND } },
} satisfies Record<string, QuantityRule>;
