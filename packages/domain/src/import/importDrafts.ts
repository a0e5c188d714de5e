import { countBy, sumBy } from 'es-toolkit';

import { type ChangeDraft, draftCreate, type EntityName } from '../changes';
import type { DateRange } from '../dates';
import type { SetLog } from '../workouts';
import type { CollectedEntries } from './collectors/collector';
import type { UnmatchedExercise } from './exercises/resolveExercises';

export interface ImportSummary {
  countsByEntity: Partial<Record<EntityName, number>>;
  setCount: number;
  /** `null` when no row has a date. */
  dateRange: DateRange | null;
}

/** The id of the exercise that the user chose, by the id of an unmatched exercise. */
export type ExerciseMatches = Record<string, string>;

export function isDraftOf<Entity extends EntityName>(
  draft: ChangeDraft,
  entity: Entity,
): draft is ChangeDraft<Entity> {
  return draft.entity === entity;
}

function listSets(draft: ChangeDraft): SetLog[] {
  return isDraftOf(draft, 'workout') ? (draft.after?.sets ?? []) : [];
}

function findDateRange(drafts: readonly ChangeDraft[]): DateRange | null {
  const dates = drafts.flatMap(({ after }) => (after && 'date' in after ? [after.date] : []));
  if (dates.length === 0) return null;
  return {
    firstDate: dates.reduce((first, date) => (date < first ? date : first)),
    lastDate: dates.reduce((last, date) => (date > last ? date : last)),
  };
}

/** An import also completes planned workouts, and deletes the food totals that it replaces. */
function isFileEntry({ entity, operation }: ChangeDraft): boolean {
  return entity === 'plannedWorkout' ? operation === 'create' : operation !== 'delete';
}

export function summarizeDrafts(allDrafts: readonly ChangeDraft[]): ImportSummary {
  const drafts = allDrafts.filter(isFileEntry);
  return {
    countsByEntity: countBy(drafts, ({ entity }) => entity),
    setCount: sumBy(drafts, (draft) => listSets(draft).length),
    dateRange: findDateRange(drafts),
  };
}

/** `countBy` would need one list of all sets, which is slow to build for a large file. */
function countSetsByExercise(drafts: ChangeDraft[]): Map<string, number> {
  const setCounts = new Map<string, number>();
  for (const draft of drafts) {
    for (const { exerciseId } of listSets(draft)) {
      setCounts.set(exerciseId, (setCounts.get(exerciseId) ?? 0) + 1);
    }
  }
  return setCounts;
}

/** Returns the unmatched exercises that `drafts` still uses after logged entries were removed. */
export function listUsedUnmatchedExercises({
  drafts,
  unmatchedExercises,
}: CollectedEntries): UnmatchedExercise[] {
  if (unmatchedExercises.length === 0) return [];
  const setCounts = countSetsByExercise(drafts);
  return unmatchedExercises
    .map((unmatched) => ({ ...unmatched, setCount: setCounts.get(unmatched.exercise.id) ?? 0 }))
    .filter(({ setCount }) => setCount > 0);
}

function applyExerciseMatches(draft: ChangeDraft, matches: ExerciseMatches): ChangeDraft {
  const workout = isDraftOf(draft, 'workout') ? draft.after : null;
  if (!workout?.sets.some(({ exerciseId }) => exerciseId in matches)) return draft;
  const sets = workout.sets.map((set) => ({
    ...set,
    exerciseId: matches[set.exerciseId] ?? set.exerciseId,
  }));
  return { ...draft, after: { ...workout, sets } };
}

/** Returns everything to commit: the exercises that stay unmatched, then the entries. */
export function createImportDrafts(
  { drafts, unmatchedExercises }: CollectedEntries,
  exerciseMatches: ExerciseMatches,
): ChangeDraft[] {
  const exerciseDrafts = listUsedUnmatchedExercises({ drafts, unmatchedExercises })
    .filter(({ exercise }) => !(exercise.id in exerciseMatches))
    .map(({ exercise }) => draftCreate('customExercise', exercise));
  return [
    ...exerciseDrafts,
    ...drafts.map((draft) => applyExerciseMatches(draft, exerciseMatches)),
  ];
}
