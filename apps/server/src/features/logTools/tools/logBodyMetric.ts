import { randomUUID } from 'node:crypto';

import type { BodyMetric } from '@workout-meal-log/domain/body';
import { moveToDate } from '@workout-meal-log/domain/dates';
import { z } from 'zod';

import { daySchema, resolveLoggedDay } from '../dayInput';
import { createReply, defineTool, ToolInputError } from '../logTool';
import { createQuantitySchema, resolveQuantity } from '../quantityInput';

export function requireMeasurement(metric: BodyMetric): BodyMetric {
  if (metric.weightKg === null && metric.waistCm === null && metric.bodyFatPct === null) {
    throw new ToolInputError('One of weight, waist and bodyFatPct is required');
  }
  return metric;
}

export const logBodyMetricTool = defineTool({
  name: 'logBodyMetric',
  description: 'Propose an entry for body weight, waist or body fat.',
  inputSchema: z.object({
    weight: createQuantitySchema('80 kg'),
    waist: createQuantitySchema('84 cm'),
    bodyFatPct: z.number().nullable().default(null),
    day: daySchema,
  }),
  run({ weight, waist, bodyFatPct, day }, context) {
    const date = resolveLoggedDay(day, context.today);
    const bodyMetric = requireMeasurement({
      id: randomUUID(),
      date,
      measuredAt: moveToDate(context.now, date, context.timeZone),
      weightKg: resolveQuantity(weight, 'weight', context.units),
      waistCm: resolveQuantity(waist, 'length', context.units),
      bodyFatPct,
      source: 'app',
    });
    return createReply('Here’s your measurement, ready to add.', {
      id: randomUUID(),
      kind: 'bodyMetric',
      bodyMetric,
    });
  },
});
