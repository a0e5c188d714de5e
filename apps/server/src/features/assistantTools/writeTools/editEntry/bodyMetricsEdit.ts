import { draftSave } from '@workout-meal-log/domain/changes';
import { z } from 'zod';

import { requireMeasurement, type UserLog } from '../../../logTools';
import type { Write } from '../../assistantTool';
import { loggedDateSchema, timeSchema } from '../../inputs/dateInput';
import { requireEntry } from '../../inputs/idInput';
import { bodyFatSchema, bodyWeightSchema, waistSchema } from '../../inputs/quantityInput';
import { createBodyMetricView } from '../../views/entryViews';
import { moveEntry } from './moveEntry';

export const bodyMetricsEditSchema = z
  .strictObject({
    weight: bodyWeightSchema.nullable(),
    waist: waistSchema.nullable(),
    bodyFatPct: bodyFatSchema.nullable(),
    date: loggedDateSchema,
    time: timeSchema,
  })
  .partial();

export async function draftBodyMetricsEdit(
  log: UserLog,
  id: string,
  edit: z.infer<typeof bodyMetricsEditSchema>,
): Promise<Write> {
  const before = await requireEntry(log, 'bodyMetric', id);
  const { date, instant } = moveEntry({ date: before.date, instant: before.measuredAt }, edit, log);
  const { weight = before.weightKg, waist = before.waistCm, bodyFatPct = before.bodyFatPct } = edit;
  const after = requireMeasurement({
    ...before,
    date,
    measuredAt: instant,
    weightKg: weight,
    waistCm: waist,
    bodyFatPct,
  });
  return {
    drafts: [draftSave('bodyMetric', before, after)],
    result: { bodyMetrics: createBodyMetricView(after, log) },
  };
}
