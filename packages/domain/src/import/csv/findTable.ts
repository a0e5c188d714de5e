import { isEqual, maxBy, range } from 'es-toolkit';

import { isKnownHeader } from '../mapping/suggestMapping';
import { isPossibleSpreadsheet } from '../presets/preset';
import { recognizePreset } from '../presets/recognizePreset';
import { INSPECTED_ROW_COUNT, scoreHeader } from './header';
import type { CsvRow } from './parseRows';

const MAX_SECTION_COUNT = 100;
/** More than `scoreHeader` gives any table of a file with several. */
const KNOWN_TABLE_SCORE = 1000;
const FOOD_LOG_TITLE = /^Food Log \d{8}$/;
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

/** Below its tables, Fitbit writes a block for each day that has no header or date column. */
function omitFoodLogs(rows: CsvRow[]): CsvRow[] {
  const startIndex = rows.findIndex(
    ({ cells }) => cells.length === 1 && FOOD_LOG_TITLE.test(cells[0] ?? ''),
  );
  return startIndex > 0 ? rows.slice(0, startIndex) : rows;
}

/** Returns `true` when the row at `index` is the header of an app's export, and has data below it. */
function isKnownTable(rows: CsvRow[], index: number): boolean {
  const columns = rows[index]?.cells.map((header) => ({ header, sampleValue: '' })) ?? [];
  const hasData = (rows[index + 1]?.cells.length ?? 0) > 1;
  return hasData && !isPossibleSpreadsheet(recognizePreset(columns)?.preset ?? null);
}

/** Returns the table with the best header, without the titles above it. */
export function findTable(allRows: CsvRow[]): Table {
  const rows = omitFoodLogs(allRows);
  const sectionHeaderIndexes = listSectionHeaderIndexes(rows);
  const candidates = [...range(INSPECTED_ROW_COUNT), ...sectionHeaderIndexes].map((index) => {
    const cells = rows[index]?.cells ?? [];
    const score = scoreHeader(cells);
    const isPreferred = score > 0 && sectionHeaderIndexes.length > 1 && isKnownTable(rows, index);
    return { index, cells, score: isPreferred ? score + KNOWN_TABLE_SCORE : score };
  });
  const header = maxBy(candidates, ({ score }) => score);
  if (!header || header.score === 0) {
    const headerCells = allRows[0]?.cells.map(() => '') ?? [];
    return { headerCells, rows: allRows, otherTableRowCount: 0, titleUnitName: null };
  }

  // A repeated header, as under the title of each month, continues the table.
  const nextHeaderIndex = sectionHeaderIndexes.find(
    (index) => index > header.index && !isEqual(rows[index]?.cells, header.cells),
  );
  const endIndex = nextHeaderIndex === undefined ? rows.length : nextHeaderIndex - 1;
  const hasEarlierTable = sectionHeaderIndexes.some((index) => index < header.index);
  const earlierRowCount = hasEarlierTable ? header.index - 1 : 0;
  return {
    headerCells: header.cells,
    rows: rows.slice(header.index + 1, endIndex),
    otherTableRowCount: earlierRowCount + allRows.length - endIndex,
    titleUnitName: findUnitName(rows.slice(0, header.index)),
  };
}
