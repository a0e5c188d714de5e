import { uniq } from 'es-toolkit';

import { type ChangeDraft, type EntityName, listDraftedRows } from '../changes';
import { draftNewBodyMetrics } from './draftNewBodyMetrics';
import { draftNewFoodEntries } from './draftNewFoodEntries';
import { draftNewNights } from './draftNewNights';
import { draftNewWorkouts } from './draftNewWorkouts';
import type { ImportLogReader } from './ImportLogReader';

/** Another source can have logged one of these under another id. */
const COMPARED_ENTITIES: EntityName[] = ['workout', 'foodEntry', 'bodyMetric'];

interface NewDrafts {
  /**
   * An update completes a plan, adds sets to a logged workout or replaces a night. A delete removes
   * a food total that the new entries replace.
   */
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
  const foodEntries = listDraftedRows(unknownDrafts, 'foodEntry');
  const metrics = listDraftedRows(unknownDrafts, 'bodyMetric');
  const workoutDrafts = await draftNewWorkouts(workouts, reader);
  const drafts = [
    ...unknownDrafts.filter(({ entity }) => !COMPARED_ENTITIES.includes(entity)),
    ...workoutDrafts,
    ...(await draftNewFoodEntries(foodEntries, reader)),
    ...(await draftNewBodyMetrics(metrics, reader)),
    ...(await draftNewNights(nights, reader)),
  ];

  const completedPlanCount = listDraftedRows(workoutDrafts, 'plannedWorkout').length;
  const deletedTotalCount = drafts.filter(({ operation }) => operation === 'delete').length;
  const newEntryCount = drafts.length - completedPlanCount - deletedTotalCount;
  return { drafts, loggedCount: fileDrafts.length - newEntryCount };
}
