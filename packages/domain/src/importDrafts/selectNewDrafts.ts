import { uniq } from 'es-toolkit';

import { type ChangeDraft, listDraftedRows } from '../changes';
import { draftNewBodyMetrics } from './draftNewBodyMetrics';
import { draftNewNights } from './draftNewNights';
import { draftNewWorkouts } from './draftNewWorkouts';
import type { ImportLogReader } from './ImportLogReader';

interface NewDrafts {
  /** The updates among them complete a plan, add sets to a logged workout or replace a night. */
  drafts: ChangeDraft[];
  /** The number of entries that were left out because the log has them. */
  loggedCount: number;
}

async function omitStoredRows(
  drafts: ChangeDraft[],
  reader: ImportLogReader,
): Promise<ChangeDraft[]> {
  let remainingDrafts = drafts;
  for (const entity of uniq(drafts.map((draft) => draft.entity))) {
    const ids = drafts.filter((draft) => draft.entity === entity).map(({ entityId }) => entityId);
    const storedIds = new Set(await reader.readStoredIds(entity, ids));
    remainingDrafts = remainingDrafts.filter(
      (draft) => draft.entity !== entity || !storedIds.has(draft.entityId),
    );
  }
  return remainingDrafts;
}

/** Reduces `fileDrafts`, which create every entry of a file, to what is new to the log. */
export async function selectNewDrafts(
  fileDrafts: ChangeDraft[],
  reader: ImportLogReader,
): Promise<NewDrafts> {
  const nights = listDraftedRows(fileDrafts, 'sleepNight');
  const otherDrafts = fileDrafts.filter(({ entity }) => entity !== 'sleepNight');
  const unknownDrafts = await omitStoredRows(otherDrafts, reader);
  const workouts = listDraftedRows(unknownDrafts, 'workout');
  const metrics = listDraftedRows(unknownDrafts, 'bodyMetric');
  const workoutDrafts = await draftNewWorkouts(workouts, reader);
  const drafts = [
    ...unknownDrafts.filter(({ entity }) => entity !== 'workout' && entity !== 'bodyMetric'),
    ...workoutDrafts,
    ...(await draftNewBodyMetrics(metrics, reader)),
    ...(await draftNewNights(nights, reader)),
  ];

  const completedPlanCount = listDraftedRows(workoutDrafts, 'plannedWorkout').length;
  return { drafts, loggedCount: fileDrafts.length - (drafts.length - completedPlanCount) };
}
