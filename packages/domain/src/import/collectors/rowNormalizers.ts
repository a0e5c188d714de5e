import type { MappedTable } from '../cells/columnParsers';
import type { ColumnMapping } from '../mapping/columnMapping';
import { rejoinUnquotedCells } from './unquotedCells';

/** Called once for each row, in file order. It does not modify `cells`. */
type RowNormalizer = (cells: string[]) => string[];

const TIME_OF_DAY = /^\d{1,2}:\d{2}/;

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
  return (cells) => cells;
}
