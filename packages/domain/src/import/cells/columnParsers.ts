import { memoize, once } from 'es-toolkit';

import type { CsvRow } from '../csv/parseRows';
import type { ColumnMapping, ImportColumn } from '../mapping/columnMapping';
import {
  DATE_FIELDS,
  type ImportField,
  NUMBER_FIELDS,
  WHOLE_NUMBER_FIELDS,
} from '../mapping/fields';
import type { Preset } from '../presets/preset';
import type { Answer, QuestionId, Questionnaire } from '../questions';
import { inferDateOrder } from './dates';
import { parseDateTime, type WrittenDateTime } from './dateTimes';
import { type Dimension, findHeaderFactor } from './dimensions';
import {
  inferActivityClockFormat,
  inferClockFormat,
  inferDecimalSeparator,
  parseClockTerms,
  parseTerms,
  type Term,
} from './numbers';
import { createExcerpt, normalizeLabel } from './text';

/** Bounds the search for a cell that shows how the file writes dates or decimals. */
const MAX_INSPECTED_ROW_COUNT = 5000;

const CLOCK_FORMATS: Partial<Record<ImportField, Answer<'clockFormat'>>> = {
  reps: 'm:ss',
  setDuration: 'm:ss',
  asleep: 'h:mm',
  deepSleep: 'h:mm',
  lightSleep: 'h:mm',
  remSleep: 'h:mm',
  awake: 'h:mm',
};

/** Parses the trimmed cells of one mapped column, each distinct cell once. */
export interface ColumnParser {
  index: number;
  header: string;
  parseLabel: (cell: string) => string;
  parseDateTime: (cell: string) => WrittenDateTime | null;
  parseTerms: (cell: string) => Term[] | null;
  /** Returns the unit factor for a `cell` whose row states no unit. */
  getDefaultFactor: (dimension: Dimension, cell: string) => number;
}

export interface MappedTable {
  columns: ImportColumn[];
  rows: CsvRow[];
  mapping: ColumnMapping;
  preset: Preset | null;
  titleUnitName: string | null;
  questionnaire: Questionnaire;
}

/** Returns the first conclusion that `inferFromCell` draws from a cell of `fields`. */
function inferFromFields<Conclusion>(
  { rows, mapping }: MappedTable,
  fields: readonly ImportField[],
  inferFromCell: (cell: string) => Conclusion | null,
): Conclusion | null {
  const indexes = fields
    .map((field) => mapping.fields.indexOf(field))
    .filter((index) => index >= 0);
  for (const { cells } of rows.slice(0, MAX_INSPECTED_ROW_COUNT)) {
    for (const index of indexes) {
      const conclusion = inferFromCell(cells[index]?.trim() ?? '');
      if (conclusion !== null) return conclusion;
    }
  }
  return null;
}

function hasWholeNumbers({ preset }: MappedTable, field: ImportField): boolean {
  if (field === 'distance') return preset?.hasMixedDistanceUnits === true;
  if (field === 'energy' && preset?.hasFractionalEnergy) return false;
  return WHOLE_NUMBER_FIELDS.includes(field);
}

/** Returns a function that settles a `cell` such as `1,240` from the rest of the file. */
function createDecimalSeparatorFinder(
  table: MappedTable,
  field: ImportField,
): (cell: string) => Answer<'decimalSeparator'> | undefined {
  const findColumnSeparator = once(() => inferFromFields(table, [field], inferDecimalSeparator));
  const findFileSeparator = once(() =>
    inferFromFields(table, NUMBER_FIELDS, inferDecimalSeparator),
  );
  const findWholeNumber = once(() =>
    inferFromFields(table, WHOLE_NUMBER_FIELDS, (cell) => (/^\d{1,4}$/.test(cell) ? cell : null)),
  );

  return (cell) => {
    const columnSeparator = findColumnSeparator();
    if (columnSeparator !== null) return columnSeparator;
    // Among whole numbers, the separator in `cell` groups thousands, so the other one is decimal.
    if (hasWholeNumbers(table, field) && findWholeNumber() !== null) {
      return cell.includes(',') ? 'point' : 'comma';
    }
    return findFileSeparator() ?? table.preset?.decimalSeparator;
  };
}

function inferColumnClockFormat(
  table: MappedTable,
  field: ImportField,
): Answer<'clockFormat'> | null {
  const format = CLOCK_FORMATS[field] ?? inferFromFields(table, [field], inferClockFormat);
  if (format !== null || !table.preset) return format;
  return inferFromFields(table, [field], inferActivityClockFormat);
}

/** An ambiguous cell is settled by the other cells, then by the preset, and last by the user. */
function createColumnParser(table: MappedTable, field: ImportField): ColumnParser {
  const { columns, mapping, preset, titleUnitName, questionnaire } = table;
  const index = mapping.fields.indexOf(field);
  const header = columns[index]?.header ?? '';

  function getAnswer<Id extends QuestionId>(id: Id, cell: string): Answer<Id> {
    return questionnaire.getAnswer(id, `${header}: ${cell}`);
  }
  const findDateOrder = once(
    () => inferFromFields(table, DATE_FIELDS, inferDateOrder) ?? preset?.dateOrder,
  );
  const findDecimalSeparator = createDecimalSeparatorFinder(table, field);
  const findClockFormat = once(() => inferColumnClockFormat(table, field));
  const findStatedFactor = memoize(
    (dimension: Dimension) =>
      findHeaderFactor(header, dimension) ??
      dimension.factorsByUnitName.get(titleUnitName ?? preset?.units?.[field] ?? ''),
  );

  function getDefaultFactor(dimension: Dimension, cell: string): number {
    const statedFactor = findStatedFactor(dimension);
    if (statedFactor !== undefined || dimension.questionId === null) return statedFactor ?? 1;
    return dimension.factorsByUnitName.get(getAnswer(dimension.questionId, cell)) ?? 1;
  }

  return {
    index,
    header: createExcerpt(header),
    getDefaultFactor,
    parseLabel: memoize(normalizeLabel),
    parseDateTime: memoize((cell: string) =>
      parseDateTime(cell, () => findDateOrder() ?? getAnswer('dateOrder', cell)),
    ),
    parseTerms: memoize(
      (cell: string) =>
        parseClockTerms(cell, () => findClockFormat() ?? getAnswer('clockFormat', cell)) ??
        parseTerms(cell, () => findDecimalSeparator(cell) ?? getAnswer('decimalSeparator', cell)),
    ),
  };
}

export function createColumnParsers(table: MappedTable): Map<ImportField, ColumnParser> {
  const fields = table.mapping.fields.filter((field) => field !== null);
  return new Map(fields.map((field) => [field, createColumnParser(table, field)]));
}
