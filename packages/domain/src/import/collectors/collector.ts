import { type ChangeDraft, draftCreate, type EntityName, type RowByEntity } from '../../changes';
import type { CustomExercise } from '../../exercises';
import type { RowReader } from '../cells/RowReader';
import type { TimestampResolver } from '../cells/timestamps';
import type { UnmatchedExercise } from '../exercises/resolveExercises';
import type { Preset } from '../presets/preset';
import type { ImportAnswers } from '../questions';
import type { ImportReport } from '../report';
import { type ImportTask, mapInSlices } from '../task';

export type RowOutcome =
  | { status: 'imported' }
  | { status: 'ignored'; reason: string }
  | { status: 'unreadable'; cause: string };

export interface CollectedEntries {
  /** One create for each entry. Every row passes its schema. */
  drafts: ChangeDraft[];
  /** The new exercises that sets in `drafts` refer to, most used first. */
  unmatchedExercises: UnmatchedExercise[];
}

/** Turns the rows of one kind of file into entries. */
export interface Collector {
  addRow: (row: RowReader) => RowOutcome;
  /** Runs once, after the last row. */
  finishEntries: () => ImportTask<CollectedEntries>;
}

export interface CollectorContext extends TimestampResolver {
  preset: Preset | null;
  answers: ImportAnswers;
  customExercises: readonly CustomExercise[];
  report: ImportReport;
}

export const IMPORTED: RowOutcome = { status: 'imported' };
export const MISSING_DATE: RowOutcome = { status: 'unreadable', cause: 'This row has no date.' };
export const DELETED: RowOutcome = { status: 'ignored', reason: 'Deleted entries' };

export function* draftEntries<Entity extends EntityName>(
  entity: Entity,
  rows: RowByEntity[Entity][],
): ImportTask<CollectedEntries> {
  const drafts = yield* mapInSlices(rows, (row) => draftCreate(entity, row));
  return { drafts, unmatchedExercises: [] };
}
