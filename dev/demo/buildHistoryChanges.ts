import { randomUUID } from 'node:crypto';

import { type Change, changeSchema } from '@workout-meal-log/domain/changes';
import { sortBy } from 'es-toolkit';

import { createDemoContext, type DemoBatch, type DemoClock, type DemoContext } from './DemoContext';

type HistoryBuilder = (context: DemoContext) => DemoBatch[];

function createChanges({ drafts, ...batch }: DemoBatch): Change[] {
  const batchId = randomUUID();
  return drafts.map((draft) =>
    changeSchema.parse({ ...draft, ...batch, batchId, id: randomUUID() }),
  );
}

/** Returns the changes of all `builders` up to `clock.now`, oldest first. */
export function buildHistoryChanges(
  builders: HistoryBuilder[],
  clock: DemoClock,
  dayCount?: number,
): Change[] {
  // Each builder has its own random generator, so editing one does not alter the others.
  const batches = builders.flatMap((buildHistory) =>
    buildHistory(createDemoContext(clock, dayCount)),
  );
  const pastBatches = batches.filter(({ createdAt }) => createdAt <= clock.now);
  return sortBy(pastBatches, ['createdAt']).flatMap(createChanges);
}
