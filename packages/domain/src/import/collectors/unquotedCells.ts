import { isMissingValue } from '../cells/text';
import type { ColumnMapping } from '../mapping/columnMapping';

const NUMBER = /^\s*-?[\d.,]+\s*$/;

function joinCells(cells: string[], startIndex: number, commaCount: number): string[] {
  const endIndex = startIndex + commaCount + 1;
  const joinedCell = cells.slice(startIndex, endIndex).join(',');
  return [...cells.slice(0, startIndex), joinedCell, ...cells.slice(endIndex)];
}

/**
 * Rejoins an exercise name and a note that unquoted commas split. Each comma in the name
 * moved one text cell into or past the first column of numbers, which shows the split even after
 * a spreadsheet has padded every row to the same length.
 */
export function rejoinUnquotedCells(cells: string[], { fields }: ColumnMapping): string[] {
  const surplusCount = cells.length - 1 - fields.findLastIndex((field) => field !== null);
  const nameIndex = fields.indexOf('exercise');
  const numberIndex = fields.findIndex((field) => field === 'weight' || field === 'reps');
  if (surplusCount <= 0 || nameIndex === -1 || numberIndex < nameIndex) return cells;

  const commaCount = cells
    .slice(numberIndex)
    .findIndex((cell) => NUMBER.test(cell) || isMissingValue(cell.trim()));
  const isNameSplit = commaCount > 0 && commaCount <= surplusCount;
  const namedCells = isNameSplit ? joinCells(cells, nameIndex, commaCount) : cells;
  const noteIndex = fields.indexOf('setNotes');
  const noteCommaCount = namedCells.length - fields.length;
  const isNoteSplit = noteIndex !== -1 && noteCommaCount > 0;
  return isNoteSplit ? joinCells(namedCells, noteIndex, noteCommaCount) : namedCells;
}
