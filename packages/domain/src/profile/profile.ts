import { z } from 'zod';

import { BODY_WEIGHT_RANGE_KG } from '../body';
import { deriveId } from '../fields';
import { createRangeSchema, UNIT_SYSTEMS } from '../units';

/** An account has one profile, so every device uses this id for it. */
export const PROFILE_ID = deriveId('profile');

// Only the syntax is checked. Devices know different zone names, and a profile that one phone
// cannot parse would fail every pull on it.
const TIME_ZONE_PATTERN = /^[A-Za-z][\w+/-]{1,63}$/;

export const SEXES = ['male', 'female'] as const;
export const GOALS = ['lose', 'maintain', 'gain'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active', 'veryActive'] as const;
export const TARGET_MODES = ['fixed', 'followWeight'] as const;

export const HEIGHT_RANGE_CM = { min: 90, max: 250 };
export const PACE_RANGE_KG_PER_WEEK = { min: 0, max: 1 };
export const BIRTH_YEAR_RANGE = { min: 1900, max: 2200 };

export const profileSchema = z.object({
  id: z.literal(PROFILE_ID),
  units: z.enum(UNIT_SYSTEMS),
  /** Selects the calorie formula and floor. */
  sex: z.enum(SEXES),
  /** Selects the exercise figure only. */
  figure: z.enum(SEXES),
  heightCm: createRangeSchema(HEIGHT_RANGE_CM),
  birthYear: createRangeSchema(BIRTH_YEAR_RANGE).int(),
  /** The weight given at onboarding. It is not a weigh-in. */
  startWeightKg: createRangeSchema(BODY_WEIGHT_RANGE_KG),
  goal: z.enum(GOALS),
  /** Unsigned; `goal` gives the direction. */
  paceKgPerWeek: createRangeSchema(PACE_RANGE_KG_PER_WEEK),
  activity: z.enum(ACTIVITY_LEVELS),
  targetMode: z.enum(TARGET_MODES),
  timeZone: z.string().regex(TIME_ZONE_PATTERN, 'Expected an IANA time zone'),
});

export type Profile = z.infer<typeof profileSchema>;
