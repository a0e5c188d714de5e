import Papa from 'papaparse';

import type { Row } from '../changes';
import { toLocalDateTime } from '../dates';
import type { ExerciseCatalog } from '../exercises';
import { type Column, type ExportTable, type Fields, listColumnNames } from './columns';
import { escapeText } from './textEscape';

const LINE_ENDING = '\r\n';

export interface CsvContext extends Pick<ExerciseCatalog, 'getExercise'> {
  timeZone: string;
}

type CellsByName = Record<string, string>;

function formatString(value: string, { type }: Column, context: CsvContext): string {
  if (type === 'date') return value;
  if (type === 'localTime') return toLocalDateTime(value, context.timeZone).time;
  return escapeText(type === 'exerciseName' ? context.getExercise(value).name : value);
}

function formatCell(value: unknown, column: Column, context: CsvContext): string {
  if (value === null) return '';
  if (typeof value === 'number') return String(value);
  // A spreadsheet would translate `true` and `false` into its own language.
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'string') return formatString(value, column, context);
  return escapeText(JSON.stringify(value));
}

function formatCells(fields: Fields, columns: Column[], context: CsvContext): CellsByName {
  return Object.fromEntries(
    columns.map((column) => [column.name, formatCell(fields[column.field], column, context)]),
  );
}

function formatItemCells(table: ExportTable, row: Fields, context: CsvContext): CellsByName[] {
  return table.lists.flatMap(({ field, positionColumnName, columns }) =>
    // `field` names an array of objects in the schema of `table.entity`.
    (row[field] as Fields[]).map((item, index) => ({
      [positionColumnName]: String(index + 1),
      ...formatCells(item, columns, context),
    })),
  );
}

function formatLines(lines: string[][]): string {
  return `${Papa.unparse(lines, { newline: LINE_ENDING })}${LINE_ENDING}`;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(table: ExportTable): string {
  return `${Papa.BYTE_ORDER_MARK}${formatLines([listColumnNames(table)])}`;
}

/** Returns the function that formats the lines of one row of `table.entity`. */
export function createCsvFormatter(table: ExportTable, context: CsvContext): (row: Row) => string {
  const columnNames = listColumnNames(table);
  return (row) => {
    const rowCells = { [table.idColumnName]: row.id, ...formatCells(row, table.columns, context) };
    const items = formatItemCells(table, row, context);
    const lines = (items.length > 0 ? items : [rowCells]).map((itemCells) =>
      columnNames.map((name) => itemCells[name] ?? rowCells[name] ?? ''),
    );
    return formatLines(lines);
  };
}
