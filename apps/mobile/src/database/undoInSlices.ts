import { getRowKey } from '@workout-meal-log/domain/changes';
import { isEqual, uniqBy } from 'es-toolkit';

import { readChange, type StoredChange } from './changeLog';
import { commitInSlices } from './commitInSlices';
import type { Log } from './Log';
import { processInSlices, scaleProgress, type SliceOptions } from './processInSlices';
import { readRow } from './rows';
import { createUndoPlanner, draftUndoPlan, type UndoPlan } from './undoPlan';

const READ_PROGRESS = { start: 0, end: 0.3 };
const WRITE_PROGRESS = { start: READ_PROGRESS.end, end: 1 };

type ChangeKey = Pick<StoredChange, 'id'>;

function readChanges({ database }: Log, keys: ChangeKey[]): StoredChange[] {
  return keys.flatMap(({ id }) => readChange(database, id) ?? []);
}

/** Like `undoChanges`, for any number of changes. `keys` is oldest first. */
export async function undoInSlices(
  log: Log,
  keys: ChangeKey[],
  options: SliceOptions = {},
): Promise<UndoPlan> {
  const planner = createUndoPlanner(log.database);
  await processInSlices(
    [...keys].reverse(),
    (slice) => planner.checkChanges(readChanges(log, slice)),
    scaleProgress(options, READ_PROGRESS),
  );

  const plan = planner.getPlan();
  if (plan.blockedChanges.length === 0) {
    await commitInSlices(log, draftUndoPlan(plan), 'user', scaleProgress(options, WRITE_PROGRESS));
  }
  return plan;
}

/** Commits undone changes again. Writes nothing and returns `false` when a row has changed since. */
export async function redoInSlices(
  log: Log,
  keys: ChangeKey[],
  options: SliceOptions = {},
): Promise<boolean> {
  const changes: StoredChange[] = [];
  await processInSlices(
    keys,
    (slice) => changes.push(...readChanges(log, slice)),
    scaleProgress(options, READ_PROGRESS),
  );

  const appliedChanges = changes.filter(({ status }) => status !== 'rejected');
  const areRowsUnchanged = uniqBy(appliedChanges, getRowKey).every(({ entity, entityId, before }) =>
    isEqual(readRow(log.database, entity, entityId), before),
  );
  if (areRowsUnchanged) {
    await commitInSlices(log, appliedChanges, 'user', scaleProgress(options, WRITE_PROGRESS));
  }
  return areRowsUnchanged;
}
