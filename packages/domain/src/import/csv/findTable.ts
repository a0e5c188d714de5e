import { isEqual, maxBy, range } from 'es-toolkit';

import { isKnownHeader } from '../mapping/suggestMapping';
import { INSPECTED_ROW_COUNT, scoreHeader } from './header';
import type { CsvRow } from './parseRows';

const MAX_SECTION_COUNT = 100;
const UNIT_TITLE = /^#Units: ?(kg|lb)/m;

interface Table {
  /** The cells are empty when the file has no header. */
  headerCells: string[];
  rows: CsvRow[];
  otherTableRowCount: number;
  titleUnitName: string | null;
}

function findUnitName(titleRows: CsvRow[]): string | null {
  return UNIT_TITLE.exec(titleRows.map(({ cells }) => cells[0]).join('\n'))?.[1] ?? null;
}

/** Fitbit puts several tables in one file, each under a title that is a single cell. */
function listSectionHeaderIndexes(rows: CsvRow[]): number[] {
  return range(1, rows.length)
    .filter((index) => rows[index - 1]?.cells.length === 1)
    .slice(0, MAX_SECTION_COUNT)
    .filter((index) => {
      const cells = rows[index]?.cells ?? [];
      return scoreHeader(cells) > 0 && cells.some(isKnownHeader);
    });
}

/** Returns the table with the best header, without the titles above it. */
export function findTable(allRows: CsvRow[]): Table {
  const sectionHeaderIndexes = listSectionHeaderIndexes(allRows);
  const candidates = [...range(INSPECTED_ROW_COUNT), ...sectionHeaderIndexes].map((index) => {
    const cells = allRows[index]?.cells ?? [];
    return { index, cells, score: scoreHeader(cells) };
  });
  const header = maxBy(candidates, ({ score }) => score);
  if (!header || header.score === 0) {
    const headerCells = allRows[0]?.cells.map(() => '') ?? [];
    return { headerCells, rows: allRows, otherTableRowCount: 0, titleUnitName: null };
  }

  // A repeated header, as under the title of each month, continues the table.
  const nextHeaderIndex = sectionHeaderIndexes.find(
    (index) => index > header.index && !isEqual(allRows[index]?.cells, header.cells),
  );
  const endIndex = nextHeaderIndex === undefined ? allRows.length : nextHeaderIndex - 1;
  const hasEarlierTable = sectionHeaderIndexes.some((index) => index < header.index);
  const earlierRowCount = hasEarlierTable ? header.index - 1 : 0;
  return {
    headerCells: header.cells,
    rows: allRows.slice(header.index + 1, endIndex),
    otherTableRowCount: earlierRowCount + allRows.length - endIndex,
    titleUnitName: findUnitName(allRows.slice(0, header.index)),
  };
}
