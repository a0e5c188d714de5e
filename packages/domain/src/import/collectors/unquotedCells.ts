import { isMissingValue } from '../cells/text';
import type { ColumnMapping } from '../mapping/columnMapping';

function joinCells(cells: string[], startIndex: number, commaCount: number): string[] {
  const endIndex = startIndex + commaCount + 1;
  const joinedCell = cells.slice(startIndex, endIndex).join(',');
  return [...cells.slice(0, startIndex), joinedCell, ...cells.slice(endIndex)];
}

/**
 * Rejoins an exercise name and a final note that unquoted commas split. Each comma in the name
 * moved one text cell into or past the weight column, which shows the split even after a
 * spreadsheet has padded every row to the same length.
 */
export function rejoinUnquotedCells(cells: string[], { fields }: ColumnMapping): string[] {
  const surplusCount = cells.length - 1 - fields.findLastIndex((field) => field !== null);
  const nameIndex = fields.indexOf('exercise');
  const weightIndex = fields.indexOf('weight');
  if (surplusCount <= 0 || nameIndex === -1 || weightIndex < nameIndex) return cells;

  const commaCount = cells
    .slice(weightIndex)
    .findIndex((cell) => /\d/.test(cell) || isMissingValue(cell.trim()));
  const isNameSplit = commaCount > 0 && commaCount <= surplusCount;
  const namedCells = isNameSplit ? joinCells(cells, nameIndex, commaCount) : cells;
  const isNoteSplit = fields.at(-1) === 'setNotes' && namedCells.length > fields.length;
  return isNoteSplit ? joinCells(namedCells, fields.length - 1, surplusCount) : namedCells;
}
