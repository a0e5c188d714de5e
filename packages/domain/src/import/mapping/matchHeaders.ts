import { dropRightWhile, memoize } from 'es-toolkit';

import { isUnitName } from '../cells/dimensions';
import { normalizeLabel, splitHeaderWords } from '../cells/text';
import type { ColumnMapping, ImportColumn } from './columnMapping';
import { FIELDS_BY_KIND, type ImportField, type ImportKind } from './fields';

/** The headers of each field, separated by `|`, best first. A header needs no trailing unit. */
export type HeadersByField = Partial<Record<ImportField, string>>;

/** Data tools rename the second `Distance` to `Distance.1` or `Distance_1`. */
const DUPLICATE_SUFFIX = /[._]\d$/;

/** Returns the comparable forms of a file's header: with its trailing unit, and without it. */
export function listHeaderKeys(header: string): string[] {
  const words = splitHeaderWords(header.trim().replace(DUPLICATE_SUFFIX, ''));
  return [words.join(''), dropRightWhile(words, isUnitName).join('')];
}

/** Returns the comparable form of each header in a value of `HeadersByField`. */
export const splitHeaderKeys = memoize((headers: string): string[] =>
  headers.split('|').map((header) => normalizeLabel(header).replaceAll(' ', '')),
);

export function matchHeaders(
  columns: ImportColumn[],
  kind: ImportKind,
  headersByField: HeadersByField,
): ColumnMapping {
  const keysByColumn = columns.map(({ header }) => listHeaderKeys(header));
  const fields: ColumnMapping['fields'] = columns.map(() => null);

  function findFreeColumnIndex(key: string): number {
    return keysByColumn.findIndex((keys, index) => fields[index] === null && keys.includes(key));
  }

  for (const field of FIELDS_BY_KIND[kind]) {
    const headers = headersByField[field];
    if (headers === undefined) continue;
    const columnIndex = splitHeaderKeys(headers)
      .map(findFreeColumnIndex)
      .find((index) => index !== -1);
    if (columnIndex !== undefined) fields[columnIndex] = field;
  }
  return { kind, fields };
}
