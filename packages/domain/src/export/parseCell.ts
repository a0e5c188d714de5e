import { attempt } from 'es-toolkit';

import { type LocalDate, localDateSchema } from '../dates';
import type { StoredCellType } from './columns';
import { unescapeText } from './textEscape';

const BOOLEANS_BY_CELL = new Map([
  ['yes', true],
  ['no', false],
]);

export type DateParser = (text: string) => LocalDate | null;

/** The result for an unreadable cell is `undefined` or `NaN`, which every row schema refuses. */
export function parseCell(cell: string, type: StoredCellType, parseDate: DateParser): unknown {
  if (cell === '' && type !== 'text') return null;

  switch (type) {
    case 'string':
    case 'text':
      return unescapeText(cell);
    case 'number':
      // A spreadsheet may have saved the number with a decimal comma.
      return Number(cell.replace(',', '.'));
    case 'boolean':
      return BOOLEANS_BY_CELL.get(cell.toLowerCase());
    case 'date':
      return localDateSchema.safeParse(cell).data ?? parseDate(cell) ?? undefined;
    case 'json': {
      const [syntaxError, value] = attempt((): unknown => JSON.parse(unescapeText(cell)));
      return syntaxError ? undefined : value;
    }
  }
}
