import { randomUUID } from 'node:crypto';

import { draftCreate } from '@workout-meal-log/domain/changes';
import { moveToDate, toInstant } from '@workout-meal-log/domain/dates';
import { z } from 'zod';

import { requireMeasurement, resolveLoggedDay } from '../../logTools';
import { defineWriteTool } from '../assistantTool';
import { loggedDateSchema, timeSchema } from '../inputs/dateInput';
import { bodyFatSchema, bodyWeightSchema, waistSchema } from '../inputs/quantityInput';
import { createBodyMetricView } from '../views/entryViews';

export const logBodyMetricsTool = defineWriteTool({
  name: 'log_body_metrics',
  title: 'Log weight or measurements',
  description: 'Logs one measurement of body weight, waist or body fat. Give at least one of them.',
  isDestructive: false,
  inputSchema: z.strictObject({
    weight: bodyWeightSchema.optional(),
    waist: waistSchema.optional(),
    bodyFatPct: bodyFatSchema.optional(),
    date: loggedDateSchema.default('today'),
    time: timeSchema.optional(),
  }),
  draft({ time, ...input }, log) {
    const { now, today, timeZone } = log;
    const date = resolveLoggedDay(input.date, today);
    const metric = requireMeasurement({
      id: randomUUID(),
      date,
      measuredAt: time ? toInstant({ date, time }, timeZone) : moveToDate(now, date, timeZone),
      weightKg: input.weight ?? null,
      waistCm: input.waist ?? null,
      bodyFatPct: input.bodyFatPct ?? null,
      source: 'assistant',
    });
    return {
      drafts: [draftCreate('bodyMetric', metric)],
      result: { bodyMetrics: createBodyMetricView(metric, log) },
    };
  },
});
