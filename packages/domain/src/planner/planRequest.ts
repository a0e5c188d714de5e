import { z } from 'zod';

import { DAYS_PER_WEEK } from '../dates';
import { EQUIPMENT_TYPES } from '../exercises';

/** In the order of `getWeekdayIndex`. */
export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

const SESSION_TYPES = ['strength', 'run', 'ride', 'yoga'] as const;
export const STRENGTH_FOCUSES = [
  'fullBody',
  'upperBody',
  'lowerBody',
  'push',
  'pull',
  'core',
] as const;
export const ENDURANCE_FOCUSES = ['easy', 'tempo', 'intervals', 'long'] as const;
export const SESSION_DURATION_RANGE_MIN = { min: 10, max: 240 };

export const sessionDurationSchema = z
  .int()
  .min(SESSION_DURATION_RANGE_MIN.min)
  .max(SESSION_DURATION_RANGE_MIN.max);

const weekdaysSchema = z.array(z.enum(WEEKDAYS)).default([]);

export const sessionRequestSchema = z.object({
  type: z.enum(SESSION_TYPES),
  count: z.int().min(1).max(DAYS_PER_WEEK),
  weekdays: weekdaysSchema.describe('Days named for these sessions'),
  durationMin: sessionDurationSchema.nullable().default(null),
  // A focus that does not apply to `type` is ignored.
  focus: z
    .enum([...STRENGTH_FOCUSES, ...ENDURANCE_FOCUSES])
    .nullable()
    .default(null),
});

export const planOptionsSchema = z.object({
  period: z.enum(['next7Days', 'thisWeek', 'nextWeek']).default('next7Days'),
  excludedWeekdays: weekdaysSchema,
  equipment: z.array(z.enum(EQUIPMENT_TYPES)).default([]).describe('Empty for a full gym'),
});

export type Weekday = (typeof WEEKDAYS)[number];
export type StrengthFocus = (typeof STRENGTH_FOCUSES)[number];
export type EnduranceFocus = (typeof ENDURANCE_FOCUSES)[number];

export interface SessionRequest extends z.infer<typeof sessionRequestSchema> {
  /** The main part of a run or a ride. It takes precedence over `durationMin`. */
  distanceM: number | null;
}

export interface PlanRequest extends z.infer<typeof planOptionsSchema> {
  sessions: SessionRequest[];
}

/** One workout of a `SessionRequest`. */
export interface Session extends Omit<SessionRequest, 'count' | 'weekdays'> {
  weekday: Weekday | null;
}

/** A well-formed request that cannot be fulfilled. Its message is shown to the user. */
export class UnfulfillableRequestError extends Error {}
