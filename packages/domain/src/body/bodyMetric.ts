import { z } from 'zod';

import { instantSchema, localDateSchema } from '../dates';
import { idSchema } from '../fields';
import { createRangeSchema } from '../units';

export const BODY_WEIGHT_RANGE_KG = { min: 20, max: 500 };
export const WAIST_RANGE_CM = { min: 30, max: 300 };
export const BODY_FAT_RANGE_PCT = { min: 1, max: 75 };

export const BODY_METRIC_SOURCES = ['app', 'health', 'import', 'assistant'] as const;

export const bodyMetricSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  measuredAt: instantSchema,
  weightKg: createRangeSchema(BODY_WEIGHT_RANGE_KG).nullable(),
  waistCm: createRangeSchema(WAIST_RANGE_CM).nullable(),
  bodyFatPct: createRangeSchema(BODY_FAT_RANGE_PCT).nullable(),
  source: z.enum(BODY_METRIC_SOURCES),
});

export type BodyMetric = z.infer<typeof bodyMetricSchema>;
