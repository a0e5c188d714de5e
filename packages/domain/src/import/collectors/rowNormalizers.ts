import type { MappedTable } from '../cells/columnParsers';
import type { ColumnMapping } from '../mapping/columnMapping';
import type { ImportField, ImportKind } from '../mapping/fields';
import { isPossibleSpreadsheet } from '../presets/preset';
import { rejoinUnquotedCells } from './unquotedCells';

/** Called once for each row, in file order. It does not modify `cells`. */
type RowNormalizer = (cells: string[]) => string[];

const TIME_OF_DAY = /^\d{1,2}:\d{2}/;

/** The fields that a spreadsheet may write only in the first row of a day. */
const CONTINUED_FIELDS: Partial<Record<ImportKind, ImportField[]>> = {
  sets: ['date', 'time', 'title', 'exercise'],
  food: ['date', 'meal'],
};
/** A row with none of these may be an unlabelled total, so it continues nothing. */
const ENTRY_FIELDS: ImportField[] = ['exercise', 'reps', 'foodName', 'meal'];

function replaceCell(cells: string[], columnIndex: number, newCell: string): string[] {
  return cells.map((cell, index) => (index === columnIndex ? newCell : cell));
}

function createDateRowNormalizer({ fields }: ColumnMapping): RowNormalizer {
  const dateIndex = fields.indexOf('date');
  let lastDate = '';

  return (cells) => {
    const cell = cells[dateIndex]?.trim() ?? '';
    if (TIME_OF_DAY.test(cell)) return replaceCell(cells, dateIndex, `${lastDate} ${cell}`);
    lastDate = cell;
    return cells;
  };
}

/** Fills the empty cells of a row without a date from the entry above it. */
function createFillDownNormalizer({ kind, fields }: ColumnMapping): RowNormalizer {
  const continuedIndexes = (CONTINUED_FIELDS[kind] ?? []).map((field) => fields.indexOf(field));
  let previousCells: string[] = [];

  function hasValue(cells: string[], field: ImportField): boolean {
    return Boolean(cells[fields.indexOf(field)]?.trim());
  }

  function fillCell(cell: string, index: number): string {
    const isContinued = cell.trim() === '' && continuedIndexes.includes(index);
    return isContinued ? (previousCells[index] ?? '') : cell;
  }

  return (cells) => {
    const hasDate = hasValue(cells, 'date');
    if (!hasDate && !ENTRY_FIELDS.some((field) => hasValue(cells, field))) return cells;
    previousCells = hasDate ? cells : cells.map(fillCell);
    return previousCells;
  };
}

function removeExerciseSuffix(
  cells: string[],
  { fields }: ColumnMapping,
  pattern: RegExp,
): string[] {
  const exerciseIndex = fields.indexOf('exercise');
  return replaceCell(cells, exerciseIndex, cells[exerciseIndex]?.replace(pattern, '') ?? '');
}

/** Returns a function that gives each row one complete value under each header. */
export function createRowNormalizer({ mapping, preset }: MappedTable): RowNormalizer {
  if (preset?.hasUnquotedText) return (cells) => rejoinUnquotedCells(cells, mapping);
  if (preset?.hasDateRows) return createDateRowNormalizer(mapping);
  const suffixPattern = preset?.exerciseSuffixPattern;
  if (suffixPattern) return (cells) => removeExerciseSuffix(cells, mapping, suffixPattern);
  return isPossibleSpreadsheet(preset) ? createFillDownNormalizer(mapping) : (cells) => cells;
}
