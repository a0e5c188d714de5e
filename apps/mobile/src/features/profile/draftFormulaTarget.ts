import { type ChangeDraft, draftSave } from '@workout-meal-log/domain/changes';
import {
  computeFormulaTarget,
  deriveDailyTargetId,
  type TargetInputs,
} from '@workout-meal-log/domain/targets';

import type { Log } from '../../database/Log';
import { readRow } from '../../database/rows';

/** Drafts the formula's target from `inputs.date` on. Earlier days keep their targets. */
export function draftFormulaTarget({ database, clock }: Log, inputs: TargetInputs): ChangeDraft {
  const id = deriveDailyTargetId(inputs.date, 'formula');
  return draftSave('dailyTarget', readRow(database, 'dailyTarget', id), {
    ...computeFormulaTarget(inputs),
    id,
    date: inputs.date,
    setAt: clock.getNow(),
    reason: 'formula',
    adjustment: null,
  });
}
