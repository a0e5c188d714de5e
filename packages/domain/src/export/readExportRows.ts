import { sortBy } from 'es-toolkit';
import type { z } from 'zod';

import { type ChangeDraft, draftCreate, ROW_SCHEMAS } from '../changes';
import {
  type Column,
  type ExportTable,
  type Fields,
  isStoredColumn,
  type ItemList,
} from './columns';
import { normalizeColumnName } from './exportTables';
import { type DateParser, parseCell } from './parseCell';

const ROWS_PER_PROGRESS_REPORT = 1000;

interface CsvRow {
  lineNumber: number;
  /** Neither trimmed nor unescaped. */
  cells: string[];
}

interface ExportFile {
  header: string[];
  rows: CsvRow[];
  /** Reads a date that a spreadsheet has saved in its own format. */
  parseDate: DateParser;
}

interface ExportRows {
  /** Creates, with the ids in the file. */
  drafts: ChangeDraft[];
  /** Every row of each entry that has an unreadable cell, with the name of that cell's column. */
  skippedRows: { lineNumber: number; column: string }[];
}

interface CellReader {
  getCell: (row: CsvRow, columnName: string) => string;
  readFields: (row: CsvRow, columns: Column[]) => Fields;
}

type EntryRows = [CsvRow, ...CsvRow[]];

function createCellReader({ header, parseDate }: ExportFile): CellReader {
  const indexesByName = new Map(header.map((cell, index) => [normalizeColumnName(cell), index]));

  function getCell({ cells }: CsvRow, columnName: string): string {
    const index = indexesByName.get(columnName);
    return index === undefined ? '' : (cells[index] ?? '');
  }

  function readFields(row: CsvRow, columns: Column[]): Fields {
    return Object.fromEntries(
      columns
        .filter(isStoredColumn)
        .map(({ name, field, type }) => [field, parseCell(getCell(row, name), type, parseDate)]),
    );
  }

  return { getCell, readFields };
}

function groupRowsById(rows: CsvRow[], getId: (row: CsvRow) => string): Map<string, EntryRows> {
  const rowsById = new Map<string, EntryRows>();
  for (const row of rows) {
    const entryRows = rowsById.get(getId(row));
    if (entryRows) entryRows.push(row);
    else rowsById.set(getId(row), [row]);
  }
  return rowsById;
}

function readItems(list: ItemList, rows: CsvRow[], { getCell, readFields }: CellReader): Fields[] {
  const itemRows = rows.filter((row) => getCell(row, list.positionColumnName) !== '');
  const sortedRows = sortBy(itemRows, [(row) => Number(getCell(row, list.positionColumnName))]);
  return sortedRows.map((row) => readFields(row, list.columns));
}

function findColumnName(columns: Column[], field: unknown): string | undefined {
  return columns.find((column) => isStoredColumn(column) && column.field === field)?.name;
}

function findInvalidColumnName(table: ExportTable, error: z.ZodError): string {
  const [rowField, , itemField] = error.issues[0]?.path ?? [];
  const list = table.lists.find(({ field }) => field === rowField);
  if (list) return findColumnName(list.columns, itemField) ?? list.positionColumnName;
  return findColumnName(table.columns, rowField) ?? table.idColumnName;
}

/**
 * Reads a file that `findExportTable` has recognized. Its rows may be in any order. Yields the
 * progress from 0 to 1, so that the caller can keep the screen responsive.
 */
export function* readExportRows(
  table: ExportTable,
  file: ExportFile,
): Generator<number, ExportRows, void> {
  const reader = createCellReader(file);
  const rowsById = groupRowsById(file.rows, (row) => reader.getCell(row, table.idColumnName));
  const result: ExportRows = { drafts: [], skippedRows: [] };
  let readRowCount = 0;
  let reportedRowCount = 0;

  for (const [id, rows] of rowsById) {
    const fields = reader.readFields(rows[0], table.columns);
    for (const list of table.lists) fields[list.field] = readItems(list, rows, reader);

    const { data: entry, error } = ROW_SCHEMAS[table.entity].safeParse({ ...fields, id });
    if (error) {
      const column = findInvalidColumnName(table, error);
      for (const { lineNumber } of rows) result.skippedRows.push({ lineNumber, column });
    } else {
      result.drafts.push(draftCreate(table.entity, entry));
    }

    readRowCount += rows.length;
    if (readRowCount - reportedRowCount < ROWS_PER_PROGRESS_REPORT) continue;
    reportedRowCount = readRowCount;
    yield readRowCount / file.rows.length;
  }
  return result;
}
