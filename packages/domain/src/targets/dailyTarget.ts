import { z } from 'zod';

import { instantSchema, type LocalDate, localDateSchema } from '../dates';
import { deriveId, idSchema } from '../fields';
import { nutrientsSchema } from '../nutrition';

export const TARGET_REASONS = ['formula', 'manual', 'weeklyAdjust'] as const;

const ADJUSTMENT_LIMITS = [
  'weeklyChange',
  'formulaRange',
  'underage',
  'underweight',
  'floor',
] as const;

/** The inputs of a Monday adjustment. Rates are signed; a loss is negative. */
const adjustmentSchema = z.object({
  previousKcal: z.number(),
  paceKgPerWeek: z.number(),
  /** `null` when there were too few weigh-ins, and only a deficit restriction applied. */
  observedKgPerWeek: z.number().nullable(),
  /** The safety rule that determined the result. Absent when none did. */
  limit: z.enum(ADJUSTMENT_LIMITS).optional(),
});

/** Applies from `date` until the next target. Of two on one date, the later `setAt` wins. */
export const dailyTargetSchema = nutrientsSchema.extend({
  id: idSchema,
  date: localDateSchema,
  setAt: instantSchema,
  reason: z.enum(TARGET_REASONS),
  adjustment: adjustmentSchema.nullable(),
});

export type AdjustmentLimit = (typeof ADJUSTMENT_LIMITS)[number];
export type Adjustment = z.infer<typeof adjustmentSchema>;
export type DailyTarget = z.infer<typeof dailyTargetSchema>;

export function deriveDailyTargetId(date: LocalDate, reason: DailyTarget['reason']): string {
  return deriveId('dailyTarget', date, reason);
}
