import { type ExportTable, findExportTable } from '../export';
import { MAX_NAME_LENGTH } from '../fields';
import { createExcerpt, isMissingValue, toStorableText } from './cells/text';
import { assertCsvText, ImportFileError } from './csv/fileChecks';
import { findTable } from './csv/findTable';
import { detectDialect } from './csv/header';
import { type CsvRow, parseRows } from './csv/parseRows';
import type { ColumnMapping, ImportColumn } from './mapping/columnMapping';
import { suggestBestMapping } from './mapping/suggestMapping';
import type { Preset } from './presets/preset';
import { recognizePreset } from './presets/recognizePreset';
import type { ImportTask } from './task';

const OWN_FORMAT_NAME = 'Workout Meal Log';
const SAMPLED_ROW_COUNT = 100;

interface ImportFormat {
  /** The app that wrote the file, or `null` when the user must check the mapping. */
  formatName: string | null;
  preset: Preset | null;
  /** Set for a file of this app's own export. */
  exportTable: ExportTable | null;
  /** The recognized or suggested mapping; `null` for this app's own export, which needs none. */
  mapping: ColumnMapping | null;
}

export interface ImportFile extends ImportFormat {
  columns: ImportColumn[];
  /** The rows below the header, without blank ones. */
  rows: CsvRow[];
  /** Of a file with several tables, only one is imported. */
  otherTableRowCount: number;
  /** The unit that a line above the header states, as Libra's `#Units: kg` does. */
  titleUnitName: string | null;
}

function describeColumns(headerCells: string[], rows: CsvRow[]): ImportColumn[] {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  return headerCells.map((headerCell, index) => {
    const values = sampledRows.map(({ cells }) => cells[index]?.trim() ?? '');
    return {
      header: toStorableText(headerCell, MAX_NAME_LENGTH) || `Column ${index + 1}`,
      sampleValue: createExcerpt(values.find((value) => !isMissingValue(value)) ?? ''),
    };
  });
}

function recognizeFormat(columns: ImportColumn[]): ImportFormat {
  const exportTable = findExportTable(columns.map(({ header }) => header));
  if (exportTable) return { formatName: OWN_FORMAT_NAME, exportTable, preset: null, mapping: null };
  const match = recognizePreset(columns);
  if (match) return { ...match, formatName: match.preset.name, exportTable };
  return { formatName: null, exportTable, preset: null, mapping: suggestBestMapping(columns) };
}

/** Splits `text` into rows and recognizes its format. Throws `ImportFileError`. */
export function* parseImportFile(text: string): ImportTask<ImportFile> {
  assertCsvText(text);
  const allRows = yield* parseRows(text, detectDialect(text));
  const { headerCells, rows, otherTableRowCount, titleUnitName } = findTable(allRows);
  if (headerCells.length < 2) {
    throw new ImportFileError('This is not a CSV file: it has no columns.');
  }
  if (rows.length === 0) {
    throw new ImportFileError(
      'This file has column names but no rows, so there is nothing to import.',
    );
  }

  const columns = describeColumns(headerCells, rows);
  return { ...recognizeFormat(columns), columns, rows, otherTableRowCount, titleUnitName };
}
