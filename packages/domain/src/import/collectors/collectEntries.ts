import { uniq } from 'es-toolkit';

import type { CustomExercise } from '../../exercises';
import { createColumnParsers, type MappedTable } from '../cells/columnParsers';
import { isTotalLabel } from '../cells/keywords';
import { RowReader } from '../cells/RowReader';
import { createTimestampResolver } from '../cells/timestamps';
import type { ImportKind } from '../mapping/fields';
import { isPossibleSpreadsheet } from '../presets/preset';
import type { ImportAnswers } from '../questions';
import { addIgnoredRows, addProblem, createEmptyReport, type ImportReport } from '../report';
import { type ImportTask, SLICE_ROW_COUNT } from '../task';
import { createBodyCollector } from './bodyCollector';
import type { CollectedEntries, Collector, CollectorContext, RowOutcome } from './collector';
import { createExerciseLogCollector } from './exerciseLogCollector';
import { createFoodCollector } from './foodCollector';
import { createRowNormalizer } from './rowNormalizers';
import { createSleepCollector } from './sleepCollector';
import { createWorkoutCollector } from './workoutCollector';

const COLLECTOR_FACTORIES: Record<ImportKind, (context: CollectorContext) => Collector> = {
  sets: createExerciseLogCollector,
  workouts: createWorkoutCollector,
  food: createFoodCollector,
  body: createBodyCollector,
  sleep: createSleepCollector,
};

const NAME_FIELDS = ['exercise', 'activityType', 'foodName', 'meal'] as const;
const TOTAL_OR_HEADER: RowOutcome = {
  status: 'ignored',
  reason: 'Totals and repeated column names',
};

/** In an app's export, `Total` can be the name of a food. */
function checkTotalOrHeader(row: RowReader, { preset }: MappedTable): RowOutcome | null {
  if (!isPossibleSpreadsheet(preset)) return null;
  const isTotal = NAME_FIELDS.some((field) => isTotalLabel(row.readLabel(field)));
  return isTotal || row.repeatsHeader('date') ? TOTAL_OR_HEADER : null;
}

/** An unquoted delimiter or a stray quote may have moved values under the wrong headers. */
function checkAlignment(
  cells: string[],
  hasStrayQuote: boolean,
  columnCount: number,
): RowOutcome | null {
  if (cells.length === columnCount) return null;
  if (hasStrayQuote) {
    return { status: 'unreadable', cause: 'A stray quotation mark mixes up the values from here.' };
  }
  if (cells.slice(columnCount).join('').trim() === '') return null;
  return { status: 'unreadable', cause: 'This row has more values than the file has columns.' };
}

/** An unreadable cell explains a row that is not imported better than the outcome does. */
function reportRow(
  report: ImportReport,
  lineNumber: number,
  outcome: RowOutcome,
  causes: string[],
): void {
  if (causes.length > 0) {
    const isRowSkipped = outcome.status !== 'imported';
    addProblem(report, { lineNumber, cause: uniq(causes).join(' '), isRowSkipped });
  } else if (outcome.status === 'unreadable') {
    addProblem(report, { lineNumber, cause: outcome.cause, isRowSkipped: true });
  } else if (outcome.status === 'ignored') {
    addIgnoredRows(report, outcome.reason, 1);
  }
}

export function* collectEntries(
  table: MappedTable,
  answers: ImportAnswers,
  timeZone: string,
  customExercises: readonly CustomExercise[],
): ImportTask<CollectedEntries & ImportReport> {
  const { columns, rows, mapping, preset } = table;
  // An app's export is trusted when its rows have more cells than its header names.
  const columnCount = Math.max(columns.length, preset ? (rows[0]?.cells.length ?? 0) : 0);
  const parsers = createColumnParsers(table);
  const normalizeRow = createRowNormalizer(table);
  const report = createEmptyReport();
  const timestampResolver = createTimestampResolver(timeZone, preset?.hasLocalOffsets);
  const createCollector = COLLECTOR_FACTORIES[mapping.kind];
  const collector = createCollector({
    preset,
    answers,
    customExercises,
    report,
    ...timestampResolver,
  });

  for (const [index, row] of rows.entries()) {
    if (index % SLICE_ROW_COUNT === 0) yield index / rows.length;
    const cells = normalizeRow(row.cells);
    const reader = new RowReader(cells, parsers);
    const outcome =
      checkAlignment(cells, row.hasStrayQuote, columnCount) ??
      checkTotalOrHeader(reader, table) ??
      collector.addRow(reader);
    reportRow(report, row.lineNumber, outcome, reader.causes);
  }

  const entries = yield* collector.finishEntries();
  return { ...entries, ...report };
}
