import Papa from 'papaparse';

import type { ImportTask } from '../task';
import { ImportFileError } from './fileChecks';

const SLICE_CHARACTER_COUNT = 100_000;
const MAX_COLUMN_COUNT = 1000;
const MAX_ROW_COUNT = 1_000_000;

export interface CsvDialect {
  delimiter: string;
  /** `\n` also covers CRLF, and files that mix the two. */
  newline: '\n' | '\r';
}

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
  /** A quoted cell contains a quotation mark that is not doubled. */
  hasStrayQuote: boolean;
}

interface ParsedSlice {
  records: string[][];
  errors: Papa.ParseError[];
  endIndex: number;
  /** The last record ends inside a quoted cell. */
  hasOpenQuote: boolean;
}

/** Parses whole lines from `startIndex`. A slice that ends inside a quoted cell is doubled. */
function parseSlice(text: string, startIndex: number, dialect: CsvDialect): ParsedSlice {
  for (let length = SLICE_CHARACTER_COUNT; ; length *= 2) {
    const newlineIndex = text.indexOf(dialect.newline, startIndex + length);
    const endIndex = newlineIndex === -1 ? text.length : newlineIndex + 1;
    const { data, errors } = Papa.parse<string[]>(text.slice(startIndex, endIndex), { ...dialect });
    const hasOpenQuote = errors.some(({ code }) => code === 'MissingQuotes');
    if (endIndex === text.length) return { records: data, errors, endIndex, hasOpenQuote };
    // Papa returns an empty record for the text after the slice's last line ending.
    if (!hasOpenQuote) return { records: data.slice(0, -1), errors, endIndex, hasOpenQuote };
  }
}

function countLines(cells: string[], { newline }: CsvDialect): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell !== '' && cell.includes(newline)) lineCount += cell.split(newline).length - 1;
  }
  return lineCount;
}

/**
 * A spreadsheet that expects another delimiter loads each line as one cell, and saves it quoted.
 * Such a record is parsed a second time.
 */
export function unwrapRecord(record: string[], dialect: CsvDialect): string[] {
  const [firstCell = ''] = record;
  if (record.length > 1 || !firstCell.includes(dialect.delimiter)) return record;
  return Papa.parse<string[]>(firstCell, { ...dialect }).data[0] ?? record;
}

function removeCarriageReturn(cells: string[]): void {
  const lastCell = cells.at(-1);
  if (lastCell?.endsWith('\r')) cells[cells.length - 1] = lastCell.slice(0, -1);
}

/** Most cells repeat the one above. Sharing that string keeps a large file small in memory. */
function shareRepeatedCells(cells: string[], previousCells: string[]): void {
  for (let index = 0; index < cells.length; index += 1) {
    const previousCell = previousCells[index];
    if (previousCell !== undefined && previousCell === cells[index]) cells[index] = previousCell;
  }
}

/** Returns the rows that are not blank. Cells are not trimmed. */
export function* parseRows(text: string, dialect: CsvDialect): ImportTask<CsvRow[]> {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let startIndex = 0;
  while (startIndex < text.length) {
    const { records, errors, endIndex, hasOpenQuote } = parseSlice(text, startIndex, dialect);
    const strayQuoteIndexes = new Set(errors.map(({ row }) => row));
    for (const [index, record] of records.entries()) {
      removeCarriageReturn(record);
      const cells = unwrapRecord(record, dialect);
      if (cells.length > MAX_COLUMN_COUNT) {
        throw new ImportFileError(`Line ${lineNumber} has over ${MAX_COLUMN_COUNT} columns.`);
      }
      shareRepeatedCells(cells, rows.at(-1)?.cells ?? []);
      const hasStrayQuote = strayQuoteIndexes.has(index);
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ lineNumber, cells, hasStrayQuote });
      lineNumber += countLines(record, dialect);
    }
    if (hasOpenQuote) {
      const quoteLineNumber = lineNumber - countLines(records.at(-1) ?? [], dialect);
      throw new ImportFileError(
        `Line ${quoteLineNumber} opens a quotation mark that is never closed. Export the file again.`,
      );
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new ImportFileError('This file has over a million rows. Export a shorter period.');
    }
    startIndex = endIndex;
    yield endIndex / text.length;
  }
  return rows;
}
