import type { CustomExercise } from '../../exercises';
import { createColumnParsers, type MappedTable } from '../cells/columnParsers';
import { RowReader } from '../cells/RowReader';
import { createTimestampResolver } from '../cells/timestamps';
import { findTableEndIndex } from '../csv/header';
import type { ImportKind } from '../mapping/fields';
import { addIgnoredRows, addProblem, createEmptyReport, type ImportReport } from '../report';
import { type ImportTask, SLICE_ROW_COUNT } from '../task';
import { createBodyCollector } from './bodyCollector';
import type { CollectedEntries, Collector, CollectorContext, RowOutcome } from './collector';
import { createFoodCollector } from './foodCollector';
import { createSetCollector } from './setCollector';
import { createSleepCollector } from './sleepCollector';
import { createWorkoutCollector } from './workoutCollector';

const COLLECTOR_FACTORIES: Record<ImportKind, (context: CollectorContext) => Collector> = {
  sets: createSetCollector,
  workouts: createWorkoutCollector,
  food: createFoodCollector,
  body: createBodyCollector,
  sleep: createSleepCollector,
};

const TOO_MANY_CELLS: RowOutcome = {
  status: 'unreadable',
  cause: 'This row has more values than the file has columns.',
};

/**
 * Rejoins an exercise name that unquoted commas split. Each comma moved one text cell into or past
 * the weight column, which shows the split even after a spreadsheet has padded every row.
 */
function rejoinExerciseName(cells: string[], { mapping }: MappedTable): string[] {
  const surplusCount = cells.length - 1 - mapping.fields.findLastIndex((field) => field !== null);
  if (surplusCount <= 0) return cells;
  const nameIndex = mapping.fields.indexOf('exercise');
  const weightIndex = mapping.fields.indexOf('weight');
  const commaCount = cells.slice(weightIndex).findIndex((cell) => /^\s*([-\d.]|$)/.test(cell));
  if (commaCount <= 0 || commaCount > surplusCount) return cells;
  const endIndex = nameIndex + commaCount + 1;
  const name = cells.slice(nameIndex, endIndex).join(',');
  return [...cells.slice(0, nameIndex), name, ...cells.slice(endIndex)];
}

/** Such a row has an unquoted delimiter, so its values may be under the wrong headers. */
function hasSurplusCells(cells: string[], columnCount: number): boolean {
  return cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '';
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
    addProblem(report, { lineNumber, cause: causes.join(' '), isRowSkipped });
  } else if (outcome.status === 'unreadable') {
    addProblem(report, { lineNumber, cause: outcome.cause, isRowSkipped: true });
  } else if (outcome.status === 'ignored') {
    addIgnoredRows(report, outcome.reason, 1);
  }
}

export function* collectEntries(
  table: MappedTable,
  timeZone: string,
  customExercises: readonly CustomExercise[],
): ImportTask<CollectedEntries & ImportReport> {
  const { columns, mapping, preset } = table;
  const rows = table.rows.slice(0, findTableEndIndex(table.rows));
  const parsers = createColumnParsers(table);
  const report = createEmptyReport();
  const resolveTimestamp = createTimestampResolver(timeZone);
  const createCollector = COLLECTOR_FACTORIES[mapping.kind];
  const collector = createCollector({ preset, customExercises, resolveTimestamp, report });

  for (const [index, row] of rows.entries()) {
    if (index % SLICE_ROW_COUNT === 0) yield index / rows.length;
    const cells = preset?.hasUnquotedExerciseNames
      ? rejoinExerciseName(row.cells, table)
      : row.cells;
    const reader = new RowReader(cells, parsers);
    const outcome = hasSurplusCells(cells, columns.length)
      ? TOO_MANY_CELLS
      : collector.addRow(reader);
    reportRow(report, row.lineNumber, outcome, reader.causes);
  }
  addIgnoredRows(report, 'Rows of a second table in the file', table.rows.length - rows.length);

  const entries = yield* collector.finishEntries();
  return { ...entries, ...report };
}
