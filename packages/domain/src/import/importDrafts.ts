import { countBy, sumBy } from 'es-toolkit';

import { type ChangeDraft, draftCreate, type EntityName } from '../changes';
import type { DateRange } from '../dates';
import type { SetLog } from '../workouts';
import type { ImportPreview } from './previewImport';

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

export function summarizeDrafts(drafts: readonly ChangeDraft[]): ImportSummary {
  return {
    countsByEntity: countBy(drafts, ({ entity }) => entity),
    setCount: sumBy(drafts, (draft) => listSets(draft).length),
    dateRange: findDateRange(drafts),
  };
}

/** Removes the entries whose ids the log has, and the new exercises that only they used. */
export function excludeStoredRows(
  preview: ImportPreview,
  storedIds: ReadonlySet<string>,
): ImportPreview {
  const drafts = preview.drafts.filter(({ entityId }) => !storedIds.has(entityId));
  if (drafts.length === preview.drafts.length) return preview;

  const setCounts = countBy(drafts.flatMap(listSets), ({ exerciseId }) => exerciseId);
  const unmatchedExercises = preview.unmatchedExercises
    .map((unmatched) => ({ ...unmatched, setCount: setCounts[unmatched.exercise.id] ?? 0 }))
    .filter(({ setCount }) => setCount > 0);
  return { ...preview, drafts, unmatchedExercises };
}

function applyExerciseMatches(draft: ChangeDraft, matches: ExerciseMatches): ChangeDraft {
  const workout = isDraftOf(draft, 'workout') ? draft.after : null;
  if (!workout?.sets.some(({ exerciseId }) => exerciseId in matches)) return draft;
  const sets = workout.sets.map((set) => ({
    ...set,
    exerciseId: matches[set.exerciseId] ?? set.exerciseId,
  }));
  return draftCreate('workout', { ...workout, sets });
}

/** Returns everything to commit: the exercises that stay unmatched, then the entries. */
export function createImportDrafts(
  { drafts, unmatchedExercises }: ImportPreview,
  exerciseMatches: ExerciseMatches,
): ChangeDraft[] {
  const exerciseDrafts = unmatchedExercises
    .filter(({ exercise }) => !(exercise.id in exerciseMatches))
    .map(({ exercise }) => draftCreate('customExercise', exercise));
  return [
    ...exerciseDrafts,
    ...drafts.map((draft) => applyExerciseMatches(draft, exerciseMatches)),
  ];
}
