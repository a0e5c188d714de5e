import { type ChangeDraft, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { deriveDailyTargetId } from '@workout-meal-log/domain/targets';

import type { Log } from '../../database/Log';
import { readRow } from '../../database/rows';
import { getLocalNow } from '../../services/Clock';
import { readTargetsAfter } from './targetQueries';

/** Sets the target from today on. It updates today's row for `reason` if there is one. */
export function draftTodayTarget(
  { database, clock }: Log,
  nutrients: Nutrients,
  reason: 'formula' | 'manual',
): ChangeDraft {
  const { date } = getLocalNow(clock);
  const id = deriveDailyTargetId(date, reason);
  const target = { ...nutrients, id, date, setAt: clock.getNow(), reason, adjustment: null };
  return draftSave('dailyTarget', readRow(database, 'dailyTarget', id), target);
}

/** Also deletes later targets, which a phone with a fast clock set before this decision. */
export function draftTargetReplacement(
  log: Log,
  nutrients: Nutrients,
  reason: 'formula' | 'manual',
): ChangeDraft[] {
  const draft = draftTodayTarget(log, nutrients, reason);
  const laterTargets = readTargetsAfter(
    log.database,
    getLocalNow(log.clock).date,
    log.clock.getNow(),
  );
  const outdatedTargets = laterTargets.filter(({ id }) => id !== draft.entityId);
  return [draft, ...outdatedTargets.map((target) => draftDelete('dailyTarget', target))];
}
