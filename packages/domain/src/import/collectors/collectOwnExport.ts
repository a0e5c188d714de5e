import { fromEpochDay, type LocalDate } from '../../dates';
import { type ExportTable, readExportRows } from '../../export';
import { createColumnParsers, type MappedTable } from '../cells/columnParsers';
import { matchHeaders } from '../mapping/matchHeaders';
import { addProblem, createEmptyReport, type ImportReport } from '../report';
import type { ImportTask } from '../task';
import type { CollectedEntries } from './collector';

/** Reads a file of this app's export, which keeps its ids and needs no mapping. */
export function* collectOwnExport(
  exportTable: ExportTable,
  table: Omit<MappedTable, 'mapping'>,
): ImportTask<CollectedEntries & ImportReport> {
  // A spreadsheet rewrites the date column, so it is read like the date of any other file.
  const mapping = matchHeaders(table.columns, 'body', { date: 'date' });
  const dateParser = createColumnParsers({ ...table, mapping }).get('date');
  function parseDate(cell: string): LocalDate | null {
    const epochDay = dateParser?.parseDateTime(cell.trim())?.epochDay ?? null;
    return epochDay === null ? null : fromEpochDay(epochDay);
  }

  const header = table.columns.map((column) => column.header);
  const exportFile = { header, rows: table.rows, parseDate };
  const { drafts, skippedRows } = yield* readExportRows(exportTable, exportFile);
  const report = createEmptyReport();
  for (const { lineNumber, column } of skippedRows) {
    const cause = `This entry has a value under ${column} that can’t be read.`;
    addProblem(report, { lineNumber, cause, isRowSkipped: true });
  }
  return { ...report, drafts, unmatchedExercises: [] };
}
